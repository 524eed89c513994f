import { millisecondsInDay } from 'date-fns/constants';
import type { Timestamp } from 'firebase-admin/firestore';

import { COLLECTION_NAMES } from '@/domain/schemas/revisions';

import { database, getMembersRef, trips, type StoredTrip } from '../database';

const RETENTION_MS = 30 * millisecondsInDay;

/** Returns the server time at which the owner deleted `trip`. */
export function getDeletionTime(trip: StoredTrip): Timestamp {
  return trip.deletedAt ?? trip.syncedAt;
}

/** Deletes the trip and its members last, because a retry finds an unfinished purge by them. */
export async function purgeTrip(tripId: string): Promise<void> {
  const tripRef = trips.doc(tripId);
  for (const collectionName of [...COLLECTION_NAMES, 'guests']) {
    await database.recursiveDelete(tripRef.collection(collectionName));
  }

  const batch = database.batch().delete(tripRef);
  for (const memberRef of await getMembersRef(tripId).listDocuments()) batch.delete(memberRef);
  await batch.commit();
}

export async function purgeExpiredTrips(): Promise<void> {
  const { docs } = await trips.where('status', '==', 'deleted').get();
  for (const snapshot of docs) {
    const ageMs = Date.now() - getDeletionTime(snapshot.data()).toMillis();
    if (ageMs >= RETENTION_MS) await purgeTrip(snapshot.id);
  }
}
