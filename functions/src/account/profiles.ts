import type { Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/actionError';
import { profileSchema, type Profile } from '@/domain/schemas/documents';
import type { Locale } from '@/domain/schemas/fields';

import { addSyncedAt, users } from '../database';

/** The Auth record is not the index of contacts, because its user can change its e-mail address. */
export async function findProfileByAddress(address: string): Promise<Profile | null> {
  const [snapshot] = (await users.where('phoneOrEmail', '==', address).limit(1).get()).docs;
  return snapshot ? profileSchema.parse(snapshot.data()) : null;
}

export async function createProfile(address: string, locale: Locale): Promise<Profile> {
  const profileRef = users.doc();
  const profile: Profile = {
    id: profileRef.id,
    displayName: null,
    phoneOrEmail: address,
    upiVpa: null,
    locale,
    theme: 'system',
    createdAt: Date.now(),
    updatedAt: 0,
  };
  await profileRef.create(addSyncedAt(profile));
  return profile;
}

/** Throws `signedOut` for a deleted account, whose ID token stays valid for up to an hour. */
export async function requireProfile(transaction: Transaction, userId: string): Promise<Profile> {
  const profile = (await transaction.get(users.doc(userId))).data();
  if (!profile) throw new ActionError({ reason: 'signedOut' });
  return profile;
}
