import sortBy from 'lodash/sortBy';

import type { ActivityPreview } from '../tripData';

/** Bounds the size of a trip summary. */
export const MAX_UPCOMING_ACTIVITY_COUNT = 12;

/** An activity with no `startTime` goes last in its day. */
export function sortByStart(activities: readonly ActivityPreview[]): ActivityPreview[] {
  return sortBy(activities, ['dayId', 'startTime', 'id']);
}

/** Returns the first of `sortedActivities` that has not started. An untimed one lasts its day. */
export function findNextActivity(
  sortedActivities: readonly ActivityPreview[],
  today: string,
  currentTime: string,
): ActivityPreview | undefined {
  return sortedActivities.find(({ dayId, startTime }) =>
    dayId === today ? startTime === null || startTime >= currentTime : dayId > today,
  );
}
