import times from 'lodash/times';

import { CURSOR_OVERLAP_MS } from '@/sync/cursor';

import { buildTripDetails } from '../factories/documents';
import { buildExpense, buildRevision } from '../factories/records';
import {
  flushTasks,
  installFakeTimers,
  listStoredKeys,
  openTrip,
  setOnline,
  setUpOpenTrip,
  setUpTrip,
  setUpUser,
} from './scenario';

beforeEach(installFakeTimers);

const dinner = buildRevision(buildExpense({ title: 'Dinner' }));
const taxi = buildExpense({ title: 'Taxi' });

describe('a cold start without a network', () => {
  async function restartOffline() {
    const scenario = await setUpTrip({ expenses: [dinner] });
    await setOnline(scenario.ownerPhone, false);
    await scenario.ownerPhone.saveExpenses(scenario.tripId, taxi);
    await flushTasks();
    await scenario.ownerPhone.restartApp();
    return scenario;
  }

  it('lists the trips with balances that include pending changes', async () => {
    const { tripId, ownerPhone } = await restartOffline();

    expect(ownerPhone.getSummary(tripId)).toMatchObject({ expenseCount: 2, netMinor: 120_000 });
  });

  it('opens a trip with its confirmed and pending records', async () => {
    const { tripId, ownerPhone } = await restartOffline();

    await openTrip(ownerPhone, tripId);

    expect(ownerPhone.getExpenseTitles(tripId)).toEqual(['Dinner', 'Taxi']);
  });

  it('pushes the stored outbox on reconnect', async () => {
    const { tripId, ownerPhone, memberPhone } = await restartOffline();
    await openTrip(memberPhone, tripId);

    await setOnline(ownerPhone, true);

    expect(memberPhone.getExpenseTitles(tripId)).toEqual(['Dinner', 'Taxi']);
  });

  it('refuses an action that needs the server', async () => {
    const { tripId, ownerPhone } = await restartOffline();

    const request = ownerPhone.actions.regenerateInvite(tripId);

    await expect(request).rejects.toHaveProperty('failure.reason', 'offline');
  });
});

describe('the push loop', () => {
  async function setUpFailedPush() {
    const scenario = await setUpOpenTrip();
    scenario.ownerPhone.services.backend.isReachable = false;
    await scenario.ownerPhone.saveExpenses(scenario.tripId, taxi);
    await flushTasks();
    return { ...scenario, backend: scenario.ownerPhone.services.backend };
  }

  it('backs off for 2, 4, 8 … 60 s', async () => {
    const { ownerPhone } = await setUpFailedPush();
    const delaysMs: number[] = [];

    while (delaysMs.length < 7) {
      delaysMs.push(Number(ownerPhone.state.nextRetryAt) - Date.now());
      await jest.advanceTimersToNextTimerAsync();
    }

    expect(delaysMs).toEqual([2_000, 4_000, 8_000, 16_000, 32_000, 60_000, 60_000]);
  });

  it('sends no request for a save during the backoff', async () => {
    const { tripId, ownerPhone, backend } = await setUpFailedPush();

    await ownerPhone.saveExpenses(tripId, dinner);
    await flushTasks();

    expect(backend.requestLog.filter((name) => name === 'writeRevisions')).toHaveLength(1);
  });

  it('drains the outbox when a retry succeeds', async () => {
    const { ownerPhone, backend } = await setUpFailedPush();
    backend.isReachable = true;

    await jest.advanceTimersByTimeAsync(2_000);

    expect(ownerPhone.state).toMatchObject({ outbox: [], nextRetryAt: null });
  });

  it('skips the backoff on syncNow', async () => {
    const { ownerPhone, backend } = await setUpFailedPush();
    backend.isReachable = true;

    await ownerPhone.actions.syncNow();

    expect(ownerPhone.state.outbox).toEqual([]);
  });

  it('schedules no retry while offline', async () => {
    const { ownerPhone } = await setUpFailedPush();

    await setOnline(ownerPhone, false);

    expect(ownerPhone.state).toMatchObject({ isOnline: false, nextRetryAt: null });
  });

  it('cancels its retry timer on dispose', async () => {
    const { ownerPhone } = await setUpFailedPush();

    ownerPhone.stores.dispose();
    await flushTasks();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('leaves no listener after dispose', async () => {
    const { ownerPhone, backend } = await setUpFailedPush();

    ownerPhone.stores.dispose();
    await flushTasks();

    expect(backend.listenerCount).toBe(0);
  });

  it('pushes a backlog in batches of 50', async () => {
    const { tripId, ownerPhone } = await setUpTrip();
    const writeSpy = jest.spyOn(ownerPhone.services.backend, 'writeRevisions');

    await ownerPhone.saveExpenses(tripId, ...times(120, () => buildExpense()));
    await flushTasks();

    expect(writeSpy.mock.calls.map(([, writes]) => writes.length)).toEqual([50, 50, 20]);
  });

  it('pushes a backlog in order', async () => {
    const { server, tripId, ownerPhone } = await setUpTrip();
    const expenses = times(120, () => buildExpense());

    await ownerPhone.saveExpenses(tripId, ...expenses);
    await flushTasks();

    expect(server.readRevisions(tripId, 'expenses')).toMatchObject(expenses);
  });

  it('stores a revision once when its acknowledgement is lost', async () => {
    const { server, tripId, ownerPhone } = await setUpTrip();
    ownerPhone.services.backend.lostAcknowledgementCount = 1;

    await ownerPhone.saveExpenses(tripId, taxi);
    await jest.advanceTimersByTimeAsync(2_000);

    expect(server.readRevisions(tripId, 'expenses')).toHaveLength(1);
    expect(ownerPhone.state.outbox).toEqual([]);
  });
});

describe('a full disk', () => {
  it('rejects a save and leaves the state unchanged', async () => {
    const { tripId, ownerPhone } = await setUpOpenTrip();
    const before = ownerPhone.state;
    ownerPhone.services.keyValueStore.isFull = true;

    const save = ownerPhone.saveExpenses(tripId, taxi);

    await expect(save).rejects.toHaveProperty('failure.reason', 'storageFailed');
    expect(ownerPhone.state).toBe(before);
  });

  it('rolls back a save that was partly written', async () => {
    const { tripId, ownerPhone } = await setUpOpenTrip();
    const { keyValueStore } = ownerPhone.services;
    keyValueStore.onBeforeMutation = () => {
      keyValueStore.isFull = listStoredKeys(ownerPhone, '/outbox/').length > 0;
    };

    await expect(ownerPhone.saveExpenses(tripId, taxi, dinner)).rejects.toThrow('storageFailed');

    expect(listStoredKeys(ownerPhone, '/outbox/')).toEqual([]);
  });

  it('lists no trip after a restart if its creation could not be queued', async () => {
    const { phone } = await setUpUser();
    const { keyValueStore } = phone.services;
    keyValueStore.onBeforeMutation = (key) => {
      keyValueStore.isFull = key.includes('/outbox/');
    };
    await expect(phone.actions.createTrip('trip-1', buildTripDetails())).rejects.toThrow(
      'storageFailed',
    );

    await phone.restartApp();

    expect(phone.state.tripSummaries).toEqual({});
  });

  it('receives a revision that it could not store once there is space', async () => {
    const { server, tripId, ownerPhone } = await setUpOpenTrip();
    ownerPhone.services.keyValueStore.isFull = true;
    server.addRevisions(tripId, { expenses: [dinner] });
    await flushTasks();

    ownerPhone.services.keyValueStore.isFull = false;
    // A cursor that advanced to the second revision would skip the first.
    server.clock.advanceBy(10 * CURSOR_OVERLAP_MS);
    server.addRevisions(tripId, { expenses: [buildRevision(taxi)] });
    await jest.advanceTimersByTimeAsync(2_000);

    expect(ownerPhone.getExpenseTitles(tripId)).toEqual(['Dinner', 'Taxi']);
  });
});
