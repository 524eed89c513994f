import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { DownloadNotice } from '@/components/sync/DownloadNotice';
import { DownloadSkeleton } from '@/components/sync/DownloadSkeleton';
import { ReadOnlyNotice } from '@/components/sync/ReadOnlyNotice';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useIsDownloading } from '@/hooks/useIsDownloading';
import { useTrip } from '@/hooks/useTrip';
import { TRIP_SEGMENTS, type ScreenProps } from '@/navigation/routes';
import { BalancesSegment } from '@/screens/balances/overview';
import { ExpensesSegment } from '@/screens/expenses/list';
import { ItinerarySegment } from '@/screens/itinerary/timeline';

import { GuestClaimPrompts } from './components/GuestClaimPrompts';
import { ReplacedEditNotice } from './components/ReplacedEditNotice';
import { TripTitleBar } from './components/TripTitleBar';

const SEGMENT_COMPONENTS = {
  itinerary: ItinerarySegment,
  expenses: ExpensesSegment,
  balances: BalancesSegment,
};

export function TripHomeScreen({ navigation, route }: ScreenProps<'TripHome'>) {
  const { tripId, segment = 'itinerary' } = route.params;
  const { t } = useTranslation();
  const tripData = useTrip(tripId);
  const isDownloading = useIsDownloading(tripData);
  const Segment = SEGMENT_COMPONENTS[segment];

  return (
    <HeroScreen
      header={
        <>
          <TripTitleBar tripData={tripData} />
          <SegmentedControl
            variant="header"
            options={TRIP_SEGMENTS.map((value) => ({
              value,
              label: t(`trips.home.segments.${value}`),
            }))}
            value={segment}
            onChange={(value) => navigation.setParams({ segment: value })}
          />
        </>
      }
    >
      <SyncBanner className="mx-4 mt-3" />
      <ReadOnlyNotice tripData={tripData} className="mx-4 mt-3" />
      {tripData.access === 'active' && <ReplacedEditNotice tripData={tripData} />}
      {/* The Balances segment gives the same reason in place of its content. */}
      {segment !== 'balances' && <DownloadNotice tripData={tripData} className="mx-4 mt-3" />}
      <GuestClaimPrompts tripData={tripData} />
      <View className="flex-1">
        {isDownloading ? (
          <ScrollView contentContainerClassName="p-4">
            <DownloadSkeleton />
          </ScrollView>
        ) : (
          <Segment tripData={tripData} />
        )}
      </View>
    </HeroScreen>
  );
}
