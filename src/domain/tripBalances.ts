import {
  computeNetBalances,
  suggestTransfers,
  type LedgerExpense,
  type LedgerSettlement,
  type Transfer,
} from './balances';
import { getSettlerId, resolveParticipantId, type Roster } from './roster';

export interface TripBalances {
  /** Each participant's own net, including the net of a merged guest. */
  netBalances: ReadonlyMap<string, number>;
  /** Each settler's net combined with the nets of the participants they settle for. */
  settlerBalances: ReadonlyMap<string, number>;
  /** Transfers between settlers that clear `settlerBalances`. */
  transfers: Transfer[];
}

function groupBalances(balances: ReadonlyMap<string, number>, getGroupId: (id: string) => string) {
  const groupedBalances = new Map<string, number>();
  for (const [participantId, netMinor] of balances) {
    const groupId = getGroupId(participantId);
    groupedBalances.set(groupId, (groupedBalances.get(groupId) ?? 0) + netMinor);
  }
  return groupedBalances;
}

export function computeTripBalances(
  roster: Roster,
  expenses: readonly LedgerExpense[],
  settlements: readonly LedgerSettlement[],
): TripBalances {
  const netBalances = groupBalances(computeNetBalances(expenses, settlements), (id) =>
    resolveParticipantId(roster, id),
  );
  const settlerBalances = groupBalances(netBalances, (id) => getSettlerId(roster, id));
  return { netBalances, settlerBalances, transfers: suggestTransfers(settlerBalances) };
}
