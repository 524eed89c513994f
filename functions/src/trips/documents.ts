/**
 * Transactional access to a trip's documents. No update changes `updatedAt`: a later value would
 * supersede the edits that the document's owner has made offline.
 */
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/actionError';
import type { Guest, Member, Profile, Trip } from '@/domain/schemas/documents';

import { addSyncedAt, getGuestsRef, getMembersRef, trips, type StoredTrip } from '../database';

type ServerChanges<T> = Partial<Omit<T, 'updatedAt' | 'syncedAt' | 'version'>>;
export type ServerTripChanges = ServerChanges<StoredTrip>;

export async function readTrip(transaction: Transaction, tripId: string) {
  return (await transaction.get(trips.doc(tripId))).data();
}

/** Returns the trip if `userId` owns it and it is not deleted. Throws an `ActionError` otherwise. */
export async function requireOwnedTrip(transaction: Transaction, tripId: string, userId: string) {
  const trip = await readTrip(transaction, tripId);
  if (trip?.ownerId !== userId) throw new ActionError({ reason: 'notOwner' });
  if (trip.status === 'deleted') throw new ActionError({ reason: 'tripDeleted' });
  return trip;
}

export async function readMember(transaction: Transaction, tripId: string, userId: string) {
  return (await transaction.get(getMembersRef(tripId).doc(userId))).data();
}

export async function readMembers(transaction: Transaction, tripId: string): Promise<Member[]> {
  return (await transaction.get(getMembersRef(tripId))).docs.map((snapshot) => snapshot.data());
}

export async function readGuests(transaction: Transaction, tripId: string): Promise<Guest[]> {
  return (await transaction.get(getGuestsRef(tripId))).docs.map((snapshot) => snapshot.data());
}

export function updateTrip(transaction: Transaction, tripId: string, changes: ServerTripChanges) {
  transaction.update(
    trips.doc(tripId),
    addSyncedAt({ ...changes, version: FieldValue.increment(1) }),
  );
}

export function createMember(
  transaction: Transaction,
  tripId: string,
  profile: Profile,
  { role, joinedAt }: Pick<Member, 'role' | 'joinedAt'>,
) {
  const member: Member = {
    userId: profile.id,
    displayName: profile.displayName,
    upiVpa: profile.upiVpa,
    role,
    status: 'active',
    delegateId: null,
    claimedGuestId: null,
    joinedAt,
    updatedAt: 0,
  };
  transaction.create(getMembersRef(tripId).doc(profile.id), addSyncedAt(member));
}

export function updateMember(
  transaction: Transaction,
  tripId: string,
  userId: string,
  changes: ServerChanges<Member>,
) {
  transaction.update(getMembersRef(tripId).doc(userId), addSyncedAt(changes));
}

export function updateGuest(
  transaction: Transaction,
  tripId: string,
  guestId: string,
  changes: ServerChanges<Guest>,
) {
  transaction.update(getGuestsRef(tripId).doc(guestId), addSyncedAt(changes));
}

/** Passes the guests of `formerMemberId` to the owner of `trip`. */
export function reassignGuests(
  transaction: Transaction,
  trip: Trip,
  guests: Guest[],
  formerMemberId: string,
) {
  for (const guest of guests.filter(({ ownerId }) => ownerId === formerMemberId)) {
    updateGuest(transaction, trip.id, guest.id, { ownerId: trip.ownerId });
  }
}
