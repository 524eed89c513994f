import times from 'lodash/times';

import { buildActivity } from '@test/factories/records';

import { listUpcomingActivities } from './tripSummary';

const today = '2027-03-14';

it('orders upcoming activities by day, then start time, with untimed ones last', () => {
  const activities = [
    buildActivity({ title: 'Tomorrow', dayId: '2027-03-15', startTime: '06:00' }),
    buildActivity({ title: 'Untimed', dayId: today }),
    buildActivity({ title: 'Afternoon', dayId: today, startTime: '14:00' }),
    buildActivity({ title: 'Morning', dayId: today, startTime: '09:00' }),
  ];

  const titles = listUpcomingActivities(activities, today).map((activity) => activity.title);

  expect(titles).toEqual(['Morning', 'Afternoon', 'Untimed', 'Tomorrow']);
});

it('omits the activities of past days', () => {
  expect(listUpcomingActivities([buildActivity({ dayId: '2027-03-13' })], today)).toEqual([]);
});

it('keeps at most 12 activities', () => {
  const activities = times(13, () => buildActivity({ dayId: today }));

  expect(listUpcomingActivities(activities, today)).toHaveLength(12);
});
