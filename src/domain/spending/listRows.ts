import groupBy from 'lodash/groupBy';

import type { Expense } from '../schemas/records';
import { sumSpending } from './totals';

export type ExpenseListRow =
  | { type: 'date'; key: string; date: string; totalMinor: number }
  | { type: 'expense'; key: string; expense: Expense; isFirst: boolean; isLast: boolean };

/** The id breaks ties, so every phone shows the same order. */
function compareNewestFirst(left: Expense, right: Expense): number {
  if (left.date !== right.date) return left.date < right.date ? 1 : -1;
  return right.createdAt - left.createdAt || (left.id < right.id ? -1 : 1);
}

/** Lists a heading for each date followed by that date's expenses, newest first. */
export function buildExpenseListRows(expenses: readonly Expense[]): ExpenseListRow[] {
  const expensesByDate = groupBy([...expenses].sort(compareNewestFirst), 'date');
  return Object.entries(expensesByDate).flatMap(([date, dayExpenses]): ExpenseListRow[] => [
    { type: 'date', key: `date:${date}`, date, totalMinor: sumSpending(dayExpenses) },
    ...dayExpenses.map((expense, index): ExpenseListRow => ({
      type: 'expense',
      key: expense.id,
      expense,
      isFirst: index === 0,
      isLast: index === dayExpenses.length - 1,
    })),
  ]);
}
