import type { TFunction } from 'i18next';

import {
  getDayOffset,
  getLocalDate,
  getLocalTime,
  parseLocalDate,
  type DateRange,
} from '@/domain/dates';

export type DateFormatter = ReturnType<typeof createDateFormatter>;

/** Formats dates from the translation files: date-fns has no Punjabi, and Intl varies by phone. */
export function createDateFormatter(t: TFunction, today: string) {
  const currentYear = parseLocalDate(today).getFullYear();

  function getParts(date: string) {
    const value = parseLocalDate(date);
    const getName = (
      list: 'months' | 'shortMonths' | 'weekdays' | 'shortWeekdays',
      index: number,
    ) => t(`dates.${list}`).split(',')[index] ?? '';
    return {
      day: value.getDate(),
      year: value.getFullYear(),
      month: getName('months', value.getMonth()),
      shortMonth: getName('shortMonths', value.getMonth()),
      weekday: getName('weekdays', value.getDay()),
      shortWeekday: getName('shortWeekdays', value.getDay()),
    };
  }

  /** Appends the year unless it is the current one. */
  function appendYear(text: string, year: number) {
    return year === currentYear ? text : t('dates.withYear', { date: text, year });
  }

  function formatPattern(pattern: 'short' | 'medium' | 'long', date: string) {
    const parts = getParts(date);
    return appendYear(t(`dates.${pattern}`, parts), parts.year);
  }

  function formatRelativeDate(date: string): string {
    switch (getDayOffset(today, date)) {
      case -1:
        return t('dates.yesterday');
      case 0:
        return t('dates.today');
      case 1:
        return t('dates.tomorrow');
      default:
        return formatPattern('medium', date);
    }
  }

  function formatDateRange({ startDate, endDate }: DateRange): string {
    const start = getParts(startDate);
    const end = getParts(endDate);
    const endText = formatPattern('short', endDate);
    if (startDate === endDate) return endText;
    return start.month === end.month
      ? `${start.day}–${endText}`
      : `${t('dates.short', start)} – ${endText}`;
  }

  return {
    /** `14 Mar` */
    formatShortDate: (date: string) => formatPattern('short', date),
    /** `Sun 14 Mar` */
    formatMediumDate: (date: string) => formatPattern('medium', date),
    /** `Sunday 14 March` */
    formatLongDate: (date: string) => formatPattern('long', date),
    /** `Today`, `Yesterday`, `Tomorrow` or `Sun 14 Mar` */
    formatRelativeDate,
    /** `12–18 Mar` */
    formatDateRange,
    /** `March 2027` */
    formatMonth: (date: string) => t('dates.month', getParts(date)),
    /** `Sun` */
    formatWeekday: (date: string) => getParts(date).shortWeekday,
    /** `Today, 09:42` */
    formatInstant: (instant: number) =>
      t('dates.withTime', {
        date: formatRelativeDate(getLocalDate(instant)),
        time: getLocalTime(instant),
      }),
  };
}
