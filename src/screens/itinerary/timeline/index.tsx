import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/AddButton';
import { VirtualList } from '@/components/layout/VirtualList';
import type { ItineraryDay } from '@/domain/itinerary/itineraryDays';
import type { TripData } from '@/domain/tripData';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSheet } from '@/hooks/useSheet';

import { DayMenuSheet } from './components/DayMenuSheet';
import { DayStrip } from './components/DayStrip';
import { TimelineItem } from './components/TimelineItem';
import { usePlanSharing } from './hooks/usePlanSharing';
import { useTimeline } from './hooks/useTimeline';
import { useVisibleDay } from './hooks/useVisibleDay';

export function ItinerarySegment({ tripData }: { tripData: TripData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { trip, access } = tripData;
  const isEditable = access === 'active';
  const timeline = useTimeline(tripData);
  const { days, rows, today } = timeline;
  const { visibleDate, scrollToDate, listProps } = useVisibleDay(rows, today);
  const { shareDay, sharePlan } = usePlanSharing(trip, days);
  const dayMenu = useSheet<ItineraryDay>();
  const [listHeight, setListHeight] = useState(0);

  return (
    <>
      <DayStrip days={days} selectedDate={visibleDate} today={today} onSelect={scrollToDate} />
      <View className="flex-1" onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}>
        {/* maintainVisibleContentPosition stays on: a change to an earlier day must not move the visible one. */}
        <VirtualList
          {...listProps}
          animationTrigger={tripData.records.activities}
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={({ item: row }) => (
            <TimelineItem
              row={row}
              timeline={timeline}
              tripData={tripData}
              listHeight={listHeight}
              onOpenDayMenu={dayMenu.open}
              onSharePlan={sharePlan}
            />
          )}
        />
      </View>
      {isEditable && (
        <AddButton
          label={t('itinerary.addActivity')}
          onPress={() =>
            navigation.navigate('ActivityEdit', { tripId: trip.id, dayId: visibleDate })
          }
        />
      )}
      {dayMenu.value && (
        <DayMenuSheet
          {...dayMenu.controls}
          tripId={trip.id}
          day={dayMenu.value}
          isEditable={isEditable}
          onShareDay={shareDay}
          onSharePlan={sharePlan}
        />
      )}
    </>
  );
}
