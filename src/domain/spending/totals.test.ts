import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { buildMergedRoster } from '@test/factories/mergedRoster';
import { buildExpense } from '@test/factories/records';

import { buildRoster } from '../roster';
import { CATEGORIES } from '../schemas/fields';
import {
  computeDayTotals,
  computeSpending,
  listCategoryTotals,
  listPersonTotals,
  sumPositions,
  type Spending,
} from './totals';

const RANGE = { startDate: '2027-03-13', endDate: '2027-03-14' };
const PARTICIPANT_IDS = ['user-a', 'user-b', 'user-c', 'guest-merged', 'user-unknown'];
const roster = buildMergedRoster();
const refund = buildExpense({ expenseType: 'refund', category: 'stay', amountMinor: 30_000 });

const expenseArbitrary = fc
  .record({
    amountMinor: fc.integer({ min: 100, max: 1_000_000_000 }),
    expenseType: fc.constantFrom('purchase', 'refund'),
    category: fc.constantFrom(...CATEGORIES),
    date: fc.constantFrom('2027-03-12', '2027-03-13', '2027-03-14', '2027-03-15'),
    payerId: fc.constantFrom(...PARTICIPANT_IDS),
    participantIds: fc.subarray(PARTICIPANT_IDS, { minLength: 1 }),
  })
  .map(buildExpense);

describe('listCategoryTotals', () => {
  it('rounds percents so that they sum to 100', () => {
    const expenses = CATEGORIES.slice(0, 3).map((category) => buildExpense({ category }));

    expect(listCategoryTotals(expenses).map((total) => total.percent)).toEqual([34, 33, 33]);
  });

  it('gives no percent to a category with only refunds', () => {
    expect(listCategoryTotals([refund])).toEqual([
      { category: 'stay', totalMinor: -30_000, percent: null },
    ]);
  });
});

describe('computeDayTotals', () => {
  it('separates expenses dated outside the range', () => {
    const expenses = [
      buildExpense({ date: '2027-01-01', amountMinor: 100 }),
      buildExpense({ date: '2027-03-14', amountMinor: 200 }),
      buildExpense({ date: '2027-03-15', amountMinor: 300 }),
    ];

    expect(computeDayTotals(expenses, RANGE)).toEqual({
      beforeMinor: 100,
      days: [
        { date: '2027-03-13', totalMinor: 0 },
        { date: '2027-03-14', totalMinor: 200 },
      ],
      afterMinor: 300,
    });
  });
});

describe('sumPositions', () => {
  it('recomputes a cached position after a guest is merged', () => {
    const expenses = [buildExpense({ participantIds: ['guest-merged'] })];
    sumPositions(expenses, buildRoster([], []), 'user-b');

    expect(sumPositions(expenses, roster, 'user-b').shareMinor).toBe(90_000);
  });

  it('recomputes a cached position for another participant', () => {
    const expenses = [buildExpense()];
    sumPositions(expenses, roster, 'user-a');

    expect(sumPositions(expenses, roster, 'user-b').paidMinor).toBe(0);
  });

  it('subtracts refunds', () => {
    expect(sumPositions([buildExpense(), refund], roster, 'user-a')).toEqual({
      paidMinor: 60_000,
      shareMinor: 20_000,
    });
  });
});

describe('listPersonTotals', () => {
  it('counts a merged guest as their member', () => {
    const expense = buildExpense({
      payerId: 'guest-merged',
      participantIds: ['user-a', 'user-b', 'guest-merged'],
    });

    expect(listPersonTotals([expense], roster)).toEqual([
      { participantId: 'user-b', paidMinor: 90_000, shareMinor: 60_000 },
      { participantId: 'user-a', paidMinor: 0, shareMinor: 30_000 },
    ]);
  });
});

describe('computeSpending', () => {
  it.each<[string, (spending: Spending) => number]>([
    ['categories', ({ categories }) => sumBy(categories, 'totalMinor')],
    ['payments', ({ people }) => sumBy(people, 'paidMinor')],
    ['shares', ({ people }) => sumBy(people, 'shareMinor')],
    [
      'days',
      ({ dayTotals }) =>
        dayTotals.beforeMinor + sumBy(dayTotals.days, 'totalMinor') + dayTotals.afterMinor,
    ],
  ])('has %s that sum to totalMinor', (_, sumBreakdown) => {
    fc.assert(
      fc.property(fc.array(expenseArbitrary), (expenses) => {
        const spending = computeSpending(expenses, roster, RANGE, 'user-a');

        expect(sumBreakdown(spending)).toBe(spending.totalMinor);
      }),
      { seed: 1 },
    );
  });
});
