/** Spending is purchases minus refunds. Settlements are not spending. */
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { getExpenseSign, getPayments } from '../balances';
import { listDates, type DateRange } from '../dates';
import { resolveParticipantId, type Roster } from '../roster';
import { CATEGORIES, type Category } from '../schemas/fields';
import type { Expense } from '../schemas/records';
import { splitByWeights } from '../splits';
import { getPosition, type Position } from './portions';
import { sumExpensesBy } from './sums';

export interface CategoryTotal {
  category: Category;
  totalMinor: number;
  /** Whole percents that sum to 100. Null if refunds exceed the category's purchases. */
  percent: number | null;
}

export interface DayTotal {
  date: string;
  totalMinor: number;
}

export interface PersonTotal extends Position {
  participantId: string;
}

export function getSignedAmount(expense: Expense): number {
  return getExpenseSign(expense) * expense.amountMinor;
}

export function sumSpending(expenses: readonly Expense[]): number {
  return sumBy(expenses, getSignedAmount);
}

/** Expenses are immutable, so a sum after one save reads the shares of that expense only. */
const positionCache = new WeakMap<Expense, Position & { roster: Roster; participantId: string }>();

function getCachedPosition(expense: Expense, roster: Roster, participantId: string): Position {
  const cached = positionCache.get(expense);
  if (cached?.roster === roster && cached.participantId === participantId) return cached;
  const position = getPosition(expense, roster, participantId);
  positionCache.set(expense, { roster, participantId, ...position });
  return position;
}

/** Returns what one participant paid and their share, both net of refunds. */
export function sumPositions(
  expenses: readonly Expense[],
  roster: Roster,
  participantId: string,
): Position {
  const total = { paidMinor: 0, shareMinor: 0 };
  for (const expense of expenses) {
    const { paidMinor, shareMinor } = getCachedPosition(expense, roster, participantId);
    total.paidMinor += getExpenseSign(expense) * paidMinor;
    total.shareMinor += getExpenseSign(expense) * shareMinor;
  }
  return total;
}

/** Lists the categories whose total is not 0, largest first. */
export function listCategoryTotals(expenses: readonly Expense[]): CategoryTotal[] {
  const totalsByCategory = sumExpensesBy(expenses, 'category');
  const totals = CATEGORIES.map((category) => ({
    category,
    totalMinor: totalsByCategory.get(category) ?? 0,
  })).filter(({ totalMinor }) => totalMinor !== 0);

  const weights = totals
    .filter(({ totalMinor }) => totalMinor > 0)
    .map(({ category, totalMinor }) => ({ userId: category, weight: totalMinor }));
  const percents = weights.length > 0 ? splitByWeights(100, weights) : [];

  return orderBy(totals, 'totalMinor', 'desc').map((total) => ({
    ...total,
    percent: percents.find(({ userId }) => userId === total.category)?.shareMinor ?? null,
  }));
}

/** Returns a total for each date of `range`, and one for each side of it. */
export function computeDayTotals(expenses: readonly Expense[], range: DateRange) {
  const totalsByDate = sumExpensesBy(expenses, 'date');
  return {
    days: listDates(range).map((date): DayTotal => ({
      date,
      totalMinor: totalsByDate.get(date) ?? 0,
    })),
    beforeMinor: sumSpending(expenses.filter(({ date }) => date < range.startDate)),
    afterMinor: sumSpending(expenses.filter(({ date }) => date > range.endDate)),
  };
}

/** Lists everyone who paid or has a share, largest share first. */
export function listPersonTotals(expenses: readonly Expense[], roster: Roster): PersonTotal[] {
  const totals = new Map<string, PersonTotal>();
  function getTotal(userId: string): PersonTotal {
    const participantId = resolveParticipantId(roster, userId);
    let total = totals.get(participantId);
    if (!total) {
      total = { participantId, paidMinor: 0, shareMinor: 0 };
      totals.set(participantId, total);
    }
    return total;
  }

  for (const expense of expenses) {
    const sign = getExpenseSign(expense);
    for (const { userId, paidMinor } of getPayments(expense)) {
      getTotal(userId).paidMinor += sign * paidMinor;
    }
    for (const { userId, shareMinor } of expense.shares) {
      getTotal(userId).shareMinor += sign * shareMinor;
    }
  }
  return orderBy(
    [...totals.values()],
    ['shareMinor', (total) => roster.participantsById.get(total.participantId)?.joinIndex],
    ['desc', 'asc'],
  );
}

export type Spending = ReturnType<typeof computeSpending>;

export function computeSpending(
  expenses: readonly Expense[],
  roster: Roster,
  range: DateRange,
  userId: string,
) {
  return {
    totalMinor: sumSpending(expenses),
    ownPosition: sumPositions(expenses, roster, userId),
    categories: listCategoryTotals(expenses),
    dayTotals: computeDayTotals(expenses, range),
    people: listPersonTotals(expenses, roster),
  };
}
