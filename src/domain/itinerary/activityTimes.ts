import clamp from 'lodash/clamp';
import range from 'lodash/range';

import { getDayOffset, shiftDate } from '../dates';
import { MAX_TRIP_DAY_COUNT } from '../limits';
import type { Activity } from '../schemas/records';

/** A return journey may end this many days after the trip. */
const MAX_OVERRUN_DAY_COUNT = 3;

type ActivityDays = Pick<Activity, 'dayId' | 'endDayOffset'>;
type ActivityTimes = Pick<Activity, 'startTime' | 'endTime' | 'endDayOffset'>;

export function getEndDate({ dayId, endDayOffset }: ActivityDays): string {
  return endDayOffset === 0 ? dayId : shiftDate(dayId, endDayOffset);
}

/** Returns the violated rule, or null if the times are valid. */
export function checkActivityTimes({
  startTime,
  endTime,
  endDayOffset,
}: ActivityTimes): 'startRequired' | 'endNotAfterStart' | null {
  if (endTime === null) return null;
  if (startTime === null) return 'startRequired';
  return endDayOffset > 0 || endTime > startTime ? null : 'endNotAfterStart';
}

/** Lists the selectable values of `endDayOffset` from 1, including the current one. */
export function listEndDayOffsets(activity: ActivityDays, tripEndDate: string): number[] {
  const remainingDayCount = Math.max(getDayOffset(activity.dayId, tripEndDate), 0);
  const maxOffset = clamp(
    remainingDayCount + MAX_OVERRUN_DAY_COUNT,
    activity.endDayOffset,
    MAX_TRIP_DAY_COUNT,
  );
  return range(1, maxOffset + 1);
}
