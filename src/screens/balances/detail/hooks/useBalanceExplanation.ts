import { useMemo } from 'react';

import { resolveParticipantId } from '@/domain/roster';
import { listBalanceGroups } from '@/domain/settling/balanceGroups';
import { explainBalance, getLedgerIds } from '@/domain/settling/explanation';
import type { TripData } from '@/domain/tripData';

export type ExplainedBalance = ReturnType<typeof useBalanceExplanation>;

/** `requestedId` may be a guest who is merged into a member while the screen is open. */
export function useBalanceExplanation(
  { roster, balances, records: { expenses, settlements } }: TripData,
  requestedId: string,
  isCombined: boolean,
) {
  return useMemo(() => {
    const participantId = resolveParticipantId(roster, requestedId);
    const group = listBalanceGroups(roster, balances).find(
      (entry) => entry.participantId === participantId,
    );
    const personCount = isCombined && group?.parts.length ? group.parts.length : 1;
    const ledgerIds = getLedgerIds(roster, participantId, personCount > 1);
    return { participantId, personCount, ...explainBalance(ledgerIds, expenses, settlements) };
  }, [roster, balances, expenses, settlements, requestedId, isCombined]);
}
