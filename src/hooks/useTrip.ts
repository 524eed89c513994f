import type { TripData } from '@/domain/tripData';

import { useAccountState } from './useAccount';

/** Returns a loaded trip. The navigator loads it before it renders a screen with a `tripId`. */
export function useTrip(tripId: string): TripData {
  const tripData = useAccountState((state) => state.trips[tripId]);
  if (!tripData) throw new Error(`tripId ${tripId} is not loaded; render the caller in TripLoader`);
  return tripData;
}
