import type { Trip } from '@/domain/schemas/documents';
import { adminFirestore, createTrip, createUser, readLatestCode } from '@test/emulator';

import { callSignedOut } from './client';

/** Creates a trip with an owner and a member, and a third user outside it. */
export async function createGroup(overrides: Partial<Trip> = {}) {
  const [owner, member, nonMember] = await Promise.all([
    createUser({ displayName: 'Asha' }),
    createUser({ displayName: 'Rohan' }),
    createUser({ displayName: 'Gurpreet', upiVpa: 'gurpreet@examplebank' }),
  ]);
  const trip = await createTrip([owner, member], overrides);
  return { owner, member, nonMember, trip, tripId: trip.id, code: trip.inviteCode };
}

export async function obtainCode(address: string): Promise<string> {
  await callSignedOut('requestCode', { contact: address });
  return readLatestCode(address);
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

export async function hasDocument(path: string): Promise<boolean> {
  return (await adminFirestore.doc(path).get()).exists;
}

export async function isPurged(tripId: string): Promise<boolean> {
  const collections = await adminFirestore.doc(`trips/${tripId}`).listCollections();
  return collections.length === 0 && !(await hasDocument(`trips/${tripId}`));
}
