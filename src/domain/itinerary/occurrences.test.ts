import { buildActivity } from '@test/factories/records';

import type { Activity } from '../schemas/records';
import { findOverlappingIds, listOccurrences, sortOccurrences } from './occurrences';

const DATE = '2027-03-14';
const OVERNIGHT = { dayId: '2027-03-13', startTime: '20:30', endDayOffset: 1 };

function listDayOccurrences(activities: Partial<Activity>[]) {
  return activities
    .flatMap((overrides) => listOccurrences(buildActivity(overrides)))
    .filter(({ date }) => date === DATE);
}

describe('sortOccurrences', () => {
  it.each<[string, Partial<Activity>, Partial<Activity>]>([
    ['an earlier startTime', { startTime: '09:00' }, { startTime: '14:00' }],
    ['a timed activity', { startTime: '23:59' }, { startTime: null }],
    ['an activity that spans the day', { ...OVERNIGHT, endDayOffset: 2 }, { startTime: '00:00' }],
    ['an earlier arrival', { ...OVERNIGHT, endTime: '08:00' }, { startTime: '09:00' }],
    ['an activity before a check-out', { startTime: '09:00' }, { ...OVERNIGHT, endTime: '11:00' }],
  ])('orders %s first', (_name, first, second) => {
    const occurrences = listDayOccurrences([
      { ...second, title: 'A' },
      { ...first, title: 'B' },
    ]);

    expect(sortOccurrences(occurrences).map(({ activity }) => activity.title)).toEqual(['B', 'A']);
  });
});

describe('findOverlappingIds beside an activity from 10:00 to 12:00', () => {
  function findOverlapWith(overrides: Partial<Activity>) {
    return findOverlappingIds(
      listDayOccurrences([
        { id: 'first', startTime: '10:00', endTime: '12:00' },
        { id: 'second', ...overrides },
      ]),
    );
  }

  it.each<[string, Partial<Activity>]>([
    ['a partial overlap', { startTime: '11:00', endTime: '13:00' }],
    ['a contained activity', { startTime: '10:30', endTime: '11:00' }],
    ['a startTime inside it', { startTime: '11:00' }],
    ['the same startTime', { startTime: '10:00' }],
    ['a train that arrives during it', { ...OVERNIGHT, endTime: '10:30' }],
    ['a train that has departed', { startTime: '09:00', endTime: '08:00', endDayOffset: 1 }],
  ])('returns both ids for %s', (_name, overrides) => {
    expect(findOverlapWith(overrides)).toEqual(new Set(['first', 'second']));
  });

  it.each<[string, Partial<Activity>]>([
    ['an activity that touches its end', { startTime: '12:00', endTime: '13:00' }],
    ['an activity that touches its start', { startTime: '09:00', endTime: '10:00' }],
    ['an earlier activity without an endTime', { startTime: '09:00' }],
    ['a train that arrives before it', { ...OVERNIGHT, endTime: '08:00' }],
    ['an untimed activity', {}],
    ['a stay', { ...OVERNIGHT, category: 'stay', endTime: '11:00' }],
  ])('returns no id for %s', (_name, overrides) => {
    expect(findOverlapWith(overrides)).toEqual(new Set());
  });
});
