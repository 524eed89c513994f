import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import {
  listRecordHistory,
  type HistoryCollection,
  type HistoryEntry,
} from '@/domain/history/entries';
import type { TripData } from '@/domain/tripData';
import { usePagination } from '@/hooks/usePagination';

import { describeEntry } from './describeChanges';
import { DETAIL_PREVIEW_COUNT, EntryDetails } from './EntryDetails';
import { RestoreButton } from './RestoreButton';
import { useHistoryContext, type HistoryContext } from './useHistoryContext';

const PAGE_SIZE = 10;

interface RecordHistoryProps {
  tripData: TripData;
  collection: HistoryCollection;
  recordId: string;
}

/** A card of every version of one record, newest first. */
export function RecordHistory({ tripData, collection, recordId }: RecordHistoryProps) {
  const context = useHistoryContext(tripData);
  const entries = useMemo(
    () => listRecordHistory(tripData.revisions, collection, recordId),
    [tripData.revisions, collection, recordId],
  );
  const { visibleItems, hasNextPage, showNextPage } = usePagination(entries, PAGE_SIZE);

  return (
    <ListCard>
      {visibleItems.map((entry) => (
        <HistoryRow key={entry.revision.revisionId} context={context} entry={entry} />
      ))}
      {hasNextPage && <TextButton label={context.t('history.showMore')} onPress={showNextPage} />}
    </ListCard>
  );
}

function HistoryRow({ context, entry }: { context: HistoryContext; entry: HistoryEntry }) {
  const { t, dates } = context;
  const [isExpanded, setIsExpanded] = useState(false);
  const { headline, details } = describeEntry(context, entry);
  const visibleDetails = isExpanded ? details : details.slice(0, DETAIL_PREVIEW_COUNT);
  const hiddenCount = details.length - visibleDetails.length;

  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="flex-1 gap-0.5">
        <Typography variant="label">{headline}</Typography>
        <Typography variant="caption" weight="regular" color="foregroundMuted">
          {dates.formatInstant(entry.revision.updatedAt)}
        </Typography>
        <EntryDetails details={visibleDetails} isReplaced={entry.replacedBy !== undefined} />
        {hiddenCount > 0 && (
          <TextButton
            label={t('history.moreChanges', { count: hiddenCount })}
            className="self-start"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <RestoreButton context={context} entry={entry} />
    </View>
  );
}
