import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import times from 'lodash/times';

import { MAX_EXPENSE_COUNT } from '@/domain/limits';

import { buildExpense, buildRevision } from '../factories/records';
import { flushTasks, installFakeTimers, setOnline, setUpOpenTrip, setUpTrip } from './scenario';

beforeEach(installFakeTimers);

const dinner = buildRevision(buildExpense({ title: 'Dinner' }));

describe('saveRecords', () => {
  it('delivers an expense to another member’s open trip', async () => {
    const { tripId, ownerPhone, memberPhone } = await setUpOpenTrip();

    await ownerPhone.saveExpenses(tripId, buildExpense({ amountMinor: 90_000 }));
    await flushTasks();

    expect(memberPhone.getTrip(tripId).balances.netBalances.get('user-b')).toBe(-30_000);
  });

  it('saves to a trip that is not open', async () => {
    const { server, tripId, ownerPhone } = await setUpTrip({ expenses: [dinner] });

    await ownerPhone.saveExpenses(tripId, { ...dinner, title: 'Thali' });
    await flushTasks();

    expect(server.readRevisions(tripId, 'expenses')[1]).toMatchObject({
      title: 'Thali',
      baseRevisionId: dinner.revisionId,
    });
  });

  it('marks a record that is saved offline as unsynced', async () => {
    const { tripId, ownerPhone } = await setUpOpenTrip();
    await setOnline(ownerPhone, false);

    await ownerPhone.saveExpenses(tripId, dinner);

    expect([...ownerPhone.getTrip(tripId).unsyncedRecordIds]).toEqual([dinner.id]);
  });

  it('marks a record as synced once the server confirms it', async () => {
    const { tripId, ownerPhone } = await setUpOpenTrip();
    await setOnline(ownerPhone, false);
    await ownerPhone.saveExpenses(tripId, dinner);

    await setOnline(ownerPhone, true);

    expect([...ownerPhone.getTrip(tripId).unsyncedRecordIds]).toEqual([]);
  });

  it('replaces the current revision although the phone’s clock is behind', async () => {
    const { tripId, ownerPhone, memberPhone } = await setUpOpenTrip({
      expenses: [{ ...dinner, updatedAt: Date.now() }],
    });
    memberPhone.services.clock.advanceBy(-millisecondsInDay);

    await memberPhone.saveExpenses(tripId, { ...dinner, title: 'Thali' });
    await flushTasks();

    expect(ownerPhone.getExpenseTitles(tripId)).toEqual(['Thali']);
  });

  it('applies several changes of one record in their order', async () => {
    const { tripId, ownerPhone } = await setUpOpenTrip();
    const edits = times(20, (index) => ({ ...dinner, title: `Edit ${index}` }));

    await ownerPhone.saveExpenses(tripId, ...edits);

    expect(ownerPhone.getExpenseTitles(tripId)).toEqual(['Edit 19']);
  });

  it('restores a deleted record when its tombstone is saved', async () => {
    const tombstone = { ...dinner, deleted: true };
    const { tripId, ownerPhone } = await setUpOpenTrip({ expenses: [tombstone] });

    await ownerPhone.saveExpenses(tripId, tombstone);

    expect(ownerPhone.getExpenseTitles(tripId)).toEqual(['Dinner']);
  });

  it.each([
    ['shares that do not sum to the amount', { ...dinner, amountMinor: 100 }],
    ['a currency other than the trip’s', buildExpense({ currency: 'USD' })],
  ])('saves nothing if one expense has %s', async (_description, invalidExpense) => {
    const { tripId, ownerPhone } = await setUpOpenTrip();

    const save = ownerPhone.saveExpenses(tripId, buildExpense(), invalidExpense);

    await expect(save).rejects.toHaveProperty('failure.reason', 'invalidRequest');
    expect(ownerPhone.getExpenseTitles(tripId)).toEqual([]);
  });
});

describe('a save whose baseRevisionId is not the current revision', () => {
  async function saveStaleEdit() {
    const newerEdit = buildRevision({ ...dinner, title: 'Supper' }, { updatedAt: Date.now() + 1 });
    const scenario = await setUpOpenTrip({ expenses: [dinner, newerEdit] });
    const record = { ...dinner, title: 'Thali' };
    await scenario.ownerPhone.actions.saveRecords(scenario.tripId, [
      { collection: 'expenses', record, baseRevisionId: dinner.revisionId },
    ]);
    return scenario;
  }

  it('replaces the current revision', async () => {
    const { tripId, ownerPhone } = await saveStaleEdit();

    expect(ownerPhone.getExpenseTitles(tripId)).toEqual(['Thali']);
  });

  it('keeps its baseRevisionId', async () => {
    const { tripId, ownerPhone } = await saveStaleEdit();

    expect(ownerPhone.getTrip(tripId).records.expenses).toMatchObject([
      { baseRevisionId: dinner.revisionId },
    ]);
  });
});

describe('a trip with MAX_EXPENSE_COUNT expenses', () => {
  const expenses = [dinner, ...times(MAX_EXPENSE_COUNT - 1, () => buildRevision(buildExpense()))];

  it('refuses another expense', async () => {
    const { tripId, ownerPhone } = await setUpTrip({ expenses });

    const save = ownerPhone.saveExpenses(tripId, buildExpense());

    await expect(save).rejects.toHaveProperty('failure.reason', 'tooManyExpenses');
  });

  it('accepts an edit', async () => {
    const { tripId, ownerPhone } = await setUpOpenTrip({ expenses });

    await ownerPhone.saveExpenses(tripId, { ...dinner, title: 'Thali' });

    expect(ownerPhone.getExpenseTitles(tripId)).toContain('Thali');
  });
});

describe('object identity', () => {
  it('keeps what a save does not change', async () => {
    const { tripId, ownerPhone } = await setUpOpenTrip({ expenses: [dinner] });
    const before = ownerPhone.getTrip(tripId);

    await ownerPhone.saveExpenses(tripId, buildExpense());
    await flushTasks();

    const after = ownerPhone.getTrip(tripId);
    expect(after.records.expenses[0]).toBe(before.records.expenses[0]);
    expect(after.records.activities).toBe(before.records.activities);
    expect(after.roster).toBe(before.roster);
    expect(after.trip).toBe(before.trip);
  });

  it('keeps the records and balances when the server confirms a save', async () => {
    const { tripId, ownerPhone } = await setUpOpenTrip();
    await setOnline(ownerPhone, false);
    await ownerPhone.saveExpenses(tripId, dinner);
    const before = ownerPhone.getTrip(tripId);

    await setOnline(ownerPhone, true);

    expect(ownerPhone.getTrip(tripId).records).toBe(before.records);
    expect(ownerPhone.getTrip(tripId).balances).toBe(before.balances);
  });

  it('keeps the whole state through a sync that finds no change', async () => {
    const { ownerPhone } = await setUpTrip({ expenses: [dinner] });
    const before = ownerPhone.state;

    await ownerPhone.actions.syncNow();

    expect(ownerPhone.state).toBe(before);
  });
});

describe('offline changes on several phones', () => {
  async function setUpOfflinePhones() {
    const scenario = await setUpOpenTrip({ expenses: [dinner] });
    const phones = [scenario.memberPhone, scenario.ownerPhone];
    for (const phone of phones) await setOnline(phone, false);
    async function reconnectPhones() {
      for (const phone of phones) await setOnline(phone, true);
    }
    return { ...scenario, phones, reconnectPhones };
  }

  /** The owner corrects the amount, and the member corrects the title a minute later. */
  async function setUpConcurrentEdits() {
    const scenario = await setUpOfflinePhones();
    const { tripId, ownerPhone, memberPhone } = scenario;
    const ownerEdit = buildExpense({ id: dinner.id, amountMinor: 120_000 });
    await ownerPhone.saveExpenses(tripId, ownerEdit);
    await jest.advanceTimersByTimeAsync(millisecondsInMinute);
    await memberPhone.saveExpenses(tripId, { ...dinner, title: 'Thali' });
    await scenario.reconnectPhones();
    return { ...scenario, ownerEdit };
  }

  it('keeps three identical expenses as three records', async () => {
    const { tripId, ownerPhone, phones, reconnectPhones } = await setUpOfflinePhones();
    for (const tea of times(3, () => buildExpense({ title: 'Tea', amountMinor: 6_000 }))) {
      await ownerPhone.saveExpenses(tripId, tea);
    }

    await reconnectPhones();

    for (const phone of phones) {
      expect(phone.getExpenseTitles(tripId)).toEqual(['Dinner', 'Tea', 'Tea', 'Tea']);
    }
  });

  it('removes an expense from the balances once when two phones delete it', async () => {
    const { tripId, phones, reconnectPhones } = await setUpOfflinePhones();
    for (const phone of phones) await phone.deleteExpense(tripId, dinner);

    await reconnectPhones();

    expect(phones.map((phone) => phone.getSummary(tripId)?.netMinor)).toEqual([0, 0]);
  });

  it('shows the later of two concurrent edits on every phone', async () => {
    const { tripId, phones } = await setUpConcurrentEdits();

    for (const phone of phones) {
      expect(phone.getTrip(tripId).records.expenses).toMatchObject([
        { title: 'Thali', amountMinor: 90_000 },
      ]);
    }
  });

  it('keeps both concurrent edits in the history with their common base', async () => {
    const { tripId, ownerPhone } = await setUpConcurrentEdits();

    const edits = ownerPhone
      .getTrip(tripId)
      .revisions.expenses.filter((revision) => revision.baseRevisionId === dinner.revisionId);

    expect(edits.map((edit) => edit.authorId).sort()).toEqual(['user-a', 'user-b']);
  });

  it('lets the author restore a replaced edit', async () => {
    const { tripId, ownerPhone, memberPhone, ownerEdit } = await setUpConcurrentEdits();

    await ownerPhone.saveExpenses(tripId, ownerEdit);
    await flushTasks();

    expect(memberPhone.getTrip(tripId).records.expenses).toMatchObject([{ amountMinor: 120_000 }]);
  });
});
