import fc from 'fast-check';

import type { Revision } from '@/domain/schemas/revisions';
import { buildExpense, buildRevision } from '@test/factories/records';

import { RevisionSet } from './revisionSet';

const expense = buildExpense();
const original = buildRevision(expense, { revisionId: 'z', updatedAt: 1 });
const edit = buildRevision(expense, { revisionId: 'B', updatedAt: 2 });
const simultaneousEdit = buildRevision(expense, { revisionId: 'a', updatedAt: 2 });
const tombstone = buildRevision(expense, { updatedAt: 3, deleted: true });

function createSet(revisions: Revision<'expenses'>[]) {
  const revisionSet = new RevisionSet<Revision<'expenses'>>();
  for (const revision of revisions) revisionSet.addRevision(revision);
  return revisionSet;
}

it('selects the greatest updatedAt, then the greatest revisionId, in any arrival order', () => {
  const orders = fc.shuffledSubarray([original, edit, simultaneousEdit], { minLength: 3 });

  fc.assert(
    fc.property(orders, (revisions) => {
      expect(createSet(revisions).records).toEqual([simultaneousEdit]);
    }),
    { seed: 1 },
  );
});

it('omits a deleted record even if an older edit arrives later', () => {
  expect(createSet([tombstone, edit]).records).toEqual([]);
});

it('keeps the identity of its list when a revision arrives again', () => {
  const revisionSet = createSet([original]);
  const { revisions } = revisionSet;

  revisionSet.addRevision({ ...original });

  expect(revisionSet.revisions).toBe(revisions);
});

it('falls back to the previous revision when the current one is removed', () => {
  const revisionSet = createSet([edit, original, tombstone]);

  revisionSet.removeRevision(tombstone);

  expect(revisionSet.records).toEqual([edit]);
});
