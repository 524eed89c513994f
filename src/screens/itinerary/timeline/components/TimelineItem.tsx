import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/common/SectionHeading';
import type { ItineraryDay } from '@/domain/itinerary/itineraryDays';
import type { TimelineRow } from '@/domain/itinerary/timelineRows';
import { formatAmountMinor } from '@/domain/money';
import type { TripData } from '@/domain/tripData';

import type { Timeline } from '../hooks/useTimeline';
import { ActivityRow } from './ActivityRow';
import { CurrentTimeMarker } from './CurrentTimeMarker';
import { DayHeader } from './DayHeader';
import { EmptyDay } from './EmptyDay';
import { PlanFooter } from './PlanFooter';

interface TimelineItemProps {
  row: TimelineRow;
  timeline: Timeline;
  tripData: TripData;
  listHeight: number;
  onOpenDayMenu: (day: ItineraryDay) => void;
  onSharePlan: () => void;
}

/** Selects the component of `row`, and passes it only stable props so that it can be memoised. */
export function TimelineItem({
  row,
  timeline,
  tripData,
  listHeight,
  onOpenDayMenu,
  onSharePlan,
}: TimelineItemProps) {
  const { t } = useTranslation();
  const { trip, access, records, unsyncedRecordIds } = tripData;
  const { day, hasLineAbove, hasLineBelow } = row;
  const connectors = { hasLineAbove, hasLineBelow };
  const isEditable = access === 'active';

  switch (row.type) {
    case 'dayHeader':
      return (
        <DayHeader
          day={day}
          spendingMinor={timeline.spendingByDate.get(day.date) ?? 0}
          currency={trip.currency}
          isToday={day.date === timeline.today}
          isEditable={isEditable}
          isUnsynced={unsyncedRecordIds.has(day.date)}
          onOpenMenu={onOpenDayMenu}
        />
      );
    case 'emptyDay':
      return <EmptyDay tripId={trip.id} date={day.date} isEditable={isEditable} />;
    case 'anytimeLabel':
      return <SectionHeading title={t('itinerary.anytime')} className="px-5 pb-2 pt-0.5" />;
    case 'currentTime':
      return <CurrentTimeMarker {...connectors} time={row.time} />;
    case 'planFooter':
      return (
        <PlanFooter
          listHeight={listHeight}
          hasActivities={records.activities.length > 0}
          onShare={onSharePlan}
        />
      );
    case 'activity': {
      const activityId = row.occurrence.activity.id;
      const costMinor = timeline.costsByActivityId.get(activityId);
      return (
        <ActivityRow
          {...connectors}
          tripId={trip.id}
          occurrence={row.occurrence}
          costText={
            costMinor === undefined ? undefined : formatAmountMinor(costMinor, trip.currency)
          }
          isOverlapping={day.overlappingIds.has(activityId)}
          isEditable={isEditable}
          isUnsynced={unsyncedRecordIds.has(activityId)}
        />
      );
    }
  }
}
