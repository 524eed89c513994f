import { useMemo } from 'react';

import type { Revision } from '@/domain/schemas/revisions';
import { listBalanceGroups, type BalanceGroup } from '@/domain/settling/balanceGroups';
import { listOpenTransfers, type OpenTransfer } from '@/domain/settling/transfers';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';

import { useDuplicateIds } from '../../hooks/useDuplicateIds';

export interface BalanceGroupItem {
  group: BalanceGroup;
  /** The group's net as a fraction of the largest absolute net, from -1 to 1. */
  netFraction: number;
  isFirst: boolean;
  isLast: boolean;
}

export type OverviewRow = { id: string } & (
  | { type: 'duplicate'; settlement: Revision<'settlements'> }
  | { type: 'balance'; item: BalanceGroupItem }
  | { type: 'sectionLabel' }
  | { type: 'transfer'; transfer: OpenTransfer }
);

function buildBalanceRows(groups: readonly BalanceGroup[]): OverviewRow[] {
  const largestNetMinor = Math.max(1, ...groups.map(({ netMinor }) => Math.abs(netMinor)));
  return groups.map((group, index) => ({
    type: 'balance',
    id: group.participantId,
    item: {
      group,
      netFraction: group.netMinor / largestNetMinor,
      isFirst: index === 0,
      isLast: index === groups.length - 1,
    },
  }));
}

function buildTransferRows(transfers: readonly OpenTransfer[]): OverviewRow[] {
  if (transfers.length === 0) return [];
  return [
    { type: 'sectionLabel', id: 'sectionLabel' },
    ...transfers.map((transfer): OverviewRow => ({
      type: 'transfer',
      id: `${transfer.fromId}/${transfer.toId}`,
      transfer,
    })),
  ];
}

/** Returns the possible duplicates, then the balances, then the suggested transfers. */
export function useOverviewRows(tripData: TripData): OverviewRow[] {
  const { userId } = useAccount();
  const duplicateIds = useDuplicateIds(tripData);
  const { roster, balances } = tripData;
  const { settlements } = tripData.records;

  return useMemo(
    () => [
      ...settlements
        .filter(({ id }) => duplicateIds.has(id))
        .map((settlement): OverviewRow => ({ type: 'duplicate', id: settlement.id, settlement })),
      ...buildBalanceRows(listBalanceGroups(roster, balances)),
      ...buildTransferRows(listOpenTransfers(roster, balances.transfers, settlements, userId)),
    ],
    [roster, balances, settlements, duplicateIds, userId],
  );
}
