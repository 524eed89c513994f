import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';

import type { Unsubscribe } from '@/device/types';
import { ActionError } from '@/domain/actionError';
import type { Profile, Trip } from '@/domain/schemas/documents';
import type { JsonStorage } from '@/storage/jsonStorage';
import { ACCOUNT_KEY } from '@/storage/storageKeys';

import { applyUpdate, mergeDocument } from './documentMerge';
import { ignoreActionError } from './failures';
import { reuseIfEqual } from './identity';
import { Outbox } from './outbox';
import { isPendingOp, isTripDeletion, type OutboxChange, type OutboxOp } from './outboxOp';
import { StoredTrip } from './storedTrip';
import { NEW_TRIP_PROGRESS, UNDOWNLOADED_PROGRESS } from './syncProgress';
import { applyTrip, buildNewTripDocuments, isCreatedOnServer } from './tripDocuments';
import { TripReplica } from './tripReplica';

export interface StoredAccount {
  /** As confirmed by the server. */
  profile: Profile;
  isTripListDownloaded: boolean;
}

function applyProfileOp(profile: Profile, op: OutboxOp): Profile {
  return op.entity === 'profile' ? applyUpdate(profile, op.payload) : profile;
}

/** This phone's copy of one user's profile, trips and outbox. It never uses the network. */
export class AccountReplica {
  readonly userId: string;
  readonly outbox: Outbox;
  /** The confirmed profile with the pending ops applied. */
  profile: Profile;

  private readonly tripsById = new Map<string, TripReplica>();
  /** A snapshot in flight must not restore a removed trip at or below this version. */
  private readonly removedVersionsByTripId = new Map<string, number>();
  private readonly listeners = new Set<() => void>();
  private readonly mutex = new Mutex();

  private constructor(
    private readonly storage: JsonStorage,
    private stored: StoredAccount,
    private readonly getNow: () => number,
  ) {
    this.userId = stored.profile.id;
    this.profile = stored.profile;
    this.outbox = new Outbox({ storage, getNow, onChange: () => this.applyOutbox() });
  }

  static async load(storage: JsonStorage, stored: StoredAccount, getNow: () => number) {
    const replica = new AccountReplica(storage, stored, getNow);
    const [storedTrips] = await Promise.all([
      StoredTrip.loadAll(storage),
      replica.outbox.loadOps(),
    ]);
    for (const storedTrip of storedTrips) {
      const ops = replica.outbox.getTripOps(storedTrip.tripId);
      const wasCreationInterrupted = !isCreatedOnServer(storedTrip.documents) && ops.length === 0;
      if (wasCreationInterrupted) await storedTrip.removeKeys().catch(ignoreActionError);
      else replica.addTrip(storedTrip);
    }
    return replica;
  }

  get isTripListDownloaded(): boolean {
    return this.stored.isTripListDownloaded;
  }

  get trips(): TripReplica[] {
    return [...this.tripsById.values()];
  }

  findTrip(tripId: string): TripReplica | undefined {
    return this.tripsById.get(tripId);
  }

  /** Throws `notMember` if the trip is not on this phone. */
  getTrip(tripId: string): TripReplica {
    const trip = this.findTrip(tripId);
    if (!trip) throw new ActionError({ reason: 'notMember' });
    return trip;
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  storeProfile(received: Profile): Promise<void> {
    return this.updateAccount(({ profile }) => ({ profile: mergeDocument(profile, received) }));
  }

  markTripListDownloaded(): Promise<void> {
    return this.updateAccount(() => ({ isTripListDownloaded: true }));
  }

  /** Stores the trip before its op, so that the op is the write that commits the creation. */
  createTrip(change: Extract<OutboxChange, { entity: 'newTrip' }>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.tripsById.has(change.tripId)) return;
      const documents = buildNewTripDocuments(change.tripId, change.payload, this.profile);
      const storedTrip = await StoredTrip.create(this.storage, documents, NEW_TRIP_PROGRESS);
      await this.outbox.addChanges([change]);
      this.addTrip(storedTrip);
    });
  }

  /** Stores a trip received from the server. A deleted trip is updated but never added. */
  storeTrip(trip: Trip): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const replica = this.findTrip(trip.id);
      if (replica) return replica.updateDocuments((documents) => applyTrip(documents, trip));

      const isDeleted = trip.status === 'deleted' || this.hasPendingDeletion(trip.id);
      if (isDeleted || trip.version <= (this.removedVersionsByTripId.get(trip.id) ?? -1)) return;
      const documents = { trip, membership: 'active' as const, members: [], guests: [] };
      this.addTrip(await StoredTrip.create(this.storage, documents, UNDOWNLOADED_PROGRESS));
    });
  }

  /** Stores acknowledged ops of one trip, or of the profile, and then removes them. */
  async confirmOps(tripId: string | null, ops: readonly OutboxOp[]): Promise<void> {
    if (tripId === null) {
      await this.updateAccount(({ profile }) => ({ profile: ops.reduce(applyProfileOp, profile) }));
    } else {
      if (ops.some(isTripDeletion)) this.removedVersionsByTripId.set(tripId, Infinity);
      await this.findTrip(tripId)?.confirmOps(ops);
    }
    await this.outbox.removeOps(ops);
  }

  /** Removes a trip and its ops. Pending ops stay if the server has yet to receive its deletion. */
  removeTrip(tripId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const ops = this.outbox.getTripOps(tripId);
      const failedOps = ops.filter((op) => !isPendingOp(op));
      const isDeletionDeliverable =
        this.hasPendingDeletion(tripId) && !failedOps.some((op) => op.entity === 'newTrip');
      await this.outbox.removeOps(isDeletionDeliverable ? failedOps : ops);

      const replica = this.findTrip(tripId);
      if (!replica) return;
      await replica.removeFromStorage();
      const removedVersion = this.removedVersionsByTripId.get(tripId) ?? 0;
      const { version } = replica.confirmedDocuments.trip;
      this.removedVersionsByTripId.set(tripId, Math.max(removedVersion, version));
      this.tripsById.delete(tripId);
      this.notifyListeners();
    });
  }

  private hasPendingDeletion(tripId: string): boolean {
    return this.outbox.getTripOps(tripId).filter(isPendingOp).some(isTripDeletion);
  }

  private addTrip(storedTrip: StoredTrip): void {
    const { userId, storage, outbox, getNow } = this;
    const context = { userId, storage, outbox, getNow, onChange: () => this.notifyListeners() };
    this.tripsById.set(storedTrip.tripId, new TripReplica(context, storedTrip));
    this.notifyListeners();
  }

  private updateAccount(getChanges: (stored: StoredAccount) => Partial<StoredAccount>) {
    return this.mutex.runExclusive(async () => {
      const stored = { ...this.stored, ...getChanges(this.stored) };
      if (isEqual(stored, this.stored)) return;
      await this.storage.writeValue(ACCOUNT_KEY, stored);
      this.stored = stored;
      this.applyOutbox();
    });
  }

  private applyOutbox(): void {
    const profile = this.outbox.ops.filter(isPendingOp).reduce(applyProfileOp, this.stored.profile);
    this.profile = reuseIfEqual(this.profile, profile);
    for (const trip of this.tripsById.values()) trip.refreshPendingOps();
    this.notifyListeners();
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
