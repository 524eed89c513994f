import { buildGuest } from '@test/factories/documents';

import { applyUpdate, getNextUpdatedAt, mergeDocuments } from './documentMerge';

const guest = buildGuest({ updatedAt: 10 });

it.each([
  [20, 20],
  [10, 11],
  [3, 11],
])('at time %i, gives an edit of a document from time 10 the updatedAt %i', (now, expected) => {
  expect(getNextUpdatedAt(now, guest)).toBe(expected);
});

it('ignores an update that is older than the document', () => {
  expect(applyUpdate(guest, { displayName: 'Nani', updatedAt: 9 })).toBe(guest);
});

it('keeps a stored document that is newer than the received one', () => {
  expect(mergeDocuments([guest], [{ ...guest, updatedAt: 9 }], 'id')).toEqual([guest]);
});

it('takes a server change that has the same updatedAt', () => {
  const reassignedGuest = { ...guest, ownerId: 'user-b' };

  expect(mergeDocuments([guest], [reassignedGuest], 'id')).toEqual([reassignedGuest]);
});

it('keeps a stored document that a delayed snapshot lacks', () => {
  expect(mergeDocuments([guest], [], 'id')).toEqual([guest]);
});
