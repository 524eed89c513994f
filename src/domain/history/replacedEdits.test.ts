import { buildConcurrentEdits, buildEdit, buildRevisionLists } from '@test/factories/history';
import { buildExpense, buildRevision } from '@test/factories/records';

import type { Revision } from '../schemas/revisions';
import { listReplacedEdits } from './replacedEdits';

type Changes = Partial<Revision<'expenses'>>;

const original = buildRevision(buildExpense(), { authorId: 'user-c' });

/** An edit by `user-a`, and a later concurrent one by `user-b`. */
function buildConflict(userChanges: Changes, otherChanges: Changes) {
  return buildConcurrentEdits(
    original,
    { authorId: 'user-a', ...userChanges },
    { authorId: 'user-b', ...otherChanges },
  );
}

function listReplacedRevisions(edits: Revision<'expenses'>[], userId = 'user-a') {
  const revisions = buildRevisionLists({ expenses: [original, ...edits] });
  return listReplacedEdits(revisions, userId).map((entry) => entry.revision);
}

it.each<[string, Changes, Changes]>([
  ['an edit that an edit overwrote', { notes: 'Tip' }, { title: 'Thali' }],
  ['an edit that a deletion overwrote', { notes: 'Tip' }, { deleted: true }],
  ['a deletion that an edit overwrote', { deleted: true }, { title: 'Thali' }],
])('reports %s', (_title, userChanges, otherChanges) => {
  const [userEdit, otherEdit] = buildConflict(userChanges, otherChanges);

  expect(listReplacedRevisions([userEdit, otherEdit])).toEqual([userEdit]);
});

it.each<[string, Changes]>([
  ['two deletions', { deleted: true }],
  ['two equal edits', { title: 'Thali' }],
])('ignores %s', (_title, changes) => {
  expect(listReplacedRevisions(buildConflict(changes, changes))).toEqual([]);
});

it('ignores two deletions after the record is restored', () => {
  const [userEdit, otherEdit] = buildConflict({ deleted: true }, { deleted: true });
  const restoration = buildEdit(otherEdit, { deleted: false });

  expect(listReplacedRevisions([userEdit, otherEdit, restoration])).toEqual([]);
});

it('ignores an edit whose author had seen the revision of the user', () => {
  const userEdit = buildEdit(original, { authorId: 'user-a', title: 'Thali' });
  const otherEdit = buildEdit(userEdit, { authorId: 'user-b', title: 'Momos' });

  expect(listReplacedRevisions([userEdit, otherEdit])).toEqual([]);
});

describe('after a conflict', () => {
  const [userEdit, otherEdit] = buildConflict({ notes: 'Tip' }, { title: 'Thali' });

  it.each(['user-b', 'user-c'])('reports nothing to %s, whose revision was kept', (userId) => {
    expect(listReplacedRevisions([userEdit, otherEdit], userId)).toEqual([]);
  });

  it('still reports it when another member edits the record again', () => {
    const nextEdit = buildEdit(otherEdit, { title: 'Momos' });

    expect(listReplacedRevisions([userEdit, otherEdit, nextEdit])).toEqual([userEdit]);
  });

  it('stops reporting it when the user edits the record again', () => {
    const nextEdit = buildEdit(otherEdit, { authorId: 'user-a', title: 'Momos' });

    expect(listReplacedRevisions([userEdit, otherEdit, nextEdit])).toEqual([]);
  });
});

it('reports a day title that two members created concurrently', () => {
  const userDay = buildRevision({ id: '2027-03-14', title: 'Kaza' });
  const otherDay = buildRevision(
    { id: '2027-03-14', title: 'Key' },
    { authorId: 'user-b', updatedAt: 2 },
  );

  const edits = listReplacedEdits(buildRevisionLists({ days: [userDay, otherDay] }), 'user-a');

  expect(edits).toMatchObject([{ revision: userDay, replacedBy: otherDay }]);
});
