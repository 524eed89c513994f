import { buildRevisionLists } from '@test/factories/history';
import {
  buildActivity,
  buildExpense,
  buildRevision,
  buildSettlement,
} from '@test/factories/records';

import { parseLocalDate } from '../dates';
import { listRecentChanges } from './recentChanges';

it('merges the collections, newest first', () => {
  const revisions = buildRevisionLists({
    expenses: [buildRevision(buildExpense(), { updatedAt: 2 })],
    settlements: [buildRevision(buildSettlement(), { updatedAt: 4 })],
    activities: [buildRevision(buildActivity(), { updatedAt: 1 })],
    days: [buildRevision({ id: '2027-03-14', title: 'Kaza' }, { updatedAt: 3 })],
  });

  const collections = listRecentChanges(revisions)[0]?.entries.map((entry) => entry.collection);

  expect(collections).toEqual(['settlements', 'days', 'expenses', 'activities']);
});

it('starts a group at local midnight', () => {
  const midnight = parseLocalDate('2027-03-14', '00:00').getTime();
  const expenses = [midnight - 1, midnight, midnight + 1].map((updatedAt) =>
    buildRevision(buildExpense(), { updatedAt }),
  );

  const days = listRecentChanges(buildRevisionLists({ expenses }));

  expect(days.map(({ date, entries }) => [date, entries.length])).toEqual([
    ['2027-03-14', 2],
    ['2027-03-13', 1],
  ]);
});

it('omits receipt counts', () => {
  const receiptCount = buildRevision({ id: 'a_b', expenseId: 'a', deviceId: 'b', count: 1 });

  expect(listRecentChanges(buildRevisionLists({ receiptCounts: [receiptCount] }))).toEqual([]);
});
