import { buildTrip } from '@test/factories/documents';
import { buildEdit } from '@test/factories/history';
import { buildActivity, buildExpense, buildRevision } from '@test/factories/records';

import type { TripAccess } from '../tripData';
import { buildEntries, type HistoryEntry } from './entries';
import { canRestoreEntry } from './restore';

const original = buildRevision(buildExpense());
const edit = buildEdit(original, { title: 'Thali' });
const tombstone = buildEdit(original, { deleted: true });

function listRestorableRevisions(entries: HistoryEntry[], access: TripAccess = 'active') {
  return entries
    .filter((entry) => canRestoreEntry(entry, { trip: buildTrip(), access }))
    .map((entry) => entry.revision);
}

it.each([
  ['an earlier version', [original, edit], [original]],
  ['a deleted record', [original, tombstone], [tombstone, original]],
  [
    'nothing once a deletion is undone',
    [original, tombstone, buildEdit(tombstone, { deleted: false })],
    [],
  ],
])('offers %s', (_title, revisions, expected) => {
  expect(listRestorableRevisions(buildEntries('expenses', revisions))).toEqual(expected);
});

it.each(['left', 'removed', 'deleted'] as const)('offers nothing when access is %s', (access) => {
  expect(listRestorableRevisions(buildEntries('expenses', [original, edit]), access)).toEqual([]);
});

it.each([
  [
    'an expense in a former currency of the trip',
    buildEntries('expenses', [{ ...tombstone, currency: 'NPR' }]),
  ],
  [
    'a day outside the trip dates',
    buildEntries('days', [buildRevision({ id: '2027-03-19', title: 'Manali' }, { deleted: true })]),
  ],
])('does not offer %s', (_title, entries) => {
  expect(listRestorableRevisions(entries)).toEqual([]);
});

it('offers an activity outside the trip dates', () => {
  const activity = buildRevision(buildActivity({ dayId: '2027-03-19' }), { deleted: true });

  expect(listRestorableRevisions(buildEntries('activities', [activity]))).toEqual([activity]);
});
