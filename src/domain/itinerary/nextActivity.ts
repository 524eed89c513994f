import type { ActivityPreview } from '../tripData';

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
