import { startOfDay } from 'date-fns/startOfDay';

import { getLocalDate } from '../dates';
import type { RevisionLists } from '../tripData';
import {
  buildEntries,
  compareNewestFirst,
  groupByRecord,
  HISTORY_COLLECTIONS,
  type HistoryCollection,
  type HistoryEntry,
} from './entries';

export interface ChangeDay {
  date: string;
  entries: HistoryEntry[];
}

function listCollectionEntries<C extends HistoryCollection>(
  revisions: RevisionLists,
  collection: C,
): HistoryEntry<C>[] {
  return groupByRecord(revisions[collection]).flatMap((group) => buildEntries(collection, group));
}

/** Returns every change to a trip's records, newest first, grouped by the phone's calendar date. */
export function listRecentChanges(revisions: RevisionLists): ChangeDay[] {
  const entries = HISTORY_COLLECTIONS.flatMap((collection) =>
    listCollectionEntries(revisions, collection),
  ).sort(compareNewestFirst);

  const days: ChangeDay[] = [];
  let dayStart = Infinity;
  for (const entry of entries) {
    const { updatedAt } = entry.revision;
    if (updatedAt < dayStart) {
      dayStart = startOfDay(updatedAt).getTime();
      days.push({ date: getLocalDate(updatedAt), entries: [] });
    }
    days.at(-1)?.entries.push(entry);
  }
  return days;
}
