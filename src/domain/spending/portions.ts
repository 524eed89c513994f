/** Who paid and who shares one expense. A merged guest's portions count as their member's. */
import { getExpenseSign, getPayments } from '../balances';
import { resolveParticipantId, type Roster } from '../roster';
import type { Expense } from '../schemas/records';

export interface Portion {
  participantId: string;
  amountMinor: number;
}

export interface SharePortion extends Portion {
  /** The participant's entry in `Expense.weights`, if the split has weights. */
  weight: number | undefined;
}

/** One participant's part in an expense. Both amounts are positive for a refund too. */
export interface Position {
  paidMinor: number;
  shareMinor: number;
}

function sumByParticipant<Entry extends { userId: string }>(
  entries: readonly Entry[],
  roster: Roster,
  getValue: (entry: Entry) => number,
): Map<string, number> {
  const sums = new Map<string, number>();
  for (const entry of entries) {
    const participantId = resolveParticipantId(roster, entry.userId);
    sums.set(participantId, (sums.get(participantId) ?? 0) + getValue(entry));
  }
  return sums;
}

/** Omits `payerId` if `coPayers` cover the whole amount. */
export function listPayers(expense: Expense, roster: Roster): Portion[] {
  return Array.from(
    sumByParticipant(getPayments(expense), roster, (payment) => payment.paidMinor),
    ([participantId, amountMinor]) => ({ participantId, amountMinor }),
  ).filter((payer) => payer.amountMinor > 0);
}

export function listShares(expense: Expense, roster: Roster): SharePortion[] {
  const weights = sumByParticipant(expense.weights ?? [], roster, (entry) => entry.weight);
  return Array.from(
    sumByParticipant(expense.shares, roster, (share) => share.shareMinor),
    ([participantId, amountMinor]) => ({
      participantId,
      amountMinor,
      weight: weights.get(participantId),
    }),
  );
}

export function getPosition(expense: Expense, roster: Roster, participantId: string): Position {
  const position = { paidMinor: 0, shareMinor: 0 };
  for (const { userId, paidMinor } of getPayments(expense)) {
    if (resolveParticipantId(roster, userId) === participantId) position.paidMinor += paidMinor;
  }
  for (const { userId, shareMinor } of expense.shares) {
    if (resolveParticipantId(roster, userId) === participantId) position.shareMinor += shareMinor;
  }
  return position;
}

/** Reduces a position to the one amount that a list row shows. A refund's share is negative. */
export function summarizePosition(
  expense: Expense,
  { paidMinor, shareMinor }: Position,
): { kind: 'lent' | 'share' | 'none'; amountMinor: number } {
  if (expense.expenseType === 'purchase' && paidMinor > shareMinor) {
    return { kind: 'lent', amountMinor: paidMinor - shareMinor };
  }
  if (shareMinor === 0) return { kind: 'none', amountMinor: 0 };
  return { kind: 'share', amountMinor: getExpenseSign(expense) * shareMinor };
}
