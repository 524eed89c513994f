import { checkActivityTimes, listEndDayOffsets } from './activityTimes';

describe('checkActivityTimes', () => {
  it.each([
    [null, null, 0, null],
    ['09:00', null, 0, null],
    ['09:00', '09:01', 0, null],
    ['20:30', '08:00', 1, null],
    ['09:00', '09:00', 0, 'endNotAfterStart'],
    ['20:30', '08:00', 0, 'endNotAfterStart'],
    [null, '08:00', 0, 'startRequired'],
    [null, '08:00', 1, 'startRequired'],
  ])(
    'for startTime %s, endTime %s and endDayOffset %i returns %s',
    (startTime, endTime, endDayOffset, expected) => {
      expect(checkActivityTimes({ startTime, endTime, endDayOffset })).toBe(expected);
    },
  );
});

describe('listEndDayOffsets', () => {
  it.each([
    ['3 days after the trip', '2027-03-18', 0, 3],
    ['the current value if that is later', '2027-03-18', 9, 9],
    ['the schema limit', '2027-01-18', 0, 60],
  ])('ends at %s', (_name, dayId, endDayOffset, expectedMaxOffset) => {
    expect(listEndDayOffsets({ dayId, endDayOffset }, '2027-03-18').at(-1)).toBe(expectedMaxOffset);
  });
});
