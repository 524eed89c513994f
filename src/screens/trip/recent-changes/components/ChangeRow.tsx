import { memo } from 'react';
import { View } from 'react-native';

import { CardSlice } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { describeEntry } from '@/components/history/describeChanges';
import { describeRecord } from '@/components/history/describeRecord';
import { DETAIL_PREVIEW_COUNT, EntryDetails } from '@/components/history/EntryDetails';
import { RecordHeading } from '@/components/history/RecordHeading';
import { RestoreButton } from '@/components/history/RestoreButton';
import type { HistoryContext } from '@/components/history/useHistoryContext';
import { UnsyncedMarker } from '@/components/sync/UnsyncedMarker';
import { getLocalTime } from '@/domain/dates';
import { selectVersion, type HistoryEntry } from '@/domain/history/entries';
import { useAccountState } from '@/hooks/useAccount';

interface ChangeRowProps {
  context: HistoryContext;
  entry: HistoryEntry;
  isFirst: boolean;
  isLast: boolean;
  onPress: (entry: HistoryEntry) => void;
}

export const ChangeRow = memo(function ChangeRow({
  context,
  entry,
  isFirst,
  isLast,
  onPress,
}: ChangeRowProps) {
  const { revisionId, updatedAt, deleted } = entry.revision;
  const isUnsynced = useAccountState((state) => state.outbox.some(({ id }) => id === revisionId));
  const record = describeRecord(context, selectVersion(entry, 'revision'));
  const { headline, details } = describeEntry(context, entry);
  const visibleDetails = details.slice(0, DETAIL_PREVIEW_COUNT);
  const hiddenCount = details.length - visibleDetails.length;
  if (hiddenCount > 0)
    visibleDetails.push(context.t('history.moreChanges', { count: hiddenCount }));

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <View className="flex-row items-center gap-2">
        <PressableScale className="flex-1 flex-row gap-3 py-3" onPress={() => onPress(entry)}>
          <IconCircle icon={record.icon} tone={record.tone} diameter={40} />
          <View className="flex-1 gap-0.5">
            <RecordHeading title={record.title} amount={record.amount} isDeleted={deleted} />
            <Typography variant="detail">{headline}</Typography>
            <EntryDetails details={visibleDetails} isReplaced={entry.replacedBy !== undefined} />
            <View className="flex-row items-center gap-1.5">
              <Typography
                variant="caption"
                weight="regular"
                color="foregroundMuted"
                className="shrink"
              >
                {`${record.kind} · ${getLocalTime(updatedAt)}`}
              </Typography>
              {isUnsynced && <UnsyncedMarker />}
            </View>
          </View>
        </PressableScale>
        <RestoreButton context={context} entry={entry} />
      </View>
    </CardSlice>
  );
});
