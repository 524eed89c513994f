import type { TripData } from './tripData';

/** Stored amounts are in the trip's currency, and another member may be adding one offline. */
export function isCurrencyLocked({ trip, records }: TripData): boolean {
  return records.expenses.length > 0 || records.settlements.length > 0 || trip.memberIds.length > 1;
}
