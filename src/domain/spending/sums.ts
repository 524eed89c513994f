import { getExpenseSign } from '../balances';
import type { Expense } from '../schemas/records';

/** Sums `expenses` in minor units for each value of `field`. Refunds subtract. */
export function sumExpensesBy(
  expenses: readonly Expense[],
  field: 'activityId' | 'category' | 'date',
): Map<string, number> {
  const totals = new Map<string, number>();
  for (const expense of expenses) {
    const key = expense[field];
    if (key === null) continue;
    totals.set(key, (totals.get(key) ?? 0) + getExpenseSign(expense) * expense.amountMinor);
  }
  return totals;
}
