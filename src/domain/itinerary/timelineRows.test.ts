import { buildActivity } from '@test/factories/records';

import { buildItineraryDays } from './itineraryDays';
import { buildTimelineRows } from './timelineRows';

const DATE = '2027-03-14';

function buildRows(startTimes: (string | null)[], today = DATE) {
  const activities = startTimes.map((startTime) => buildActivity({ startTime }));
  const days = buildItineraryDays({ startDate: DATE, endDate: DATE }, { days: [], activities });
  return buildTimelineRows(days, today, '12:10');
}

describe('buildTimelineRows at 12:10', () => {
  it.each([
    [[], ['emptyDay']],
    [[null], ['anytimeLabel', 'activity']],
    [['12:10'], ['currentTime', 'activity']],
    [
      ['09:00', '14:00'],
      ['activity', 'currentTime', 'activity'],
    ],
    [
      [null, '09:00'],
      ['activity', 'currentTime', 'anytimeLabel', 'activity'],
    ],
  ])('maps the start times %j to %j', (startTimes, expectedTypes) => {
    expect(buildRows(startTimes).map(({ type }) => type)).toEqual([
      'dayHeader',
      ...expectedTypes,
      'planFooter',
    ]);
  });

  it('omits the marker on another day', () => {
    expect(buildRows(['09:00'], '2027-03-15').map(({ type }) => type)).not.toContain('currentTime');
  });

  it('connects only consecutive timed rows', () => {
    const rows = buildRows(['09:00', '14:00', null]);

    expect(rows.filter((row) => row.hasLineBelow).map(({ type }) => type)).toEqual([
      'activity',
      'currentTime',
    ]);
  });
});
