import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { getSettlerId, type Roster } from '../roster';
import type { TripBalances } from '../tripBalances';

export interface ParticipantBalance {
  participantId: string;
  netMinor: number;
}

/** A settler's combined net. */
export interface BalanceGroup extends ParticipantBalance {
  /** The own net of each person in the group, settler first. Empty for a group of one. */
  parts: ParticipantBalance[];
}

/** Lists the active participants and everyone else whose net is not 0, in join order. */
export function listBalanceHolderIds(roster: Roster, balances: TripBalances): string[] {
  const { netBalances, settlerBalances } = balances;
  return uniq([...roster.participants.map(({ id }) => id), ...netBalances.keys()]).filter(
    (id) =>
      roster.participantsById.get(id)?.isActive || netBalances.get(id) || settlerBalances.get(id),
  );
}

/** Lists one group for each settler, from the largest creditor to the largest debtor. */
export function listBalanceGroups(roster: Roster, balances: TripBalances): BalanceGroup[] {
  const holderIds = listBalanceHolderIds(roster, balances);

  function buildGroup(settlerId: string): BalanceGroup {
    const groupIds = holderIds.filter((id) => getSettlerId(roster, id) === settlerId);
    const parts = uniq([settlerId, ...groupIds]).map((participantId) => ({
      participantId,
      netMinor: balances.netBalances.get(participantId) ?? 0,
    }));
    return {
      participantId: settlerId,
      netMinor: balances.settlerBalances.get(settlerId) ?? 0,
      parts: parts.length > 1 ? parts : [],
    };
  }

  const settlerIds = uniq(holderIds.map((id) => getSettlerId(roster, id)));
  return sortBy(settlerIds.map(buildGroup), (group) => -group.netMinor);
}
