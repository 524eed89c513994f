import times from 'lodash/times';

import { MAX_PARTICIPANT_COUNT } from '@/domain/limits';

import { buildTripDetails } from '../factories/documents';
import { buildExpense } from '../factories/records';
import {
  flushTasks,
  installFakeTimers,
  openTrip,
  setOnline,
  setUpOpenTrip,
  setUpTrip,
  setUpUser,
} from './scenario';

beforeEach(installFakeTimers);

describe('a trip created offline', () => {
  const tripId = 'trip-1';

  async function createTripOffline() {
    const scenario = await setUpUser();
    await setOnline(scenario.phone, false);
    await scenario.phone.actions.createTrip(tripId, buildTripDetails());
    return scenario;
  }

  it('opens after a restart with its creator as the owner', async () => {
    const { phone } = await createTripOffline();

    await phone.restartApp();
    await openTrip(phone, tripId);

    expect(phone.getTrip(tripId)).toMatchObject({
      isDownloaded: true,
      trip: { inviteCode: null },
      members: [{ userId: 'user-a', displayName: 'Asha', role: 'owner' }],
    });
  });

  it('is queued once if createTrip is repeated', async () => {
    const { phone } = await createTripOffline();

    await phone.actions.createTrip(tripId, buildTripDetails());

    expect(phone.state.outbox).toHaveLength(1);
  });

  it('becomes the server’s trip on reconnect', async () => {
    const { server, phone } = await createTripOffline();

    await setOnline(phone, true);

    expect(phone.getSummary(tripId)?.trip).toEqual(server.readTrip(tripId));
  });

  it('pushes a currency change before the expenses in that currency', async () => {
    const { server, phone } = await createTripOffline();
    await phone.actions.updateTrip(tripId, { currency: 'NPR' });
    await phone.saveExpenses(tripId, buildExpense({ currency: 'NPR' }));

    await setOnline(phone, true);

    expect(server.readRevisions(tripId, 'expenses')).toMatchObject([{ currency: 'NPR' }]);
  });

  it('has no budget after a currency change', async () => {
    const { phone } = await createTripOffline();
    await phone.actions.updateTrip(tripId, { budgetMinor: 500_000 });

    await phone.actions.updateTrip(tripId, { currency: 'JPY' });

    expect(phone.getSummary(tripId)?.trip.budgetMinor).toBeNull();
  });

  it('locks its currency once it has an expense', async () => {
    const { phone } = await createTripOffline();
    await phone.saveExpenses(tripId, buildExpense());

    const update = phone.actions.updateTrip(tripId, { currency: 'NPR' });

    await expect(update).rejects.toHaveProperty('failure.reason', 'invalidRequest');
  });
});

describe('updateTrip', () => {
  it('queues only the changed fields', async () => {
    const { tripId, ownerPhone } = await setUpTrip();
    await setOnline(ownerPhone, false);

    await ownerPhone.actions.updateTrip(tripId, buildTripDetails({ name: 'Kinnaur' }));

    expect(ownerPhone.state.outbox[0]?.payload).toEqual({ name: 'Kinnaur', updatedAt: Date.now() });
  });

  it('keeps an acknowledged change visible while the listener is delayed', async () => {
    const { tripId, ownerPhone } = await setUpTrip();
    ownerPhone.services.backend.setListenersPaused(true);

    await ownerPhone.actions.updateTrip(tripId, { name: 'Kinnaur' });
    await flushTasks();

    expect(ownerPhone.state.outbox).toEqual([]);
    expect(ownerPhone.getSummary(tripId)?.trip.name).toBe('Kinnaur');
  });

  it('refuses a member who is not the owner', async () => {
    const { tripId, memberPhone } = await setUpTrip();

    const update = memberPhone.actions.updateTrip(tripId, { name: 'Kinnaur' });

    await expect(update).rejects.toHaveProperty('failure.reason', 'notOwner');
  });
});

describe('updateProfile', () => {
  const changes = { displayName: 'Asha Rao', upiVpa: 'asha@okbank' };

  async function updateProfileOffline() {
    const scenario = await setUpOpenTrip();
    await setOnline(scenario.ownerPhone, false);
    await scenario.ownerPhone.actions.updateProfile(changes);
    return scenario;
  }

  it('changes the user’s member document while offline', async () => {
    const { tripId, ownerPhone } = await updateProfileOffline();

    expect(ownerPhone.getTrip(tripId).members[0]).toMatchObject(changes);
  });

  it('reaches the other members on reconnect', async () => {
    const { tripId, ownerPhone, memberPhone } = await updateProfileOffline();

    await setOnline(ownerPhone, true);

    expect(memberPhone.getTrip(tripId).members[0]).toMatchObject(changes);
  });

  it('reaches a trip that was not on the phone at the time', async () => {
    const { server, owner, ownerPhone } = await updateProfileOffline();
    const otherTrip = server.addTrip([owner]);

    await setOnline(ownerPhone, true);

    expect(server.readMembers(otherTrip.id)).toMatchObject([changes]);
  });

  it('leaves no failed op for a trip that removed the user meanwhile', async () => {
    const { tripId, ownerPhone, memberPhone } = await setUpTrip();
    await setOnline(memberPhone, false);
    await memberPhone.actions.updateProfile(changes);
    await ownerPhone.actions.removeMember(tripId, 'user-b');

    await setOnline(memberPhone, true);

    expect(memberPhone.state.outbox).toEqual([]);
  });
});

describe('saveGuest', () => {
  it('delivers a guest who was created and edited offline', async () => {
    const { tripId, ownerPhone, memberPhone } = await setUpOpenTrip();
    await setOnline(memberPhone, false);
    await memberPhone.actions.saveGuest(tripId, 'guest-1', { displayName: 'Dadi' });
    await memberPhone.actions.saveGuest(tripId, 'guest-1', { delegateId: 'user-b' });

    await setOnline(memberPhone, true);

    expect(ownerPhone.getTrip(tripId).guests).toMatchObject([
      { id: 'guest-1', displayName: 'Dadi', delegateId: 'user-b', ownerId: 'user-b' },
    ]);
  });

  it('keeps the order of guests who are added in the same millisecond', async () => {
    const { tripId, ownerPhone } = await setUpOpenTrip();

    await ownerPhone.actions.saveGuest(tripId, 'guest-2', { displayName: 'Dadi' });
    await ownerPhone.actions.saveGuest(tripId, 'guest-1', { displayName: 'Dada' });

    const { participants } = ownerPhone.getTrip(tripId).roster;
    expect(participants.slice(-2)).toMatchObject([{ id: 'guest-2' }, { id: 'guest-1' }]);
  });

  it('refuses an edit of another member’s guest', async () => {
    const { server, tripId, memberPhone } = await setUpOpenTrip();
    const guest = server.addGuest(tripId);
    await flushTasks();

    const save = memberPhone.actions.saveGuest(tripId, guest.id, { upiVpa: 'bilal@okbank' });

    await expect(save).rejects.toHaveProperty('failure.reason', 'notOwner');
  });

  it('refuses a participant beyond MAX_PARTICIPANT_COUNT', async () => {
    const { server, tripId, ownerPhone } = await setUpOpenTrip();
    times(MAX_PARTICIPANT_COUNT - 3, () => server.addGuest(tripId));
    await flushTasks();

    const save = ownerPhone.actions.saveGuest(tripId, 'guest-1', { displayName: 'Dadi' });

    await expect(save).rejects.toHaveProperty('failure.reason', 'tripFull');
  });
});
