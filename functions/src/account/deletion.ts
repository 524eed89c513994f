import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import sortBy from 'lodash/sortBy';

import { findLinkedMember } from '@/domain/roster';
import type { Member } from '@/domain/schemas/documents';

import { allMembers, database, trips, users, type StoredTrip } from '../database';
import {
  readGuests,
  readMembers,
  readTrip,
  reassignGuests,
  updateGuest,
  updateMember,
  updateTrip,
  type ServerTripChanges,
} from '../trips/documents';
import { getDeletionTime, purgeTrip } from '../trips/purge';

const ERASED_FIELDS = { displayName: null, upiVpa: null };

/** Returns the changes to `trip` when the account of its active member `userId` is deleted. */
function getDepartureChanges(
  trip: StoredTrip,
  members: Member[],
  userId: string,
): ServerTripChanges {
  const memberIds = trip.memberIds.filter((memberId) => memberId !== userId);
  const earliestMember = sortBy(members, ['joinedAt', 'userId']).find((member) =>
    memberIds.includes(member.userId),
  );
  if (!earliestMember) return { memberIds, status: 'deleted' };

  return {
    memberIds,
    ...(trip.ownerId === userId && { ownerId: earliestMember.userId }),
    ...(trip.status === 'deleted' && { deletedAt: getDeletionTime(trip) }),
  };
}

/** Clears the user's name and VPA in one trip and ends their membership. Idempotent. */
async function eraseMember(tripId: string, userId: string): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const trip = await readTrip(transaction, tripId);
    if (!trip) return;
    const members = await readMembers(transaction, tripId);
    const guests = await readGuests(transaction, tripId);

    updateMember(transaction, tripId, userId, ERASED_FIELDS);
    const linkedGuest = guests.find((guest) => findLinkedMember(guest, members)?.userId === userId);
    if (linkedGuest) updateGuest(transaction, tripId, linkedGuest.id, ERASED_FIELDS);
    if (!trip.memberIds.includes(userId)) return;

    const changes = getDepartureChanges(trip, members, userId);
    updateTrip(transaction, tripId, changes);
    updateMember(transaction, tripId, userId, { status: 'left', role: 'member' });
    if (changes.ownerId) updateMember(transaction, tripId, changes.ownerId, { role: 'owner' });
    reassignGuests(transaction, { ...trip, ...changes }, guests, userId);
  });
}

/** Also purges each trip that has no active member afterwards. */
async function eraseFromTrips(tripIds: string[], userId: string): Promise<void> {
  for (const tripId of tripIds) {
    await eraseMember(tripId, userId);
    const trip = (await trips.doc(tripId).get()).data();
    if (trip?.memberIds.length === 0) await purgeTrip(tripId);
  }
}

/** Includes the trips that the user has left or was removed from. */
async function listJoinedTripIds(userId: string): Promise<string[]> {
  const { docs } = await allMembers.where('userId', '==', userId).get();
  return docs.flatMap((member) => member.ref.parent.parent?.id ?? []);
}

async function listActiveTripIds(userId: string): Promise<string[]> {
  const { docs } = await trips.where('memberIds', 'array-contains', userId).get();
  return docs.map((trip) => trip.id);
}

async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    const isDeleted = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isDeleted) throw error;
  }
}

/**
 * Every step is idempotent. The profile maps the contact to `userId` and outlives the trip data, so
 * after a failure the same contact can repeat the call. The Auth user is deleted last, so a phone
 * whose session ended during the call knows that the deletion is complete.
 */
export async function deleteAccount(userId: string): Promise<null> {
  await eraseFromTrips(await listJoinedTripIds(userId), userId);
  await users.doc(userId).delete();
  // Another phone could create or join a trip for as long as the profile existed.
  await eraseFromTrips(await listActiveTripIds(userId), userId);
  await deleteAuthUser(userId);
  return null;
}
