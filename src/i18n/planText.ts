import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import { getEndDate } from '@/domain/itinerary/activityTimes';
import type { ItineraryDay } from '@/domain/itinerary/itineraryDays';
import { getSortTime, listOccurrenceTimes, type Occurrence } from '@/domain/itinerary/occurrences';
import type { TripDetails } from '@/domain/schemas/documents';
import type { DateFormatter } from '@/i18n/dateFormatter';

/** Returns `Day 3 · Kaza to Kibber`. */
export function formatDayHeading(t: TFunction, { dayNumber, title }: ItineraryDay): string {
  if (dayNumber === null) return t('itinerary.day.outside');
  return title === null
    ? t('itinerary.day.numbered', { dayNumber })
    : t('itinerary.day.titled', { dayNumber, title });
}

/** Describes the other days of a multi-day activity. Returns null for a single-day activity. */
export function formatContinuation(
  t: TFunction,
  { formatShortDate }: DateFormatter,
  { activity, isFirstDay, isLastDay }: Occurrence,
): string | null {
  if (isFirstDay && isLastDay) return null;
  if (isLastDay) return t('itinerary.activity.ends', { date: formatShortDate(activity.dayId) });
  const date = formatShortDate(getEndDate(activity));
  const end =
    activity.endTime === null ? date : t('dates.withTime', { date, time: activity.endTime });
  return t('itinerary.activity.until', { end });
}

function formatOccurrence(t: TFunction, dateFormatter: DateFormatter, occurrence: Occurrence) {
  const { title, place, notes } = occurrence.activity;
  const timeText =
    getSortTime(occurrence) === null
      ? t('itinerary.anytime')
      : listOccurrenceTimes(occurrence).join('–');
  const lines = [
    `• ${compact([timeText, title]).join(' · ')}`,
    formatContinuation(t, dateFormatter, occurrence),
    place,
    ...(notes?.split('\n') ?? []),
  ];
  return compact(lines).join('\n  ');
}

function formatDay(t: TFunction, dateFormatter: DateFormatter, day: ItineraryDay) {
  const items = day.occurrences.map((occurrence) => formatOccurrence(t, dateFormatter, occurrence));
  const body = items.length > 0 ? items.join('\n') : t('itinerary.day.emptyTitle');
  return [formatDayHeading(t, day), dateFormatter.formatLongDate(day.date), body].join('\n');
}

/** Formats `days` as plain text for a chat message. */
export function formatPlanText(
  t: TFunction,
  dateFormatter: DateFormatter,
  trip: TripDetails,
  days: readonly ItineraryDay[],
): string {
  const heading = `${trip.name} · ${dateFormatter.formatDateRange(trip)}`;
  return [heading, ...days.map((day) => formatDay(t, dateFormatter, day))].join('\n\n');
}
