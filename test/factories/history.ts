import { randomUUID } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';

import type { RevisionMetadata } from '@/domain/schemas/revisions';
import type { RevisionLists } from '@/domain/tripData';

/** Returns a revision that applies `changes` to `base`, a minute later unless overridden. */
export function buildEdit<R extends RevisionMetadata>(base: R, changes: Partial<NoInfer<R>>): R {
  return {
    ...base,
    revisionId: randomUUID(),
    baseRevisionId: base.revisionId,
    updatedAt: base.updatedAt + millisecondsInMinute,
    ...changes,
  };
}

/** Returns two edits of `base` whose authors did not see each other's. The second is later. */
export function buildConcurrentEdits<R extends RevisionMetadata>(
  base: R,
  earlierChanges: Partial<NoInfer<R>>,
  laterChanges: Partial<NoInfer<R>>,
): [R, R] {
  const earlierEdit = buildEdit(base, earlierChanges);
  const updatedAt = earlierEdit.updatedAt + millisecondsInMinute;
  return [earlierEdit, buildEdit(base, { updatedAt, ...laterChanges })];
}

export function buildRevisionLists(lists: Partial<RevisionLists>): RevisionLists {
  return { days: [], activities: [], expenses: [], settlements: [], receiptCounts: [], ...lists };
}
