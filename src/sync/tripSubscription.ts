import type { Observer } from '@/api/backend';
import type { Unsubscribe } from '@/device/types';
import type { Guest, Member } from '@/domain/schemas/documents';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/schemas/revisions';

import { CursorTracker, type RevisionDelivery } from './cursor';
import { mergeDocuments } from './documentMerge';
import { repairOwnMember } from './memberProfile';
import { startRetryingListener, type RetryingListener } from './retryingListener';
import type { SyncContext } from './syncContext';
import type { TripReplica } from './tripReplica';

/** The listeners on one trip's members, guests and revision collections. */
export class TripSubscription {
  readonly cursorEpoch: number;
  /** Resolves once every listener has stored a snapshot, one has failed, or `stop` is called. */
  readonly initialSync: Promise<void>;

  private readonly listeners: RetryingListener[] = [];
  private finishInitialSync: (() => void) | undefined;

  constructor(
    private readonly context: SyncContext,
    readonly trip: TripReplica,
  ) {
    this.cursorEpoch = trip.cursorEpoch;
    this.initialSync = new Promise((resolve) => {
      this.finishInitialSync = resolve;
    });
    const rosterSync = Promise.all([this.listenToMembers(), this.listenToGuests()]);
    const revisionSyncs = COLLECTION_NAMES.map((name) => this.listenToRevisions(name, rosterSync));
    void Promise.all(revisionSyncs).then(() => this.finishInitialSync?.());
  }

  retryNow(): void {
    for (const listener of this.listeners) listener.retryNow();
  }

  stop(): void {
    for (const listener of this.listeners) listener.stop();
    this.finishInitialSync?.();
  }

  private listenToMembers(): Promise<void> {
    const { context, trip } = this;
    return this.startListener<Member[]>(
      (observer) => context.backend.listenToMembers(trip.tripId, observer),
      async (members) => {
        await trip.updateDocuments((documents) => ({
          ...documents,
          members: mergeDocuments(documents.members, members, 'userId'),
        }));
        await repairOwnMember(context, trip);
      },
    );
  }

  private listenToGuests(): Promise<void> {
    const { context, trip } = this;
    return this.startListener<Guest[]>(
      (observer) => context.backend.listenToGuests(trip.tripId, observer),
      (guests) =>
        trip.updateDocuments((documents) => ({
          ...documents,
          guests: mergeDocuments(documents.guests, guests, 'id'),
        })),
    );
  }

  /** Revisions wait for `rosterSync`, so that a downloaded trip always has its participants. */
  private listenToRevisions(collection: CollectionName, rosterSync: Promise<unknown>) {
    const { context, trip } = this;
    return this.startListener<RevisionDelivery>(
      ({ onNext, onError }) => {
        const tracker = new CursorTracker(trip.getCursor(collection));
        return context.backend.listenToRevisions(
          { tripId: trip.tripId, collection, minSyncedAt: tracker.minSyncedAt },
          { onNext: (documents) => onNext(tracker.trackDocuments(documents)), onError },
        );
      },
      async (delivery) => {
        await rosterSync;
        await trip.storeDelivery(collection, delivery, this.cursorEpoch);
      },
    );
  }

  /** Resolves once the listener has stored its first snapshot. */
  private startListener<T>(
    subscribe: (observer: Observer<T>) => Unsubscribe,
    storeSnapshot: (snapshot: T) => Promise<void>,
  ): Promise<void> {
    return new Promise((resolve) => {
      const listener = startRetryingListener({
        subscribe,
        storeSnapshot: (snapshot) => storeSnapshot(snapshot).then(resolve),
        onFailure: () => {
          this.finishInitialSync?.();
          this.context.session.verifyInBackground();
        },
      });
      this.listeners.push(listener);
    });
  }
}
