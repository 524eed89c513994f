import { buildMergedRoster } from '@test/factories/mergedRoster';
import { buildCoPayer, buildExpense } from '@test/factories/records';

import { EMPTY_FILTER, listMatchingExpenses, type ExpenseFilter } from './filters';

const expenses = [
  buildExpense({ title: 'Dinner' }),
  buildExpense({ title: 'Taxi', category: 'transport', payerId: 'guest-merged' }),
  buildExpense({
    title: 'Van',
    category: 'transport',
    coPayers: [buildCoPayer('user-c', 100)],
    shares: [
      { userId: 'guest-merged', shareMinor: 90_000 },
      { userId: 'user-c', shareMinor: 0 },
    ],
  }),
];

describe('listMatchingExpenses', () => {
  it.each<[Partial<ExpenseFilter>, string[]]>([
    [{}, ['Dinner', 'Taxi', 'Van']],
    [{ category: 'transport' }, ['Taxi', 'Van']],
    [{ participantId: 'user-b' }, ['Taxi']],
    [{ participantId: 'guest-merged' }, ['Taxi']],
    [{ participantId: 'user-c' }, ['Van']],
    [{ participantId: 'user-b', participantRole: 'sharer' }, ['Dinner', 'Taxi', 'Van']],
    [{ participantId: 'user-c', participantRole: 'sharer' }, ['Dinner', 'Taxi']],
    [{ participantId: 'user-a', category: 'transport' }, ['Van']],
    [{ query: 'van', category: 'food' }, []],
  ])('applies %j', (changes, expectedTitles) => {
    const matches = listMatchingExpenses(
      expenses,
      { ...EMPTY_FILTER, ...changes },
      buildMergedRoster(),
      'INR',
    );

    expect(matches.map((expense) => expense.title)).toEqual(expectedTitles);
  });
});
