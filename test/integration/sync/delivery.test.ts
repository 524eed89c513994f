import { randomUUID } from 'node:crypto';

import { generateEmail, readMember, readTrip } from '../../emulator';
import { buildTripDetails } from '../../factories/documents';
import { buildActivity, buildExpense, buildSettlement } from '../../factories/records';
import {
  closeEmulatorClients,
  launchEmulatorPhone,
  openDownloadedTrip,
  waitForExpenseCount,
  waitForPush,
  waitForState,
} from './emulatorPhone';
import { setUpSharedTrip } from './sharedTrip';

afterEach(closeEmulatorClients);

async function signUp(displayName: string) {
  const phone = await launchEmulatorPhone({ phoneOrEmail: generateEmail() });
  await phone.actions.updateProfile({ displayName });
  return phone;
}

it('lets two new users share a trip and an expense', async () => {
  const [ownerPhone, memberPhone] = await Promise.all([signUp('Asha'), signUp('Bilal')]);
  const [ownerId, memberId] = [ownerPhone.account.userId, memberPhone.account.userId];
  const tripId = randomUUID();
  await ownerPhone.actions.createTrip(tripId, buildTripDetails());
  await waitForPush(ownerPhone);
  await memberPhone.actions.joinTrip(String(ownerPhone.getSummary(tripId)?.trip.inviteCode));
  await openDownloadedTrip(memberPhone, tripId);

  const expense = buildExpense({ payerId: ownerId, participantIds: [ownerId, memberId] });
  await ownerPhone.saveExpenses(tripId, expense);
  await waitForExpenseCount(memberPhone, tripId, 1);

  expect(memberPhone.getTrip(tripId)).toMatchObject({
    roster: { participants: [{ displayName: 'Asha' }, { displayName: 'Bilal' }] },
    balances: { transfers: [{ fromId: memberId, toId: ownerId, amountMinor: 45_000 }] },
  });
});

it('delivers a revision of every collection unchanged', async () => {
  const { tripId, ownerPhone, memberPhone } = await setUpSharedTrip();
  const receiptCount = { id: 'e-1_d-1', expenseId: 'e-1', deviceId: 'd-1', count: 2 };

  await ownerPhone.actions.saveRecords(tripId, [
    { collection: 'days', record: { id: '2027-03-12', title: 'Arrival' } },
    { collection: 'activities', record: buildActivity() },
    { collection: 'expenses', record: buildExpense() },
    { collection: 'settlements', record: buildSettlement() },
    { collection: 'receiptCounts', record: receiptCount },
  ]);
  await waitForState(memberPhone, () =>
    Object.values(memberPhone.getTrip(tripId).records).every((records) => records.length === 1),
  );

  expect(memberPhone.getTrip(tripId).records).toEqual(ownerPhone.getTrip(tripId).records);
});

it('delivers a guest and an edit of that guest', async () => {
  const { tripId, ownerPhone, memberPhone } = await setUpSharedTrip();

  await memberPhone.actions.saveGuest(tripId, 'guest-1', { displayName: 'Dadi' });
  await memberPhone.actions.saveGuest(tripId, 'guest-1', { upiVpa: 'dadi@okbank' });
  await waitForState(ownerPhone, ({ trips }) => Boolean(trips[tripId]?.guests[0]?.upiVpa));

  expect(ownerPhone.getTrip(tripId).guests).toEqual(memberPhone.getTrip(tripId).guests);
});

it('copies a profile edit to the member document', async () => {
  const { tripId, member, memberPhone } = await setUpSharedTrip();
  const changes = { displayName: 'Bilal Khan', upiVpa: 'bilal@okbank' };

  await memberPhone.actions.updateProfile(changes);
  await waitForPush(memberPhone);

  expect(await readMember(tripId, member.id)).toMatchObject(changes);
});

it('delivers a profile edit to the user’s other phone', async () => {
  const phone = await signUp('Asha');
  const otherPhone = await launchEmulatorPhone(phone.state.profile);
  await waitForState(otherPhone, (state) => state.isTripListDownloaded);
  await otherPhone.services.backend.waitForListeners();

  await phone.actions.updateProfile({ theme: 'dark' });
  await waitForState(otherPhone, ({ profile }) => profile.theme === 'dark');

  expect(otherPhone.state.profile).toEqual(phone.state.profile);
});

it('pushes a currency change and a deletion that are queued behind createTrip', async () => {
  const phone = await signUp('Asha');
  const tripId = randomUUID();
  phone.services.network.setOnline(false);
  await phone.actions.createTrip(tripId, buildTripDetails());
  await phone.actions.updateTrip(tripId, { currency: 'NPR' });
  await phone.saveExpenses(tripId, buildExpense({ currency: 'NPR' }));
  await phone.actions.updateTrip(tripId, { status: 'deleted' });

  phone.services.network.setOnline(true);
  await waitForPush(phone);

  expect(phone.state.outbox).toEqual([]);
  expect(await readTrip(tripId)).toMatchObject({ currency: 'NPR', status: 'deleted' });
});

it('reports the failure reason of a callable function', async () => {
  const phone = await signUp('Asha');

  const request = phone.actions.joinTrip('not a code');

  await expect(request).rejects.toHaveProperty('failure.reason', 'invalidInvite');
});

it('removes the stored keys of a deleted account', async () => {
  const { memberPhone } = await setUpSharedTrip();

  await memberPhone.session.deleteAccount();

  expect(await memberPhone.services.keyValueStore.getAllKeys()).toEqual(['kafila/v1/preferences']);
});
