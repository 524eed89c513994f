import type { RevisionMetadata } from '../schemas/revisions';
import type { RevisionLists } from '../tripData';
import {
  buildEntries,
  compareNewestFirst,
  groupByRecord,
  HISTORY_COLLECTIONS,
  type HistoryCollection,
  type HistoryEntry,
} from './entries';

export type ReplacedEdit = HistoryEntry & { replacedBy: RevisionMetadata };

/** Returns the newest entry by `userId` of each record that has more than one revision. */
function listLatestEntries<C extends HistoryCollection>(
  revisions: RevisionLists,
  collection: C,
  userId: string,
): (HistoryEntry<C> | undefined)[] {
  return groupByRecord(revisions[collection])
    .filter((group) => group.length > 1 && group.some(({ authorId }) => authorId === userId))
    .map((group) =>
      buildEntries(collection, group).find(({ revision }) => revision.authorId === userId),
    );
}

/**
 * Returns the changes by `userId` that a concurrent change overwrote, newest first. A record drops
 * out once `userId` changes it again.
 */
export function listReplacedEdits(revisions: RevisionLists, userId: string): ReplacedEdit[] {
  return HISTORY_COLLECTIONS.flatMap((name) => listLatestEntries(revisions, name, userId))
    .filter((entry): entry is ReplacedEdit => entry?.replacedBy !== undefined)
    .sort(compareNewestFirst);
}
