import { randomUUID } from 'node:crypto';

import type { z } from 'zod';

import { buildRoster } from '@/domain/roster';
import { guestSchema, memberSchema } from '@/domain/schemas/documents';
import { expenseSchema } from '@/domain/schemas/records';
import { computeTripBalances } from '@/domain/tripBalances';
import { adminFirestore, createTrip, createUser, writeGuest, writeRevisions } from '@test/emulator';
import { buildGuest } from '@test/factories/documents';
import { buildExpense, buildRevision } from '@test/factories/records';

import { callAsUser } from './client';

/**
 * Creates a user who owns `sharedTrip` and is linked to a guest in it, has left `leftTrip`, and is
 * the only member of `soloTrip`.
 */
export async function createAccount() {
  // The contact, the name and the UPI ID all contain the marker.
  const marker = randomUUID();
  const personalFields = { displayName: `Asha ${marker}`, upiVpa: `${marker}@examplebank` };
  const user = await createUser({ ...personalFields, phoneOrEmail: `${marker}@example.com` });
  const [earliestMember, laterMember] = await Promise.all([createUser(), createUser()]);

  const sharedTrip = await createTrip([user, earliestMember, laterMember]);
  const leftTrip = await createTrip([laterMember, user]);
  const soloTrip = await createTrip([user]);
  await callAsUser(user, 'leaveTrip', { tripId: leftTrip.id });

  const ownedGuest = buildGuest({ ownerId: user.id });
  const linkedGuest = buildGuest({
    ...personalFields,
    ownerId: laterMember.id,
    linkedUserId: user.id,
  });
  await writeGuest(sharedTrip.id, ownedGuest);
  await writeGuest(sharedTrip.id, linkedGuest);
  await adminFirestore
    .doc(`trips/${sharedTrip.id}/members/${user.id}`)
    .update({ claimedGuestId: linkedGuest.id });

  const participantIds = [linkedGuest.id, earliestMember.id, laterMember.id];
  const expenses = [
    buildRevision(buildExpense({ amountMinor: 90_000, payerId: user.id, participantIds })),
  ];
  await writeRevisions(sharedTrip.id, { expenses });
  await writeRevisions(soloTrip.id, { expenses });
  return { marker, user, earliestMember, laterMember, sharedTrip, leftTrip, soloTrip, ownedGuest };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

/**
 * Returns the paths of the documents that contain `marker`, from every root collection and every
 * collection beneath the account's trips.
 */
export async function findPersonalData({
  marker,
  sharedTrip,
  leftTrip,
  soloTrip,
}: Account): Promise<string[]> {
  const parents = [
    adminFirestore,
    ...[sharedTrip, leftTrip, soloTrip].map(({ id }) => adminFirestore.doc(`trips/${id}`)),
  ];
  const collections = await Promise.all(parents.map((parent) => parent.listCollections()));
  const snapshots = await Promise.all(collections.flat().map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => JSON.stringify([snapshot.id, snapshot.data()]).includes(marker))
    .map(({ ref }) => ref.path);
}

export async function readNetBalances(tripId: string) {
  async function readCollection<T>(name: string, schema: z.ZodType<T>): Promise<T[]> {
    const { docs } = await adminFirestore.collection(`trips/${tripId}/${name}`).get();
    return docs.map((snapshot) => schema.parse(snapshot.data()));
  }
  const roster = buildRoster(
    await readCollection('members', memberSchema),
    await readCollection('guests', guestSchema),
  );
  return computeTripBalances(roster, await readCollection('expenses', expenseSchema), [])
    .netBalances;
}
