import { randomUUID } from 'node:crypto';

import type { Unsubscribe } from '@/device/types';
import { parseContact } from '@/domain/contact';
import type { CallableName, CallableRequest } from '@/domain/schemas/callables';
import type { Guest, Member, Profile } from '@/domain/schemas/documents';
import { COLLECTION_NAMES, type CollectionName, type Revision } from '@/domain/schemas/revisions';
import type { RevisionLists } from '@/domain/tripData';
import { parseRevision } from '@/sync/parseRevision';

import { buildGuest, buildProfile, buildTrip } from '../factories/documents';
import {
  Database,
  generateInviteCode,
  updateMember,
  updateTrip,
  type ServerTrip,
  type TripEntry,
} from './server/database';
import { createCallables } from './server/functions';

/** An in-memory backend for several phones. Its seeding methods bypass the security rules. */
export class FakeServer {
  readonly database = new Database();
  readonly clock = this.database.clock;
  private readonly listeners = new Set<() => void>();

  /** The id and the contact are unique unless overridden. */
  addUser(overrides: Partial<Profile> = {}): Profile {
    const { id = randomUUID() } = overrides;
    const profile = buildProfile({ id, phoneOrEmail: `${id}@example.com`, ...overrides });
    this.commitChange(() => this.database.profiles.set(id, profile));
    return profile;
  }

  /** `profiles` are the active members in join order. The first is the owner. */
  addTrip(profiles: readonly Profile[], overrides: Partial<ServerTrip> = {}): ServerTrip {
    const memberIds = profiles.map(({ id }) => id);
    const [ownerId] = memberIds;
    if (!ownerId) throw new RangeError('profiles is empty, expected at least the owner');
    const inviteCode = generateInviteCode();
    const trip = { ...buildTrip({ ownerId, memberIds }), inviteCode, ...overrides };
    this.commitChange(() => this.database.createTrip(trip, profiles));
    return trip;
  }

  /** The trip's owner owns the guest unless overridden. */
  addGuest(tripId: string, overrides: Partial<Guest> = {}): Guest {
    const { trip, guests } = this.getEntry(tripId);
    const guest = buildGuest({
      ownerId: trip.ownerId,
      joinedAt: 1_000 + guests.size,
      ...overrides,
    });
    this.commitChange(() => guests.set(guest.id, guest));
    return guest;
  }

  addRevisions(tripId: string, revisions: Partial<RevisionLists>): void {
    for (const name of COLLECTION_NAMES) {
      this.addDocuments<Revision>(tripId, name, revisions[name] ?? []);
    }
  }

  /** Also accepts documents that are not valid revisions. */
  addDocuments<D extends { revisionId: string }>(
    tripId: string,
    collection: CollectionName,
    documents: readonly D[],
  ): void {
    const entry = this.getEntry(tripId);
    this.commitChange(() => {
      for (const document of documents) this.database.setRevision(entry, collection, document);
    });
  }

  updateTrip(tripId: string, changes: Partial<ServerTrip>): void {
    this.commitChange(() => updateTrip(this.getEntry(tripId), changes));
  }

  /** Leaves the trip's `memberIds` as it is. Use `callFunction` to end a membership. */
  updateMember(tripId: string, userId: string, changes: Partial<Member>): void {
    this.commitChange(() => updateMember(this.getEntry(tripId), userId, changes));
  }

  purgeTrip(tripId: string): void {
    this.commitChange(() => this.database.trips.delete(tripId));
  }

  expireSessions(userId: string): void {
    const { userIdsByToken } = this.database;
    this.commitChange(() => {
      for (const [token, id] of userIdsByToken) if (id === userId) userIdsByToken.delete(token);
    });
  }

  callFunction<N extends CallableName>(
    userId: string | null,
    name: N,
    request: CallableRequest<N>,
  ) {
    return this.commitChange(() => createCallables(this.database, userId)[name](request));
  }

  readLatestCode(contact: string): string {
    const result = parseContact(contact);
    const issued = result.ok && this.database.signInCodes.get(result.contact.address);
    if (!issued) throw new Error(`no code was issued for contact ${contact}`);
    return issued.code;
  }

  readProfile(userId: string): Profile | undefined {
    return this.database.profiles.get(userId);
  }

  readTrips(): ServerTrip[] {
    return [...this.database.trips.values()].map(({ trip }) => trip);
  }

  readTrip(tripId: string): ServerTrip {
    return this.getEntry(tripId).trip;
  }

  readMembers(tripId: string): Member[] {
    return [...this.getEntry(tripId).members.values()];
  }

  readGuests(tripId: string): Guest[] {
    return [...this.getEntry(tripId).guests.values()];
  }

  /** Returns the valid revisions in the order of their first write. */
  readRevisions<C extends CollectionName>(tripId: string, collection: C): Revision<C>[] {
    return [...this.getEntry(tripId).revisions.values()]
      .filter((document) => document.collection === collection)
      .map((document) => parseRevision(collection, document))
      .filter((revision) => revision !== undefined);
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Runs `change`, then notifies the phones' listeners. */
  commitChange<T>(change: () => T): T {
    const result = change();
    for (const listener of this.listeners) listener();
    return result;
  }

  private getEntry(tripId: string): TripEntry {
    const entry = this.database.trips.get(tripId);
    if (!entry) throw new Error(`no trip has tripId ${tripId}`);
    return entry;
  }
}
