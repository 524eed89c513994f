import { buildActivity } from '@test/factories/records';

import { findNextActivity } from './nextActivity';

const ACTIVITIES = [
  buildActivity({ title: 'Taxi', startTime: '08:00' }),
  buildActivity({ title: 'Lunch', startTime: '13:00' }),
  buildActivity({ title: 'Postcards' }),
  buildActivity({ title: 'Train', dayId: '2027-03-16', startTime: '06:00' }),
];

describe('findNextActivity', () => {
  it.each([
    ['2027-03-14', '08:00', 'Taxi'],
    ['2027-03-14', '08:01', 'Lunch'],
    ['2027-03-14', '13:01', 'Postcards'],
    ['2027-03-15', '23:00', 'Train'],
    ['2027-03-16', '06:01', undefined],
  ])('on %s at %s returns %s', (today, currentTime, expectedTitle) => {
    expect(findNextActivity(ACTIVITIES, today, currentTime)?.title).toBe(expectedTitle);
  });
});
