import './support/serverEnvironment';

import { subDays } from 'date-fns/subDays';

import type { Trip } from '@/domain/schemas/documents';
import { adminFirestore, writeGuest, writeRevisions } from '@test/emulator';
import { buildGuest } from '@test/factories/documents';
import {
  buildActivity,
  buildExpense,
  buildRevision,
  buildSettlement,
} from '@test/factories/records';

import { purgeExpiredTrips } from '../../../functions/src/trips/purge';
import { callAsUser } from './support/client';
import { createGroup, hasDocument, isPurged } from './support/fixtures';

/** `ageInDays` is the server time since the trip's last write. Its `updatedAt` is in 1970. */
async function createAgedGroup(status: Trip['status'], ageInDays: number) {
  const group = await createGroup({ status, updatedAt: 1 });
  await adminFirestore
    .doc(`trips/${group.tripId}`)
    .update({ syncedAt: subDays(Date.now(), ageInDays) });
  return group;
}

it('purges every document of a trip deleted 30 days ago', async () => {
  const { tripId } = await createAgedGroup('deleted', 30);
  await writeGuest(tripId, buildGuest());
  await writeRevisions(tripId, {
    days: [buildRevision({ id: '2027-03-14', title: 'Kaza' })],
    activities: [buildRevision(buildActivity())],
    expenses: [buildRevision(buildExpense())],
    settlements: [buildRevision(buildSettlement())],
    receiptCounts: [buildRevision({ id: 'a_b', expenseId: 'a', deviceId: 'b', count: 1 })],
  });

  await purgeExpiredTrips();

  expect(await isPurged(tripId)).toBe(true);
});

it.each([
  ['deleted', 29],
  ['active', 400],
  ['archived', 400],
] as const)('keeps a trip with status %s after %i days', async (status, ageInDays) => {
  const { tripId } = await createAgedGroup(status, ageInDays);

  await purgeExpiredTrips();

  expect(await hasDocument(`trips/${tripId}`)).toBe(true);
});

it('does not postpone a purge when a member deletes their account', async () => {
  const { member, tripId } = await createAgedGroup('deleted', 30);
  await callAsUser(member, 'deleteAccount');

  await purgeExpiredTrips();

  expect(await isPurged(tripId)).toBe(true);
});
