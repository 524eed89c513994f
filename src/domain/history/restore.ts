import { isDateInRange } from '../dates';
import type { Trip } from '../schemas/documents';
import type { TripData } from '../tripData';
import { hasEqualContent, type HistoryEntry } from './entries';

/** A trip's dates and currency can have changed since the revision was written. */
function isValidInTrip({ collection, revision }: HistoryEntry, trip: Trip): boolean {
  switch (collection) {
    case 'days':
      return isDateInRange(revision.id, trip);
    case 'activities':
      // The itinerary also lists activities that are outside the trip's dates.
      return true;
    default:
      return revision.currency === trip.currency;
  }
}

/** True for a version that differs from the current one, and for the deletion that is in effect. */
export function canRestoreEntry(
  entry: HistoryEntry,
  { trip, access }: Pick<TripData, 'trip' | 'access'>,
): boolean {
  if (access !== 'active' || !isValidInTrip(entry, trip)) return false;
  const { revision, current } = entry;
  return revision.deleted ? revision === current : !hasEqualContent(revision, current);
}
