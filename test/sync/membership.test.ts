import { createLocalValueKey } from '@/storage/localValueStorage';

import { buildTripDetails } from '../factories/documents';
import { buildExpense, buildRevision } from '../factories/records';
import {
  flushTasks,
  installFakeTimers,
  listStoredKeys,
  setOnline,
  setUpOpenTrip,
  setUpTrip,
  setUpUser,
} from './scenario';

beforeEach(installFakeTimers);

const dinner = buildRevision(buildExpense({ title: 'Dinner' }));

describe('joinTrip', () => {
  it('resolves with the trip in the list, without waiting for a listener', async () => {
    const { server, phone } = await setUpUser();
    const trip = server.addTrip([server.addUser()]);
    phone.services.backend.setListenersPaused(true);

    await phone.actions.joinTrip(trip.inviteCode);

    expect(phone.getSummary(trip.id)).toMatchObject({ participantCount: 2, netMinor: null });
  });

  it('pushes a pending profile op first', async () => {
    const { server, phone } = await setUpUser();
    const trip = server.addTrip([server.addUser()]);
    phone.services.backend.setListenersPaused(true);
    phone.services.backend.nextFailure = { reason: 'unreachable' };
    await phone.actions.updateProfile({ displayName: 'Asha Rao' });
    await flushTasks();

    await phone.actions.joinTrip(trip.inviteCode);

    expect(server.readMembers(trip.id)[1]?.displayName).toBe('Asha Rao');
  });
});

describe('leaveTrip', () => {
  async function setUpLeftTrip() {
    const scenario = await setUpOpenTrip({ expenses: [dinner] });
    await scenario.memberPhone.actions.leaveTrip(scenario.tripId);
    await flushTasks();
    return scenario;
  }

  it('is refused while the trip has an op that cannot be pushed', async () => {
    const { tripId, memberPhone } = await setUpTrip();
    memberPhone.services.backend.isReachable = false;
    await memberPhone.saveExpenses(tripId, dinner);

    const request = memberPhone.actions.leaveTrip(tripId);

    await expect(request).rejects.toHaveProperty('failure.reason', 'unsyncedChanges');
  });

  it('keeps a copy across a restart', async () => {
    const { tripId, memberPhone } = await setUpLeftTrip();

    await memberPhone.restartApp();

    expect(await memberPhone.actions.readTrip(tripId)).toMatchObject({
      access: 'left',
      records: { expenses: [dinner] },
    });
  });

  it('shows the user as a former member of the copy', async () => {
    const { tripId, memberPhone } = await setUpLeftTrip();

    expect(memberPhone.getTrip(tripId).members[1]?.status).toBe('left');
  });

  it('makes the copy read-only', async () => {
    const { tripId, memberPhone } = await setUpLeftTrip();

    const save = memberPhone.saveExpenses(tripId, buildExpense());

    await expect(save).rejects.toHaveProperty('failure.reason', 'readOnly');
  });

  it('resumes the sync after a rejoin', async () => {
    const { server, tripId, ownerPhone, memberPhone } = await setUpLeftTrip();
    await ownerPhone.saveExpenses(tripId, buildExpense({ title: 'Taxi' }));

    await memberPhone.actions.joinTrip(server.readTrip(tripId).inviteCode);
    await flushTasks();

    expect(memberPhone.getSummary(tripId)).toMatchObject({ access: 'active', expenseCount: 2 });
  });

  it('removes every key of the copy on removeLocalTrip', async () => {
    const { tripId, memberPhone } = await setUpLeftTrip();
    await memberPhone.account.localValues.setValue(createLocalValueKey('draft', tripId), 'Taxi');

    await memberPhone.actions.removeLocalTrip(tripId);
    await flushTasks();

    expect(listStoredKeys(memberPhone, tripId)).toEqual([]);
  });

  it('downloads a removed copy again after a rejoin', async () => {
    const { server, tripId, memberPhone } = await setUpLeftTrip();
    await memberPhone.actions.removeLocalTrip(tripId);

    await memberPhone.actions.joinTrip(server.readTrip(tripId).inviteCode);
    await flushTasks();

    expect(memberPhone.getExpenseTitles(tripId)).toEqual(['Dinner']);
  });
});

describe('removal', () => {
  it('reaches the removed member’s phone', async () => {
    const { tripId, ownerPhone, memberPhone } = await setUpTrip();

    await ownerPhone.actions.removeMember(tripId, 'user-b');
    await flushTasks();

    expect(memberPhone.getSummary(tripId)?.access).toBe('removed');
  });

  it('fails the ops that the member saved offline', async () => {
    const { tripId, ownerPhone, memberPhone } = await setUpOpenTrip();
    await setOnline(memberPhone, false);
    await memberPhone.saveExpenses(tripId, buildExpense(), buildExpense());
    await ownerPhone.actions.removeMember(tripId, 'user-b');

    await setOnline(memberPhone, true);

    const reasons = memberPhone.state.outbox.map((op) => op.failureReason);
    expect(reasons).toEqual(['removedFromTrip', 'removedFromTrip']);
  });
});

describe('trip deletion', () => {
  it('shows on the owner’s phone before it is pushed', async () => {
    const { tripId, ownerPhone } = await setUpTrip();
    await setOnline(ownerPhone, false);

    await ownerPhone.actions.updateTrip(tripId, { status: 'deleted' });

    expect(ownerPhone.getSummary(tripId)?.access).toBe('deleted');
  });

  it('gives a member who was offline the final ledger', async () => {
    const { tripId, ownerPhone, memberPhone } = await setUpTrip();
    await setOnline(memberPhone, false);
    await ownerPhone.saveExpenses(tripId, dinner);
    await ownerPhone.actions.updateTrip(tripId, { status: 'deleted' });
    await flushTasks();

    await setOnline(memberPhone, true);

    expect(memberPhone.getSummary(tripId)).toMatchObject({ access: 'deleted', netMinor: -30_000 });
  });

  it('fails a member’s pending op with tripDeleted', async () => {
    const { server, tripId, memberPhone } = await setUpTrip();
    await setOnline(memberPhone, false);
    await memberPhone.saveExpenses(tripId, dinner);
    server.updateTrip(tripId, { status: 'deleted' });

    await setOnline(memberPhone, true);

    expect(memberPhone.state.outbox).toMatchObject([{ failureReason: 'tripDeleted' }]);
  });

  it('confirms an op that reached the server first but lost its acknowledgement', async () => {
    const { server, tripId, memberPhone } = await setUpTrip();
    memberPhone.services.backend.setListenersPaused(true);
    memberPhone.services.backend.lostAcknowledgementCount = 1;
    await memberPhone.saveExpenses(tripId, dinner);
    await flushTasks();
    server.updateTrip(tripId, { status: 'deleted' });

    await jest.advanceTimersToNextTimerAsync();

    expect(memberPhone.state.outbox).toEqual([]);
  });

  it('keeps a read-only copy of a trip that the server has purged', async () => {
    const { server, tripId, memberPhone } = await setUpTrip({ expenses: [dinner] });

    server.purgeTrip(tripId);
    await flushTasks();

    expect(memberPhone.getSummary(tripId)).toMatchObject({ access: 'deleted', expenseCount: 1 });
  });

  it('does not download a removed copy again after a restart', async () => {
    const { server, tripId, memberPhone } = await setUpTrip();
    server.updateTrip(tripId, { status: 'deleted' });
    await flushTasks();
    await memberPhone.actions.removeLocalTrip(tripId);

    await memberPhone.restartApp();
    await flushTasks();

    expect(memberPhone.state.tripSummaries).toEqual({});
  });
});

describe('a trip that was created, deleted and removed offline', () => {
  async function setUpRemovedTrip() {
    const { server, phone } = await setUpUser();
    await setOnline(phone, false);
    await phone.actions.createTrip('trip-1', buildTripDetails());
    await phone.actions.updateTrip('trip-1', { status: 'deleted' });
    await phone.actions.removeLocalTrip('trip-1');
    await phone.restartApp();
    return { server, phone };
  }

  it('is deleted on the server on reconnect', async () => {
    const { server, phone } = await setUpRemovedTrip();

    await setOnline(phone, true);

    expect(server.readTrip('trip-1').status).toBe('deleted');
  });

  it('is absent from the trip list on reconnect', async () => {
    const { phone } = await setUpRemovedTrip();

    await setOnline(phone, true);

    expect(phone.state.tripSummaries).toEqual({});
  });
});
