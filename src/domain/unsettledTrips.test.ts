import { buildTripSummary } from '@test/factories/tripSummary';

import type { TripSummary } from './tripData';
import { isTripUnsettled } from './unsettledTrips';

it.each<[boolean, Partial<TripSummary>]>([
  [false, {}],
  [true, { netMinor: -1 }],
  [true, { netMinor: 1 }],
  [true, { netMinor: null }],
  [true, { hasDelegate: true }],
  [false, { hasDelegate: true, expenseCount: 0 }],
  [false, { netMinor: 1, access: 'deleted' }],
])('isTripUnsettled returns %s for %j', (expected, overrides) => {
  expect(isTripUnsettled(buildTripSummary(overrides))).toBe(expected);
});
