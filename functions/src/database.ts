import { initializeApp } from 'firebase-admin/app';
import {
  FieldValue,
  getFirestore,
  type CollectionGroup,
  type CollectionReference,
  type Timestamp,
} from 'firebase-admin/firestore';

import type { Guest, Member, Profile, Trip } from '@/domain/schemas/documents';

type Synced<T> = T & { syncedAt: Timestamp };

export interface StoredTrip extends Synced<Trip> {
  inviteCode: string;
  /** Users removed since the owner last called `regenerateInvite`. They cannot join. */
  blockedUserIds?: string[];
  /** The `syncedAt` of the owner's delete. Set only once a server write has replaced that value. */
  deletedAt?: Timestamp;
}

export interface SignInCode {
  codeHash: string;
  attemptCount: number;
  expiresAt: Timestamp;
}

interface RateLimitCounter {
  requestCount: number;
  expiresAt: Timestamp;
}

export const database = getFirestore(initializeApp());

/** The type holds because `firestore.rules` validates every field that a client can write. */
function getCollection<T extends object>(path: string) {
  return database.collection(path) as CollectionReference<T, T>;
}

export const users = getCollection<Synced<Profile>>('users');
export const trips = getCollection<StoredTrip>('trips');
export const signInCodes = getCollection<SignInCode>('signInCodes');
export const rateLimits = getCollection<RateLimitCounter>('rateLimits');
export const allMembers = database.collectionGroup('members') as CollectionGroup<Member>;

export function getMembersRef(tripId: string) {
  return getCollection<Synced<Member>>(`trips/${tripId}/members`);
}

export function getGuestsRef(tripId: string) {
  return getCollection<Synced<Guest>>(`trips/${tripId}/guests`);
}

export function addSyncedAt<T extends object>(fields: T) {
  return { ...fields, syncedAt: FieldValue.serverTimestamp() };
}
