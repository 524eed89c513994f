import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import noop from 'lodash/noop';

import { ActionError } from '@/domain/actionError';

import { adminAuth, adminFirestore } from '../../emulator';
import { buildExpense, buildRevision } from '../../factories/records';
import { FakeClock } from '../../fakes/fakeClock';
import {
  closeEmulatorClients,
  openDownloadedTrip,
  waitForExpenseCount,
  waitForPush,
  waitForState,
} from './emulatorPhone';
import { setUpSharedTrip } from './sharedTrip';

/** The rules deny an `updatedAt` that is more than a year ahead. */
const EXCESSIVE_SKEW_MS = 400 * millisecondsInDay;

afterEach(closeEmulatorClients);

async function countExpenseDocuments(tripId: string): Promise<number> {
  return (await adminFirestore.collection(`trips/${tripId}/expenses`).get()).size;
}

it('stores a revision once when its acknowledgement is lost', async () => {
  const { tripId, memberPhone, closeMemberTrip } = await setUpSharedTrip();
  // Ends the catch-up and the trip's listeners, which would confirm the op before its retry.
  await memberPhone.actions.syncNow();
  closeMemberTrip();
  const { backend } = memberPhone.services;
  const { writeRevisions } = backend;
  const writeSpy = jest.spyOn(backend, 'writeRevisions').mockImplementationOnce(async (...args) => {
    await writeRevisions(...args);
    throw new ActionError({ reason: 'unreachable' });
  });

  await memberPhone.saveExpenses(tripId, buildExpense());
  await waitForPush(memberPhone);

  expect(writeSpy).toHaveBeenCalledTimes(2);
  expect(memberPhone.state.outbox).toEqual([]);
  expect(await countExpenseDocuments(tripId)).toBe(1);
});

it('receives after a restart what a delayed listener had not delivered', async () => {
  const { tripId, memberPhone } = await setUpSharedTrip();
  const listenSpy = jest.spyOn(memberPhone.services.backend, 'listenToRevisions');
  listenSpy.mockReturnValue(noop);
  await memberPhone.restartApp();
  // This revision predates the phone's own write by more than the cursor overlap.
  const { revisionId, ...fields } = buildRevision(buildExpense({ title: 'Bus' }));
  const syncedAt = Timestamp.fromMillis(Date.now() - millisecondsInHour);
  await adminFirestore.doc(`trips/${tripId}/expenses/${revisionId}`).set({ ...fields, syncedAt });
  await memberPhone.saveExpenses(tripId, buildExpense({ title: 'Taxi' }));
  await waitForPush(memberPhone);

  listenSpy.mockRestore();
  await memberPhone.restartApp();
  await openDownloadedTrip(memberPhone, tripId);
  await waitForExpenseCount(memberPhone, tripId, 2);

  expect(memberPhone.getExpenseTitles(tripId)).toEqual(['Bus', 'Taxi']);
});

it('sets the trip’s access to removed on the phone of a removed member', async () => {
  const { tripId, member, ownerPhone, memberPhone } = await setUpSharedTrip();

  await ownerPhone.actions.removeMember(tripId, member.id);
  await waitForState(memberPhone, ({ trips }) => trips[tripId]?.access !== 'active');

  expect(memberPhone.getTrip(tripId).access).toBe('removed');
});

it('fails the outbox of a member who was removed', async () => {
  const { tripId, member, ownerPhone, memberPhone } = await setUpSharedTrip();
  memberPhone.services.network.setOnline(false);
  await memberPhone.saveExpenses(tripId, buildExpense(), buildExpense());
  await ownerPhone.actions.removeMember(tripId, member.id);

  memberPhone.services.network.setOnline(true);
  await waitForPush(memberPhone);

  const reasons = memberPhone.state.outbox.map((op) => op.failureReason);
  expect(reasons).toEqual(['removedFromTrip', 'removedFromTrip']);
});

it('pushes a backlog except for its one invalid op', async () => {
  const { tripId, memberPhone } = await setUpSharedTrip();
  const clock = new FakeClock();
  memberPhone.services.getNow = () => clock.getNow();
  memberPhone.services.network.setOnline(false);
  await memberPhone.restartApp();
  await memberPhone.saveExpenses(tripId, buildExpense({ title: 'Bus' }));
  clock.advanceBy(EXCESSIVE_SKEW_MS);
  await memberPhone.saveExpenses(tripId, buildExpense({ title: 'Hotel' }));
  clock.advanceBy(-EXCESSIVE_SKEW_MS);
  await memberPhone.saveExpenses(tripId, buildExpense({ title: 'Taxi' }));

  memberPhone.services.network.setOnline(true);
  await waitForPush(memberPhone);

  expect(memberPhone.state.outbox).toMatchObject([
    { failureReason: 'invalidRequest', payload: { title: 'Hotel' } },
  ]);
  expect(await countExpenseDocuments(tripId)).toBe(2);
});

it('drops a trip update that a newer one has superseded', async () => {
  const { tripId, ownerPhone } = await setUpSharedTrip();
  ownerPhone.services.network.setOnline(false);
  await ownerPhone.actions.updateTrip(tripId, { name: 'Kinnaur' });
  const newerUpdate = { name: 'Ladakh', version: 2, updatedAt: Date.now() + 1 };
  await adminFirestore.doc(`trips/${tripId}`).update(newerUpdate);

  ownerPhone.services.network.setOnline(true);
  await waitForPush(ownerPhone);

  expect(ownerPhone.state.outbox).toEqual([]);
  expect(ownerPhone.getTrip(tripId).trip.name).toBe('Ladakh');
});

it('reports the session of a deleted user as ended', async () => {
  const { member, memberPhone } = await setUpSharedTrip();

  await adminAuth.deleteUser(member.id);

  expect(await memberPhone.services.backend.checkSession()).toBe(false);
});
