import { buildActivity } from '@test/factories/records';

import type { Activity } from '../schemas/records';
import { buildItineraryDays } from './itineraryDays';

function buildDays(overrides: Partial<Activity>) {
  const tripRange = { startDate: '2027-03-01', endDate: '2027-03-03' };
  return buildItineraryDays(tripRange, { days: [], activities: [buildActivity(overrides)] });
}

describe('buildItineraryDays', () => {
  it.each([
    ['2027-03-02', [1, 2, 3]],
    ['2027-02-20', [null, 1, 2, 3]],
    ['2027-03-09', [1, 2, 3, null]],
  ])('numbers the days around an activity on %s as %j', (dayId, expectedNumbers) => {
    expect(buildDays({ dayId }).map(({ dayNumber }) => dayNumber)).toEqual(expectedNumbers);
  });

  it.each([
    ['2027-03-01', 1, [1, 1, 0]],
    ['2027-03-01', 2, [1, 1, 1]],
    ['2027-03-03', 1, [0, 0, 1]],
  ])(
    'repeats an activity on %s with endDayOffset %i as %j',
    (dayId, endDayOffset, expectedCounts) => {
      const days = buildDays({ dayId, endDayOffset });

      expect(days.map(({ occurrences }) => occurrences.length)).toEqual(expectedCounts);
    },
  );
});
