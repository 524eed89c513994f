import { millisecondsInDay } from 'date-fns/constants';
import isEqual from 'lodash/isEqual';

import type { RevisionDocument, RevisionQuery, RevisionWrite, Update } from '@/api/backend';
import { ActionError } from '@/domain/actionError';
import type {
  Guest,
  GuestChanges,
  MemberChanges,
  ProfileChanges,
  Trip,
  TripChanges,
} from '@/domain/schemas/documents';

import { updateMember, updateTrip, type Database, type TripEntry } from './database';

const MAX_CLOCK_SKEW_MS = 365 * millisecondsInDay;

function assertAllowed(condition: unknown): asserts condition {
  if (!condition) throw new ActionError({ reason: 'invalidRequest' });
}

/** A deleted trip accepts only the retry of a write that it already has. */
function assertWritable({ trip }: TripEntry, storedFields: unknown, newFields: object): void {
  assertAllowed(trip.status !== 'deleted' || isEqual(storedFields, newFields));
}

/** One user's reads and writes, with the denials of `firestore.rules` that the app can cause. */
export class DocumentAccess {
  constructor(
    private readonly database: Database,
    private readonly callerId: string | null,
  ) {}

  readProfile(userId: string) {
    assertAllowed(userId === this.callerId);
    return this.database.profiles.get(userId) ?? null;
  }

  readOwnMember(tripId: string, userId: string) {
    assertAllowed(userId === this.callerId);
    return this.database.trips.get(tripId)?.members.get(userId) ?? null;
  }

  readTripEntry(tripId: string): TripEntry {
    const entry = this.database.trips.get(tripId);
    assertAllowed(entry && this.callerId && entry.trip.memberIds.includes(this.callerId));
    return entry;
  }

  listTrips(userId: string): Trip[] {
    assertAllowed(userId === this.callerId);
    return [...this.database.trips.values()]
      .map(({ trip }) => trip)
      .filter((trip) => trip.memberIds.includes(userId));
  }

  listRevisions({ tripId, collection, minSyncedAt }: RevisionQuery): RevisionDocument[] {
    return [...this.readTripEntry(tripId).revisions.values()].filter(
      (document) => document.collection === collection && document.syncedAt >= minSyncedAt,
    );
  }

  updateProfile(userId: string, update: Update<ProfileChanges>): void {
    this.database.profiles.set(userId, this.applyUpdate(this.readProfile(userId), update));
  }

  updateTrip(tripId: string, update: Update<TripChanges>): void {
    const entry = this.readTripEntry(tripId);
    const trip = this.applyUpdate(entry.trip, update);
    assertWritable(entry, entry.trip, trip);
    assertAllowed(trip.ownerId === this.callerId);
    assertAllowed(trip.currency === entry.trip.currency || trip.memberIds.length === 1);
    updateTrip(entry, trip);
  }

  updateMember(tripId: string, userId: string, update: Update<MemberChanges>): void {
    const entry = this.readTripEntry(tripId);
    const storedMember = this.readOwnMember(tripId, userId);
    const member = this.applyUpdate(storedMember, update);
    assertWritable(entry, storedMember, member);
    updateMember(entry, userId, member);
  }

  createGuest(tripId: string, guest: Guest): void {
    const entry = this.readTripEntry(tripId);
    const storedGuest = entry.guests.get(guest.id);
    assertWritable(entry, storedGuest, guest);
    entry.guests.set(guest.id, this.applyUpdate(storedGuest ?? guest, guest));
  }

  updateGuest(tripId: string, guestId: string, update: Update<GuestChanges>): void {
    const entry = this.readTripEntry(tripId);
    const storedGuest = entry.guests.get(guestId);
    const guest = this.applyUpdate(storedGuest, update);
    assertWritable(entry, storedGuest, guest);
    assertAllowed(guest.ownerId === this.callerId);
    entry.guests.set(guestId, guest);
  }

  writeRevisions(tripId: string, writes: readonly RevisionWrite[]): void {
    const entry = this.readTripEntry(tripId);
    for (const { revision } of writes) {
      const { revisionId, ...fields } = revision;
      assertWritable(entry, entry.revisions.get(revisionId)?.fields, fields);
      assertAllowed(revision.authorId === this.callerId);
      assertAllowed(!('currency' in revision) || revision.currency === entry.trip.currency);
      this.assertWithinClockSkew(revision);
    }
    for (const { collection, revision } of writes) {
      this.database.setRevision(entry, collection, revision);
    }
  }

  private assertWithinClockSkew({ updatedAt }: Update<object>): void {
    assertAllowed(updatedAt <= this.database.clock.getNow() + MAX_CLOCK_SKEW_MS);
  }

  private applyUpdate<D extends Update<object>>(
    document: D | null | undefined,
    update: Update<Partial<NoInfer<D>>>,
  ): D {
    assertAllowed(document && update.updatedAt >= document.updatedAt);
    this.assertWithinClockSkew(update);
    return { ...document, ...update };
  }
}
