import { millisecondsInHour } from 'date-fns/constants';

import { SCHEMA_VERSION } from '@/domain/schemas/revisions';
import { CURSOR_OVERLAP_MS } from '@/sync/cursor';

import { buildExpense, buildRevision } from '../factories/records';
import {
  flushTasks,
  installFakeTimers,
  launchSignedIn,
  listStoredKeys,
  openTrip,
  setOnline,
  setUpOpenTrip,
  setUpTrip,
} from './scenario';

beforeEach(installFakeTimers);

const dinner = buildRevision(buildExpense({ title: 'Dinner' }));
const taxi = buildRevision(buildExpense({ title: 'Taxi' }));

describe('the trip list', () => {
  it('launches and catches up without reading a revision page', async () => {
    const { ownerPhone } = await setUpTrip({ expenses: [dinner] });
    const { keyValueStore } = ownerPhone.services;
    keyValueStore.clearLogs();

    await ownerPhone.restartApp();
    await flushTasks();

    expect(keyValueStore.readLog.filter((key) => key.includes('/pages/'))).toEqual([]);
  });

  it('updates the balance of a closed trip on foreground', async () => {
    const { server, tripId, memberPhone } = await setUpTrip({ expenses: [dinner] });
    server.addRevisions(tripId, { expenses: [taxi] });

    memberPhone.services.lifecycle.emitForeground();
    await flushTasks();

    expect(memberPhone.getSummary(tripId)?.netMinor).toBe(-60_000);
  });

  it('receives a revision that committed late, with a syncedAt below the cursor', async () => {
    const { server, tripId, memberPhone } = await setUpTrip({ expenses: [dinner] });
    server.clock.advanceBy(-CURSOR_OVERLAP_MS / 2);
    server.addRevisions(tripId, { expenses: [taxi] });

    await memberPhone.actions.syncNow();

    expect(memberPhone.getSummary(tripId)?.expenseCount).toBe(2);
  });

  it('recomputes the balance when another member delegates to the user', async () => {
    const { server, tripId, memberPhone } = await setUpTrip({ expenses: [dinner] });
    server.updateMember(tripId, 'user-c', { delegateId: 'user-b' });

    await memberPhone.actions.syncNow();

    expect(memberPhone.getSummary(tripId)?.netMinor).toBe(-60_000);
  });

  it('recomputes a stored balance that omits a pending op', async () => {
    const { tripId, ownerPhone } = await setUpTrip();
    const { keyValueStore } = ownerPhone.services;
    await setOnline(ownerPhone, false);
    keyValueStore.onBeforeMutation = (key) => {
      keyValueStore.isFull = !key.includes('/outbox/');
    };
    await ownerPhone.saveExpenses(tripId, dinner);

    await ownerPhone.restartApp();
    await flushTasks();

    expect(ownerPhone.getSummary(tripId)?.netMinor).toBe(60_000);
  });

  it('downloads an archived trip on a new phone', async () => {
    const { server, tripId, owner } = await setUpTrip({ expenses: [dinner] });
    server.updateTrip(tripId, { status: 'archived' });

    const newPhone = await launchSignedIn(server, owner);

    expect(newPhone.getSummary(tripId)?.netMinor).toBe(60_000);
  });

  it('resolves syncNow after a timeout if the listeners deliver no snapshot', async () => {
    const { ownerPhone } = await setUpTrip();
    ownerPhone.services.backend.setListenersPaused(true);

    const sync = ownerPhone.actions.syncNow();
    await jest.advanceTimersToNextTimerAsync();

    await expect(sync).resolves.toBeUndefined();
  });
});

describe('openTrip', () => {
  it('listens while any caller has the trip open', async () => {
    const { server, tripId, ownerPhone } = await setUpOpenTrip();
    const closeTrip = await openTrip(ownerPhone, tripId);

    closeTrip();
    server.addRevisions(tripId, { expenses: [dinner] });
    await flushTasks();

    expect(ownerPhone.getExpenseTitles(tripId)).toEqual(['Dinner']);
  });

  it('stops its listeners when the last caller closes the trip', async () => {
    const { tripId, ownerPhone } = await setUpTrip();
    const { listenerCount } = ownerPhone.services.backend;
    const closeTrip = await openTrip(ownerPhone, tripId);

    closeTrip();

    expect(ownerPhone.services.backend.listenerCount).toBe(listenerCount);
  });

  it('skips a revision whose shares do not sum to its amount', async () => {
    const { tripId, ownerPhone } = await setUpOpenTrip({
      expenses: [{ ...dinner, amountMinor: 100 }, taxi],
    });

    expect(ownerPhone.getExpenseTitles(tripId)).toEqual(['Taxi']);
  });
});

describe('an unreadable page', () => {
  async function setUpCorruptPage() {
    const scenario = await setUpTrip({ expenses: [dinner] });
    const { server, tripId, ownerPhone } = scenario;
    server.clock.advanceBy(millisecondsInHour);
    server.addRevisions(tripId, { expenses: [taxi] });
    await ownerPhone.actions.syncNow();
    await setOnline(ownerPhone, false);
    for (const key of listStoredKeys(ownerPhone, '/pages/')) {
      ownerPhone.services.keyValueStore.entries.set(key, '[{"id":');
    }
    await ownerPhone.restartApp();
    return scenario;
  }

  it('makes the balance unknown while offline', async () => {
    const { tripId, ownerPhone } = await setUpCorruptPage();

    await openTrip(ownerPhone, tripId);

    expect(ownerPhone.getSummary(tripId)?.netMinor).toBeNull();
  });

  it('is fetched again', async () => {
    const { tripId, ownerPhone } = await setUpCorruptPage();
    await setOnline(ownerPhone, true);

    await openTrip(ownerPhone, tripId);

    expect(ownerPhone.getExpenseTitles(tripId)).toEqual(['Dinner', 'Taxi']);
  });

  it('is fetched again when a catch-up finds it', async () => {
    const { server, tripId, ownerPhone } = await setUpCorruptPage();
    server.addRevisions(tripId, { expenses: [buildRevision(buildExpense())] });

    await setOnline(ownerPhone, true);

    expect(ownerPhone.getSummary(tripId)).toMatchObject({ expenseCount: 3, netMinor: 180_000 });
  });
});

describe('a revision with a newer schemaVersion', () => {
  async function setUpNewerRevision() {
    const scenario = await setUpOpenTrip();
    const newerRevision = { ...dinner, schemaVersion: SCHEMA_VERSION + 1 };
    scenario.server.addDocuments(scenario.tripId, 'expenses', [newerRevision]);
    await flushTasks();
    return scenario;
  }

  it('requires an update', async () => {
    const { tripId, ownerPhone } = await setUpNewerRevision();

    expect(ownerPhone.getTrip(tripId).isUpdateRequired).toBe(true);
  });

  it('keeps the balance unknown after a restart', async () => {
    const { tripId, ownerPhone } = await setUpNewerRevision();

    await ownerPhone.restartApp();

    expect(ownerPhone.getSummary(tripId)?.netMinor).toBeNull();
  });

  it('does not advance the cursor when later revisions arrive', async () => {
    const { server, tripId, ownerPhone } = await setUpNewerRevision();
    server.clock.advanceBy(millisecondsInHour);
    server.addRevisions(tripId, { expenses: [taxi] });
    await flushTasks();
    const listenToRevisions = jest.spyOn(ownerPhone.services.backend, 'listenToRevisions');

    await ownerPhone.restartApp();
    await flushTasks();

    expect(listenToRevisions).toHaveBeenCalledWith(
      { tripId, collection: 'expenses', minSyncedAt: 0 },
      expect.anything(),
    );
  });
});
