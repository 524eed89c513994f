import partition from 'lodash/partition';

import type { ItineraryDay } from './itineraryDays';
import { getSortTime, type Occurrence } from './occurrences';

/** Whether the timeline's vertical line joins a row to its neighbours. */
export interface Connectors {
  hasLineAbove: boolean;
  hasLineBelow: boolean;
}

type RowContent =
  | { type: 'dayHeader' | 'emptyDay' | 'anytimeLabel' | 'planFooter' }
  | { type: 'currentTime'; time: string }
  | { type: 'activity'; occurrence: Occurrence };

export type TimelineRow = RowContent & Connectors & { key: string; day: ItineraryDay };

function buildRow(day: ItineraryDay, content: RowContent): TimelineRow {
  const id = content.type === 'activity' ? content.occurrence.activity.id : content.type;
  return { ...content, key: `${day.date}/${id}`, day, hasLineAbove: false, hasLineBelow: false };
}

function connectRows(rows: readonly TimelineRow[]): TimelineRow[] {
  return rows.map((row, index) => ({
    ...row,
    hasLineAbove: index > 0,
    hasLineBelow: index < rows.length - 1,
  }));
}

function isBefore(occurrence: Occurrence, time: string): boolean {
  const sortTime = getSortTime(occurrence);
  return sortTime !== null && sortTime < time;
}

function buildDayRows(day: ItineraryDay, currentTime: string | null): TimelineRow[] {
  const headerRow = buildRow(day, { type: 'dayHeader' });
  if (day.occurrences.length === 0) return [headerRow, buildRow(day, { type: 'emptyDay' })];

  const buildActivityRow = (occurrence: Occurrence) =>
    buildRow(day, { type: 'activity', occurrence });
  const [timed, untimed] = partition(
    day.occurrences,
    (occurrence) => getSortTime(occurrence) !== null,
  );
  const timedRows = timed.map(buildActivityRow);
  if (currentTime !== null && timed.length > 0) {
    const markerIndex = timed.filter((occurrence) => isBefore(occurrence, currentTime)).length;
    timedRows.splice(markerIndex, 0, buildRow(day, { type: 'currentTime', time: currentTime }));
  }
  const labelRows = untimed.length > 0 ? [buildRow(day, { type: 'anytimeLabel' })] : [];
  return [headerRow, ...connectRows(timedRows), ...labelRows, ...untimed.map(buildActivityRow)];
}

/** Flattens `days` into list rows, with a marker at `currentTime` on the timeline of `today`. */
export function buildTimelineRows(
  days: readonly ItineraryDay[],
  today: string,
  currentTime: string,
): TimelineRow[] {
  return [
    ...days.flatMap((day) => buildDayRows(day, day.date === today ? currentTime : null)),
    ...days.slice(-1).map((lastDay) => buildRow(lastDay, { type: 'planFooter' })),
  ];
}
