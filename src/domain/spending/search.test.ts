import { buildExpense } from '@test/factories/records';

import { searchExpenses } from './search';

const expenses = [
  buildExpense({ title: 'Taxi from Kaza', amountMinor: 360_000, notes: 'Driver: Tenzin' }),
  buildExpense({ title: 'चाय', amountMinor: 45_000 }),
  buildExpense({ title: 'Dadi’s shawl', amountMinor: 24_950 }),
  buildExpense({
    title: 'Hotel',
    amountMinor: 125_000,
    originalAmount: {
      currency: 'NPR',
      amountMinor: 200_000,
      exchangeRate: '1.6',
      rateBaseCurrency: 'INR',
    },
  }),
];

function searchTitles(query: string): string[] {
  return searchExpenses(expenses, query, 'INR').map((expense) => expense.title);
}

describe('searchExpenses', () => {
  it.each([
    ['TAXI', 'Taxi from Kaza'],
    ['  taxi   from ', 'Taxi from Kaza'],
    ['kaza taxi', 'Taxi from Kaza'],
    ['tenzin', 'Taxi from Kaza'],
    ['taxi 3600', 'Taxi from Kaza'],
    ['₹3,600.00', 'Taxi from Kaza'],
    ['3,6', 'Taxi from Kaza'],
    ['चाय', 'चाय'],
    ['४५०', 'चाय'],
    ['৪৫০', 'चाय'],
    ['੪੫੦', 'चाय'],
    [' Rs. 450/- ', 'चाय'],
    ["dadi's", 'Dadi’s shawl'],
    ['249.5', 'Dadi’s shawl'],
    ['249,50', 'Dadi’s shawl'],
    ['1 250', 'Hotel'],
    ['2000', 'Hotel'],
  ])('matches %j to %s', (query, expectedTitle) => {
    expect(searchTitles(query)).toEqual([expectedTitle]);
  });

  it.each(['pizza', 'taxi 450', '600', '.*'])('matches nothing to %j', (query) => {
    expect(searchTitles(query)).toEqual([]);
  });

  it('keeps every expense for a blank query', () => {
    expect(searchTitles('  ')).toHaveLength(expenses.length);
  });
});
