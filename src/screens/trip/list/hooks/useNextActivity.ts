import { useEffect } from 'react';

import {
  findNextActivity,
  MAX_UPCOMING_ACTIVITY_COUNT,
  sortByStart,
} from '@/domain/itinerary/nextActivity';
import type { TripSummary } from '@/domain/tripData';
import { useAccount, useAccountState } from '@/hooks/useAccount';

/** Reads the summary, and loads the trip only once every activity in a full summary has started. */
export function useNextActivity(
  { trip, upcomingActivities }: TripSummary,
  today: string,
  currentTime: string,
) {
  const { actions } = useAccount();
  const summaryActivity = findNextActivity(upcomingActivities, today, currentTime);
  const needsTrip = !summaryActivity && upcomingActivities.length === MAX_UPCOMING_ACTIVITY_COUNT;
  const activities = useAccountState((state) =>
    needsTrip ? state.trips[trip.id]?.records.activities : undefined,
  );

  useEffect(
    () => (needsTrip ? actions.openTrip(trip.id) : undefined),
    [actions, needsTrip, trip.id],
  );

  return activities
    ? findNextActivity(sortByStart(activities), today, currentTime)
    : summaryActivity;
}
