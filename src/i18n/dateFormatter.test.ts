import type { Locale } from '@/domain/schemas/fields';

import { createI18n } from './createI18n';
import { createDateFormatter } from './dateFormatter';

function createFormatter(locale: Locale) {
  return createDateFormatter(createI18n(locale).t, '2027-03-14');
}

describe('createDateFormatter', () => {
  it.each([
    ['2027-03-12', '2027-03-12', '12 Mar'],
    ['2027-03-12', '2027-03-18', '12–18 Mar'],
    ['2027-03-30', '2027-04-02', '30 Mar – 2 Apr'],
    ['2026-12-24', '2026-12-27', '24–27 Dec 2026'],
  ])('formats %s to %s as %s', (startDate, endDate, expected) => {
    expect(createFormatter('en').formatDateRange({ startDate, endDate })).toBe(expected);
  });

  it.each([
    ['2027-03-13', 'Yesterday'],
    ['2027-03-14', 'Today'],
    ['2027-03-16', 'Tue 16 Mar'],
  ])('formats %s relative to today as %s', (date, expected) => {
    expect(createFormatter('en').formatRelativeDate(date)).toBe(expected);
  });

  it.each([
    ['hi', 'रविवार, 14 मार्च'],
    ['bn', 'রবিবার, 14 মার্চ'],
    ['pa', 'ਐਤਵਾਰ, 14 ਮਾਰਚ'],
  ] as const)('uses the %s weekday and month names', (locale, expected) => {
    expect(createFormatter(locale).formatLongDate('2027-03-14')).toBe(expected);
  });
});
