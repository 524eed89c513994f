import groupBy from 'lodash/groupBy';
import union from 'lodash/union';

import { listDates, type DateRange } from '../dates';
import type { Activity, Day } from '../schemas/records';
import {
  findOverlappingIds,
  listOccurrences,
  sortOccurrences,
  type Occurrence,
} from './occurrences';

/** The records of a trip's itinerary. */
export interface Plan {
  days: readonly Day[];
  activities: readonly Activity[];
}

export interface ItineraryDay {
  date: string;
  /** Counts from 1. Null for a date outside the trip. */
  dayNumber: number | null;
  title: string | null;
  /** In timeline order. */
  occurrences: Occurrence[];
  overlappingIds: ReadonlySet<string>;
}

/** Lists every date of the trip, and each date outside it on which an activity starts. */
export function buildItineraryDays(
  tripRange: DateRange,
  { days, activities }: Plan,
): ItineraryDay[] {
  const tripDates = listDates(tripRange);
  const dates = union(
    tripDates,
    activities.map(({ dayId }) => dayId),
  ).sort();
  const occurrencesByDate = groupBy(activities.flatMap(listOccurrences), ({ date }) => date);

  return dates.map((date) => {
    const occurrences = sortOccurrences(occurrencesByDate[date] ?? []);
    return {
      date,
      dayNumber: tripDates.includes(date) ? tripDates.indexOf(date) + 1 : null,
      title: days.find(({ id }) => id === date)?.title ?? null,
      occurrences,
      overlappingIds: findOverlappingIds(occurrences),
    };
  });
}
