import { buildTrip } from '@test/factories/documents';

import type { TripSummary } from './tripData';
import { isTripUnsettled } from './unsettledTrips';

const SETTLED_SUMMARY: TripSummary = {
  trip: buildTrip(),
  access: 'active',
  participantCount: 3,
  expenseCount: 1,
  netMinor: 0,
  hasDelegate: false,
  upcomingActivities: [],
};

it.each<[boolean, Partial<TripSummary>]>([
  [false, {}],
  [true, { netMinor: -1 }],
  [true, { netMinor: 1 }],
  [true, { netMinor: null }],
  [true, { hasDelegate: true }],
  [false, { hasDelegate: true, expenseCount: 0 }],
  [false, { netMinor: 1, access: 'deleted' }],
])('isTripUnsettled returns %s for %j', (expected, overrides) => {
  expect(isTripUnsettled({ ...SETTLED_SUMMARY, ...overrides })).toBe(expected);
});
