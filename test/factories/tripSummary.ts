import type { TripSummary } from '@/domain/tripData';

import { buildTrip } from './documents';

/** An active trip with one expense, in which the user's net is 0. */
export function buildTripSummary(overrides: Partial<TripSummary> = {}): TripSummary {
  return {
    trip: buildTrip(),
    access: 'active',
    participantCount: 3,
    expenseCount: 1,
    netMinor: 0,
    hasDelegate: false,
    upcomingActivities: [],
    ...overrides,
  };
}
