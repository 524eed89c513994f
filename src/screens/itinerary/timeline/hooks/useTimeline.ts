import { useMemo } from 'react';

import { getLocalDate, getLocalTime } from '@/domain/dates';
import { sumExpensesBy } from '@/domain/spending/sums';
import { buildItineraryDays } from '@/domain/itinerary/itineraryDays';
import { buildTimelineRows } from '@/domain/itinerary/timelineRows';
import type { TripData } from '@/domain/tripData';
import { useNow } from '@/hooks/useNow';

export type Timeline = ReturnType<typeof useTimeline>;

export function useTimeline({ trip, records }: TripData) {
  const { days: dayRecords, activities, expenses } = records;
  const now = useNow();
  const today = getLocalDate(now);
  const currentTime = getLocalTime(now);

  const days = useMemo(
    () => buildItineraryDays(trip, { days: dayRecords, activities }),
    [trip, dayRecords, activities],
  );
  const rows = useMemo(
    () => buildTimelineRows(days, today, currentTime),
    [days, today, currentTime],
  );
  const costsByActivityId = useMemo(() => sumExpensesBy(expenses, 'activityId'), [expenses]);
  const spendingByDate = useMemo(() => sumExpensesBy(expenses, 'date'), [expenses]);

  return { today, days, rows, costsByActivityId, spendingByDate };
}
