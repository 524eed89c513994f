import { buildExpense } from '@test/factories/records';

import { sumExpensesBy } from './sums';

const EXPENSES = [
  buildExpense({ amountMinor: 1_200_000, activityId: 'paragliding' }),
  buildExpense({
    amountMinor: 900_000,
    activityId: 'paragliding',
    expenseType: 'refund',
    date: '2027-03-15',
  }),
  buildExpense({ amountMinor: 6_000 }),
];

describe('sumExpensesBy', () => {
  it.each([
    ['activityId', { paragliding: 300_000 }],
    ['date', { '2027-03-14': 1_206_000, '2027-03-15': -900_000 }],
  ] as const)('sums by %s with refunds subtracted', (field, expectedTotals) => {
    expect(Object.fromEntries(sumExpensesBy(EXPENSES, field))).toEqual(expectedTotals);
  });
});
