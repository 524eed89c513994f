/** Calendar dates are `YYYY-MM-DD` and times are `HH:mm`. Both sort as strings and have no zone. */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns the calendar date of `instant` in the phone's time zone. */
export function getLocalDate(instant: number | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the time of day of `instant` in the phone's time zone. */
export function getLocalTime(instant: number | Date): string {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the instant of `date` and `time` in the phone's time zone. */
export function parseLocalDate(date: string, time = '12:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function shiftDate(date: string, dayOffset: number): string {
  return getLocalDate(addDays(parseLocalDate(date), dayOffset));
}

/** Returns the number of days from `fromDate` to `toDate`, negative if `toDate` is earlier. */
export function getDayOffset(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseLocalDate(toDate), parseLocalDate(fromDate));
}

/** Counts both ends of the range. */
export function countDays({ startDate, endDate }: DateRange): number {
  return getDayOffset(startDate, endDate) + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => shiftDate(range.startDate, index));
}

export function isDateInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}
