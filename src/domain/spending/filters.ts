import type { Currency } from '../currency';
import { resolveParticipantId, type Roster } from '../roster';
import type { Category } from '../schemas/fields';
import type { Expense } from '../schemas/records';
import { getPosition } from './portions';
import { searchExpenses } from './search';

export const PARTICIPANT_ROLES = ['payer', 'sharer'] as const;

export interface ExpenseFilter {
  query: string;
  category: Category | null;
  participantId: string | null;
  /** The part that `participantId` must have in an expense. */
  participantRole: (typeof PARTICIPANT_ROLES)[number];
}

export const EMPTY_FILTER: ExpenseFilter = {
  query: '',
  category: null,
  participantId: null,
  participantRole: 'payer',
};

export function isFilterActive({ query, category, participantId }: ExpenseFilter): boolean {
  return query.trim() !== '' || category !== null || participantId !== null;
}

export function listMatchingExpenses(
  expenses: readonly Expense[],
  { query, category, participantId, participantRole }: ExpenseFilter,
  roster: Roster,
  currency: Currency,
): Expense[] {
  function matchesParticipant(expense: Expense): boolean {
    if (participantId === null) return true;
    const position = getPosition(expense, roster, resolveParticipantId(roster, participantId));
    return (participantRole === 'payer' ? position.paidMinor : position.shareMinor) > 0;
  }

  return searchExpenses(expenses, query, currency).filter(
    (expense) =>
      (category === null || expense.category === category) && matchesParticipant(expense),
  );
}
