import { millisecondsInDay } from 'date-fns/constants';

import { buildTripDetails } from '../factories/documents';
import { buildExpense, buildRevision } from '../factories/records';
import {
  flushTasks,
  installFakeTimers,
  listStoredKeys,
  setOnline,
  setUpOpenTrip,
  setUpUser,
  type FakePhone,
} from './scenario';

beforeEach(installFakeTimers);

/** The server denies an `updatedAt` that is more than a year ahead. */
const EXCESSIVE_SKEW_MS = 400 * millisecondsInDay;

function getFirstOpId(phone: FakePhone): string {
  const [op] = phone.state.outbox;
  if (!op) throw new Error('the outbox is empty');
  return op.id;
}

describe('a denied revision in a backlog', () => {
  async function setUpFailedOp() {
    const scenario = await setUpOpenTrip();
    const { tripId, ownerPhone } = scenario;
    await setOnline(ownerPhone, false);
    await ownerPhone.saveExpenses(tripId, buildExpense({ title: 'Bus' }));
    ownerPhone.services.clock.advanceBy(EXCESSIVE_SKEW_MS);
    await ownerPhone.saveExpenses(tripId, buildExpense({ title: 'Hotel' }));
    ownerPhone.services.clock.advanceBy(-EXCESSIVE_SKEW_MS);
    await ownerPhone.saveExpenses(tripId, buildExpense({ title: 'Taxi' }));
    await setOnline(ownerPhone, true);
    return { ...scenario, opId: getFirstOpId(ownerPhone) };
  }

  it('blocks no other op', async () => {
    const { tripId, memberPhone } = await setUpFailedOp();

    expect(memberPhone.getExpenseTitles(tripId)).toEqual(['Bus', 'Taxi']);
  });

  it('is excluded from the balances', async () => {
    const { tripId, ownerPhone } = await setUpFailedOp();

    expect(ownerPhone.getSummary(tripId)).toMatchObject({ expenseCount: 2, netMinor: 120_000 });
  });

  it('stays in the outbox as failed after a restart', async () => {
    const { ownerPhone } = await setUpFailedOp();

    await ownerPhone.restartApp();

    expect(ownerPhone.state.outbox).toMatchObject([
      { status: 'failed', failureReason: 'invalidRequest', payload: { title: 'Hotel' } },
    ]);
  });

  it('reaches the other members after retryOp', async () => {
    const { tripId, ownerPhone, memberPhone, opId } = await setUpFailedOp();

    await ownerPhone.actions.retryOp(opId);
    await flushTasks();

    expect(memberPhone.getExpenseTitles(tripId)).toEqual(['Bus', 'Hotel', 'Taxi']);
  });

  it('is removed from the outbox by retryOp', async () => {
    const { ownerPhone, opId } = await setUpFailedOp();

    await ownerPhone.actions.retryOp(opId);
    await flushTasks();

    expect(ownerPhone.state.outbox).toEqual([]);
  });

  it('is queued once if retryOp is called twice', async () => {
    const { server, tripId, ownerPhone, opId } = await setUpFailedOp();

    await Promise.all([ownerPhone.actions.retryOp(opId), ownerPhone.actions.retryOp(opId)]);
    await flushTasks();

    expect(server.readRevisions(tripId, 'expenses')).toHaveLength(3);
  });

  it('is removed from storage by discardOp', async () => {
    const { ownerPhone, opId } = await setUpFailedOp();

    await ownerPhone.actions.discardOp(opId);

    expect(listStoredKeys(ownerPhone, '/outbox/')).toEqual([]);
  });
});

describe('a denied edit', () => {
  it('keeps its baseRevisionId when it is retried after another member’s edit', async () => {
    const dinner = buildRevision(buildExpense({ title: 'Dinner' }));
    const { server, tripId, ownerPhone, memberPhone } = await setUpOpenTrip({ expenses: [dinner] });
    ownerPhone.services.backend.nextFailure = { reason: 'invalidRequest' };
    await ownerPhone.saveExpenses(tripId, { ...dinner, title: 'Thali' });
    await memberPhone.saveExpenses(tripId, { ...dinner, title: 'Supper' });
    await flushTasks();

    await ownerPhone.actions.retryOp(getFirstOpId(ownerPhone));
    await flushTasks();

    expect(server.readRevisions(tripId, 'expenses')).toMatchObject([
      { title: 'Dinner' },
      { title: 'Supper' },
      { title: 'Thali', baseRevisionId: dinner.revisionId },
    ]);
  });

  it('keeps a null baseRevisionId when another member has titled the same day', async () => {
    const { server, tripId, ownerPhone, memberPhone } = await setUpOpenTrip();
    const saveDayTitle = (phone: FakePhone, title: string) =>
      phone.actions.saveRecords(tripId, [
        { collection: 'days', record: { id: '2027-03-14', title } },
      ]);
    ownerPhone.services.backend.nextFailure = { reason: 'invalidRequest' };
    await saveDayTitle(ownerPhone, 'Kaza');
    await saveDayTitle(memberPhone, 'Kibber');
    await flushTasks();

    await ownerPhone.actions.retryOp(getFirstOpId(ownerPhone));
    await flushTasks();

    expect(server.readRevisions(tripId, 'days')).toMatchObject([
      { title: 'Kibber' },
      { title: 'Kaza', baseRevisionId: null },
    ]);
  });
});

describe('a denied trip creation', () => {
  const tripId = 'trip-1';

  async function setUpFailedCreation() {
    const { server, phone } = await setUpUser();
    await setOnline(phone, false);
    await phone.actions.createTrip(tripId, buildTripDetails());
    await phone.saveExpenses(tripId, buildExpense({ title: 'Bus' }));
    phone.services.backend.nextFailure = { reason: 'invalidRequest' };
    await setOnline(phone, true);
    return { server, phone, opId: getFirstOpId(phone) };
  }

  it('keeps the ops that depend on it pending', async () => {
    const { phone } = await setUpFailedCreation();

    expect(phone.state.outbox).toMatchObject([
      { entity: 'newTrip', status: 'failed' },
      { entity: 'expenses', status: 'pending' },
    ]);
  });

  it('does not block another trip', async () => {
    const { server, phone } = await setUpFailedCreation();

    await phone.actions.createTrip('trip-2', buildTripDetails());
    await flushTasks();

    expect(server.readTrips()).toMatchObject([{ id: 'trip-2' }]);
  });

  it('pushes the dependent ops after retryOp', async () => {
    const { server, phone, opId } = await setUpFailedCreation();

    await phone.actions.retryOp(opId);
    await flushTasks();

    expect(server.readRevisions(tripId, 'expenses')).toMatchObject([{ title: 'Bus' }]);
  });

  it('removes the trip and its ops on discardOp', async () => {
    const { phone, opId } = await setUpFailedCreation();

    await phone.actions.discardOp(opId);

    expect(phone.state.tripSummaries).toEqual({});
    expect(phone.state.outbox).toEqual([]);
  });
});

describe('a denied trip update', () => {
  async function setUpOfflineRename() {
    const scenario = await setUpOpenTrip();
    await setOnline(scenario.ownerPhone, false);
    await scenario.ownerPhone.actions.updateTrip(scenario.tripId, { name: 'Kinnaur' });
    return scenario;
  }

  it('is dropped if a newer update supersedes it', async () => {
    const { server, tripId, ownerPhone } = await setUpOfflineRename();
    server.updateTrip(tripId, { name: 'Ladakh', updatedAt: Date.now() + 1 });

    await setOnline(ownerPhone, true);

    expect(ownerPhone.getTrip(tripId).trip.name).toBe('Ladakh');
    expect(ownerPhone.state.outbox).toEqual([]);
  });

  it('fails with notOwner after a transfer of ownership', async () => {
    const { server, tripId, ownerPhone } = await setUpOfflineRename();
    server.callFunction('user-a', 'transferOwnership', { tripId, userId: 'user-b' });

    await setOnline(ownerPhone, true);

    expect(ownerPhone.state.outbox).toMatchObject([{ failureReason: 'notOwner' }]);
  });
});
