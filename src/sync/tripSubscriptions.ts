import { Semaphore } from 'async-mutex';

import type { Unsubscribe } from '@/device/types';

import { ignoreActionError } from './failures';
import type { SyncContext } from './syncContext';
import type { TripReplica } from './tripReplica';
import { TripSubscription } from './tripSubscription';

/** Bounds the open listeners and the trips in memory during a catch-up. */
const MAX_CONCURRENT_CATCH_UP_COUNT = 4;

/** Keeps one subscription for each trip that is open or catching up. */
export class TripSubscriptions {
  private readonly references = new Set<{ tripId: string }>();
  private readonly subscriptionsByTripId = new Map<string, TripSubscription>();
  private readonly catchUpsByTripId = new Map<string, Promise<void>>();
  private readonly catchUpSemaphore = new Semaphore(MAX_CONCURRENT_CATCH_UP_COUNT);

  constructor(private readonly context: SyncContext) {}

  /** Listens to the trip, whenever the server allows it, until the result is called. */
  retainTrip(tripId: string): Unsubscribe {
    const reference = { tripId };
    this.references.add(reference);
    this.reconcileSubscriptions();
    return () => {
      this.references.delete(reference);
      this.reconcileSubscriptions();
    };
  }

  /** Listens to the trip until it is current with the server. */
  catchUpTrip(trip: TripReplica): Promise<void> {
    const catchUp =
      this.catchUpsByTripId.get(trip.tripId) ??
      this.catchUpSemaphore.runExclusive(() => this.runCatchUp(trip));
    this.catchUpsByTripId.set(trip.tripId, catchUp);
    return catchUp;
  }

  retryNow(): void {
    for (const subscription of this.subscriptionsByTripId.values()) subscription.retryNow();
  }

  /** Starts and stops subscriptions to match the references, the session and each trip's state. */
  reconcileSubscriptions(): void {
    const { account, session } = this.context;
    const trips = [...this.references]
      .flatMap(({ tripId }) => account.findTrip(tripId) ?? [])
      .filter((trip) => session.isActive && trip.isReadableOnServer);

    for (const [tripId, subscription] of this.subscriptionsByTripId) {
      const { trip, cursorEpoch } = subscription;
      if (trips.includes(trip) && cursorEpoch === trip.cursorEpoch) continue;
      subscription.stop();
      this.subscriptionsByTripId.delete(tripId);
    }
    for (const trip of trips) {
      if (this.subscriptionsByTripId.has(trip.tripId)) continue;
      this.subscriptionsByTripId.set(trip.tripId, new TripSubscription(this.context, trip));
    }
  }

  private async runCatchUp(trip: TripReplica): Promise<void> {
    const releaseTrip = this.retainTrip(trip.tripId);
    await this.waitForInitialSync(trip.tripId);
    this.catchUpsByTripId.delete(trip.tripId);
    releaseTrip();
    await trip.unloadLedger().catch(ignoreActionError);
  }

  private async waitForInitialSync(tripId: string): Promise<void> {
    const subscription = this.subscriptionsByTripId.get(tripId);
    await subscription?.initialSync;
    const wasReplaced = this.subscriptionsByTripId.get(tripId) !== subscription;
    if (wasReplaced) await this.waitForInitialSync(tripId);
  }
}
