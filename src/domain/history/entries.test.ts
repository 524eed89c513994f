import { buildConcurrentEdits, buildEdit, buildRevisionLists } from '@test/factories/history';
import { buildExpense, buildRevision } from '@test/factories/records';

import { buildEntries, getEntryAction, listRecordHistory } from './entries';

const original = buildRevision(buildExpense());

describe('listRecordHistory', () => {
  it('lists the revisions of one record, newest first', () => {
    const edit = buildEdit(original, { title: 'Thali' });
    const revisions = buildRevisionLists({
      expenses: [original, buildRevision(buildExpense()), edit],
    });

    const entries = listRecordHistory(revisions, 'expenses', original.id);

    expect(entries.map((entry) => entry.revision)).toEqual([edit, original]);
  });

  it('is empty for an unknown record', () => {
    expect(listRecordHistory(buildRevisionLists({}), 'expenses', original.id)).toEqual([]);
  });
});

describe('buildEntries', () => {
  const [earlierEdit, laterEdit] = buildConcurrentEdits(
    original,
    { notes: 'Tip' },
    { title: 'Thali' },
  );

  it('takes the base from baseRevisionId, not from the order of the revisions', () => {
    const [entry] = buildEntries('expenses', [original, earlierEdit, laterEdit]);

    expect(entry?.base).toBe(original);
  });

  it('takes the previous revision in place of a missing base', () => {
    const edit = buildEdit(original, { title: 'Thali', baseRevisionId: 'discarded-op' });

    expect(buildEntries('expenses', [original, edit])[0]?.base).toBe(original);
  });

  it('marks only the overwritten revision as replaced', () => {
    const entries = buildEntries('expenses', [laterEdit, original, earlierEdit]);

    expect(entries.map((entry) => entry.replacedBy)).toEqual([undefined, laterEdit, undefined]);
  });

  it('terminates when two revisions name each other as base', () => {
    const cyclicOriginal = { ...original, baseRevisionId: earlierEdit.revisionId };

    expect(buildEntries('expenses', [cyclicOriginal, earlierEdit])).toHaveLength(2);
  });
});

describe('getEntryAction', () => {
  it('distinguishes an addition, an edit, a deletion and a restoration', () => {
    const edit = buildEdit(original, { title: 'Thali' });
    const tombstone = buildEdit(edit, { deleted: true });
    const restoration = buildEdit(tombstone, { deleted: false });

    const entries = buildEntries('expenses', [original, edit, tombstone, restoration]);

    expect(entries.map(getEntryAction)).toEqual(['restored', 'deleted', 'edited', 'added']);
  });
});
