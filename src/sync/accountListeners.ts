import type { Profile, Trip } from '@/domain/schemas/documents';

import { refreshMembership } from './membership';
import { startRetryingListener, type RetryingListener } from './retryingListener';
import type { SyncContext } from './syncContext';

async function storeTripList({ backend, account }: SyncContext, trips: Trip[]): Promise<void> {
  for (const trip of trips) await account.storeTrip(trip);
  await account.markTripListDownloaded();

  // A trip leaves the list when the user leaves or is removed, or the server purges it.
  const listedTripIds = new Set(trips.map((trip) => trip.id));
  const unlistedTrips = account.trips.filter(
    (trip) => trip.isReadableOnServer && !listedTripIds.has(trip.tripId),
  );
  for (const { tripId } of unlistedTrips) await refreshMembership(backend, account, tripId);
}

/** Listens to the user's profile and trip list. */
export function startAccountListeners(context: SyncContext): RetryingListener[] {
  const { backend, account, session } = context;
  const onFailure = () => session.verifyInBackground();
  return [
    startRetryingListener<Profile>({
      subscribe: (observer) => backend.listenToProfile(account.userId, observer),
      storeSnapshot: (profile) => account.storeProfile(profile),
      onFailure,
    }),
    startRetryingListener<Trip[]>({
      subscribe: (observer) => backend.listenToTrips(account.userId, observer),
      storeSnapshot: (trips) => storeTripList(context, trips),
      onFailure,
    }),
  ];
}
