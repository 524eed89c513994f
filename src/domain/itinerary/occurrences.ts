import sortBy from 'lodash/sortBy';

import { shiftDate } from '../dates';
import type { Activity } from '../schemas/records';

const START_OF_DAY = '00:00';
const END_OF_DAY = '24:00';

/** The part of an activity that falls on one date. */
export interface Occurrence {
  activity: Activity;
  date: string;
  isFirstDay: boolean;
  isLastDay: boolean;
}

export function listOccurrences(activity: Activity): Occurrence[] {
  return Array.from({ length: activity.endDayOffset + 1 }, (_, dayOffset) => ({
    activity,
    date: dayOffset === 0 ? activity.dayId : shiftDate(activity.dayId, dayOffset),
    isFirstDay: dayOffset === 0,
    isLastDay: dayOffset === activity.endDayOffset,
  }));
}

/** Lists those of the activity's `startTime` and `endTime` that fall on the occurrence's date. */
export function listOccurrenceTimes({ activity, isFirstDay, isLastDay }: Occurrence): string[] {
  const times = [isFirstDay ? activity.startTime : null, isLastDay ? activity.endTime : null];
  return times.filter((time) => time !== null);
}

/**
 * Returns the position on the day's timeline, or null for "Anytime". A continued activity is
 * positioned at its `endTime` on its last day, and otherwise at the start of the day.
 */
export function getSortTime(occurrence: Occurrence): string | null {
  return listOccurrenceTimes(occurrence)[0] ?? (occurrence.isFirstDay ? null : START_OF_DAY);
}

export function sortOccurrences(occurrences: readonly Occurrence[]): Occurrence[] {
  // sortBy orders null last and false before true.
  return sortBy(occurrences, [
    getSortTime,
    ({ isFirstDay }) => isFirstDay,
    ({ activity }) => activity.title,
    ({ activity }) => activity.id,
  ]);
}

/** Returns the time that the occurrence occupies. Without an `endTime` its length is zero. */
function getInterval({ activity, isFirstDay, isLastDay }: Occurrence) {
  if (activity.category === 'stay' || activity.startTime === null) return null;
  const start = isFirstDay ? activity.startTime : START_OF_DAY;
  const end = isLastDay ? (activity.endTime ?? start) : END_OF_DAY;
  return { activityId: activity.id, start, end };
}

/** Returns the ids of the activities that overlap among the `occurrences` of one date. */
export function findOverlappingIds(occurrences: readonly Occurrence[]): Set<string> {
  const intervals = occurrences.map(getInterval).filter((interval) => interval !== null);
  const overlappingIntervals = intervals.filter((interval) =>
    intervals.some(
      (other) =>
        other !== interval &&
        (other.start === interval.start ||
          (other.start < interval.end && interval.start < other.end)),
    ),
  );
  return new Set(overlappingIntervals.map(({ activityId }) => activityId));
}
