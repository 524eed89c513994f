import { EmptyState } from '@/components/common/EmptyState';
import { SectionHeading } from '@/components/common/SectionHeading';
import { describeRecord } from '@/components/history/describeRecord';
import { RecordHistory } from '@/components/history/RecordHistory';
import { useHistoryContext } from '@/components/history/useHistoryContext';
import { Screen } from '@/components/layout/Screen';
import { VirtualList } from '@/components/layout/VirtualList';
import { Sheet } from '@/components/overlays/Sheet';
import { DownloadNotice } from '@/components/sync/DownloadNotice';
import { DownloadSkeleton } from '@/components/sync/DownloadSkeleton';
import { selectVersion } from '@/domain/history/entries';
import { useBottomInsets } from '@/hooks/useBottomInsets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { ChangeRow } from './components/ChangeRow';
import { useRecentChanges } from './hooks/useRecentChanges';

export function RecentChangesScreen({ route }: ScreenProps<'RecentChanges'>) {
  const tripData = useTrip(route.params.tripId);
  const context = useHistoryContext(tripData);
  const { t, dates } = context;
  const { edgeInset } = useBottomInsets();
  const { rows, isDownloading, historySheet, openEntry } = useRecentChanges(tripData);

  return (
    <Screen title={t('history.recent.title')}>
      <DownloadNotice tripData={tripData} className="mx-4 mb-3" />
      <VirtualList
        animationTrigger={tripData.revisions}
        data={rows}
        keyExtractor={(row) => (row.type === 'heading' ? row.date : row.entry.revision.revisionId)}
        getItemType={(row) => row.type}
        renderItem={({ item: row, index }) =>
          row.type === 'heading' ? (
            <SectionHeading
              title={dates.formatRelativeDate(row.date)}
              className={index === 0 ? 'pb-2' : 'pb-2 pt-4'}
            />
          ) : (
            <ChangeRow {...row} context={context} onPress={openEntry} />
          )
        }
        ListEmptyComponent={
          isDownloading ? (
            <DownloadSkeleton />
          ) : (
            <EmptyState
              illustration="history"
              title={t('history.recent.emptyTitle')}
              message={t('history.recent.emptyMessage')}
            />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: edgeInset }}
      />
      {historySheet.value && (
        <Sheet
          {...historySheet.controls}
          title={t('history.title')}
          message={describeRecord(context, selectVersion(historySheet.value, 'current')).title}
        >
          <RecordHistory
            tripData={tripData}
            collection={historySheet.value.collection}
            recordId={historySheet.value.revision.id}
          />
        </Sheet>
      )}
    </Screen>
  );
}
