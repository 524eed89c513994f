import { useCallback, useMemo } from 'react';

import type { HistoryEntry } from '@/domain/history/entries';
import { listRecentChanges } from '@/domain/history/recentChanges';
import type { RevisionLists, TripData } from '@/domain/tripData';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsDownloading } from '@/hooks/useIsDownloading';
import { useSheet } from '@/hooks/useSheet';

type Row =
  | { type: 'heading'; date: string }
  | { type: 'change'; entry: HistoryEntry; isFirst: boolean; isLast: boolean };

function buildRows(revisions: RevisionLists): Row[] {
  return listRecentChanges(revisions).flatMap(({ date, entries }): Row[] => [
    { type: 'heading', date },
    ...entries.map((entry, index): Row => ({
      type: 'change',
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ]);
}

export function useRecentChanges(tripData: TripData) {
  const { trip, revisions } = tripData;
  const tripId = trip.id;
  const isDownloading = useIsDownloading(tripData);
  const navigation = useAppNavigation();
  const rows = useMemo(() => buildRows(revisions), [revisions]);
  const historySheet = useSheet<HistoryEntry>();
  const openHistorySheet = historySheet.open;

  // Only an expense has a screen that shows its history.
  const openEntry = useCallback(
    (entry: HistoryEntry) => {
      if (entry.collection !== 'expenses') openHistorySheet(entry);
      else navigation.navigate('ExpenseDetail', { tripId, expenseId: entry.revision.id });
    },
    [navigation, openHistorySheet, tripId],
  );

  return { rows, isDownloading, historySheet, openEntry };
}
