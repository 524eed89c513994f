import { buildActivity } from '@test/factories/records';

import { moveIntoRange, reschedulePlan, suggestShiftOffset } from './reschedule';

const TRIP_RANGE = { startDate: '2027-05-10', endDate: '2027-05-14' };
const TRAIN = buildActivity({ title: 'Train', dayId: '2027-05-12' });
const PLAN = { days: [], activities: [TRAIN] };

function buildDateChange(startDate: string, endDate: string) {
  return { previousRange: TRIP_RANGE, nextRange: { startDate, endDate } };
}

const POSTPONEMENT = buildDateChange('2027-05-17', '2027-05-21');

describe('suggestShiftOffset for a trip of 10–14 May', () => {
  it.each([
    ['2027-05-10', '2027-05-14', 0],
    ['2027-05-09', '2027-05-14', 0],
    ['2027-05-10', '2027-05-11', 0],
    ['2027-05-11', '2027-05-13', 0],
    ['2027-05-09', '2027-05-15', 0],
    ['2027-05-17', '2027-05-21', 7],
    ['2027-05-17', '2027-05-18', 7],
    ['2027-05-09', '2027-05-13', -1],
  ])('for startDate %s and endDate %s returns %i', (startDate, endDate, expectedOffset) => {
    expect(suggestShiftOffset(PLAN, buildDateChange(startDate, endDate))).toBe(expectedOffset);
  });

  it('returns 0 for an empty plan', () => {
    expect(suggestShiftOffset({ days: [], activities: [] }, POSTPONEMENT)).toBe(0);
  });
});

describe('reschedulePlan', () => {
  it('keeps the train on the 12th when the trip starts a day earlier', () => {
    const plan = reschedulePlan(PLAN, buildDateChange('2027-05-09', '2027-05-14'), 0);

    expect(plan).toEqual({ changedDays: [], shiftedActivities: [], excludedActivities: [] });
  });

  it('shifts the train with a trip that is postponed by a week', () => {
    expect(reschedulePlan(PLAN, POSTPONEMENT, 7)).toMatchObject({
      shiftedActivities: [{ ...TRAIN, dayId: '2027-05-19' }],
      excludedActivities: [],
    });
  });

  it('excludes an activity that is outside the new dates after the shift', () => {
    const plan = reschedulePlan(PLAN, buildDateChange('2027-05-17', '2027-05-18'), 7);

    expect(plan.excludedActivities).toEqual([{ ...TRAIN, dayId: '2027-05-19' }]);
  });

  it('skips an activity that was already outside the trip', () => {
    const activities = [buildActivity({ dayId: '2027-05-18' })];

    expect(reschedulePlan({ days: [], activities }, POSTPONEMENT, 7)).toMatchObject({
      shiftedActivities: [],
      excludedActivities: [],
    });
  });

  it('shifts day titles onto dates that had a title', () => {
    const days = [
      { id: '2027-05-10', title: 'Delhi' },
      { id: '2027-05-11', title: 'Agra' },
    ];

    const plan = reschedulePlan(
      { days, activities: [] },
      buildDateChange('2027-05-11', '2027-05-15'),
      1,
    );

    expect(plan.changedDays).toEqual([
      { id: '2027-05-10', title: null },
      { id: '2027-05-11', title: 'Delhi' },
      { id: '2027-05-12', title: 'Agra' },
    ]);
  });
});

describe('moveIntoRange for a trip of 10–14 May', () => {
  it.each([
    ['2027-05-16', 0, '2027-05-14', 0],
    ['2027-05-16', 1, '2027-05-14', 1],
    ['2027-05-09', 1, '2027-05-10', 1],
    ['2027-05-08', 5, '2027-05-10', 3],
  ])(
    'moves %s with endDayOffset %i to %s with %i',
    (dayId, endDayOffset, expectedDayId, expectedOffset) => {
      expect(moveIntoRange(buildActivity({ dayId, endDayOffset }), TRIP_RANGE)).toMatchObject({
        dayId: expectedDayId,
        endDayOffset: expectedOffset,
      });
    },
  );
});
