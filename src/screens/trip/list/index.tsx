import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import { SectionHeading } from '@/components/common/SectionHeading';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { VirtualList } from '@/components/layout/VirtualList';
import { DownloadSkeleton } from '@/components/sync/DownloadSkeleton';
import { SyncBanner } from '@/components/sync/SyncBanner';
import type { TripSummary } from '@/domain/tripData';
import { listSectionTrips, TRIP_SECTIONS, type TripSection } from '@/domain/tripList';
import { useAccount, useAccountState } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useBottomInsets } from '@/hooks/useBottomInsets';
import { useToday } from '@/hooks/useNow';
import { useColors } from '@/theme/ThemeProvider';

import { NoTrips } from './components/NoTrips';
import { CurrentTripCard, TripRow } from './components/TripCards';
import { TripListHeader } from './components/TripListHeader';

type Row =
  | { type: 'heading'; section: Exclude<TripSection, 'current'> }
  | { type: 'currentTrip' | 'trip'; summary: TripSummary };

function buildRows(summaries: readonly TripSummary[], today: string): Row[] {
  return TRIP_SECTIONS.flatMap((section): Row[] => {
    const sectionTrips = listSectionTrips(summaries, section, today);
    if (section === 'current')
      return sectionTrips.map((summary) => ({ type: 'currentTrip', summary }));
    if (sectionTrips.length === 0) return [];
    return [
      { type: 'heading', section },
      ...sectionTrips.map((summary): Row => ({ type: 'trip', summary })),
    ];
  });
}

export function TripListScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const { floatingInset } = useBottomInsets();
  const summaries = Object.values(useAccountState((state) => state.tripSummaries));
  const isLoading = useAccountState((state) => state.isOnline && !state.isTripListDownloaded);
  const refreshAction = useAsyncAction(useAccount().actions.syncNow);

  return (
    <HeroScreen header={<TripListHeader summaries={summaries} />}>
      <SyncBanner className="mx-4 mt-4" />
      <VirtualList
        animationTrigger={summaries.length}
        data={buildRows(summaries, today)}
        keyExtractor={(row) => (row.type === 'heading' ? row.section : row.summary.trip.id)}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => (
          <View className="pb-3">
            {row.type === 'heading' && (
              <SectionHeading title={t(`trips.list.sections.${row.section}`)} />
            )}
            {row.type === 'currentTrip' && <CurrentTripCard summary={row.summary} today={today} />}
            {row.type === 'trip' && <TripRow summary={row.summary} />}
          </View>
        )}
        ListEmptyComponent={isLoading ? <DownloadSkeleton /> : <NoTrips />}
        refreshControl={
          <RefreshControl
            refreshing={refreshAction.isPending}
            onRefresh={refreshAction.run}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 16, paddingBottom: floatingInset }}
      />
    </HeroScreen>
  );
}
