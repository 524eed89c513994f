import { screen } from '@testing-library/react-native';

import { getReceiptsKey } from '@/storage/receiptKeys';
import { createStores } from '@/store/createStores';
import { buildExpense, buildRevision } from '@test/factories/records';
import type { FakeServices } from '@test/fakes/fakeServices';

import { pressButton, pressControl } from './support/actions';
import { createSignedInPhone, launchApp, seedTrip, setOnline } from './support/app';

const DELETE_LABEL = 'Delete my account and data';

async function storeReceipt(services: FakeServices, tripId: string, expenseId: string) {
  const photo = await services.receiptStore.save('file:///cache/camera.jpg');
  const stores = await createStores(services);
  await stores.session.getState().account?.localValues.setValue(getReceiptsKey(tripId), {
    [expenseId]: [{ ...photo, expenseId, addedAt: 1 }],
  });
  stores.dispose();
}

/** Asha paid ₹900 for three. The user's phone holds a receipt of that expense. */
async function openSettings(userName: 'asha' | 'rohan' = 'asha') {
  const group = seedTrip();
  const expense = buildExpense();
  group.server.addRevisions(group.trip.id, { expenses: [buildRevision(expense)] });
  const services = await createSignedInPhone(group.server, group[userName]);
  await storeReceipt(services, group.trip.id, expense.id);
  await launchApp(services);
  await pressControl('tab', 'Settings');
  return { ...group, services };
}

async function openDeletion(userName?: 'asha' | 'rohan') {
  const group = await openSettings(userName);
  await pressButton(DELETE_LABEL);
  return group;
}

async function confirmDeletion() {
  await pressButton(DELETE_LABEL);
  await pressButton('Delete forever');
}

describe('Before deletion', () => {
  it.each([
    ['asha', 'You are owed ₹600'],
    ['rohan', 'You owe ₹300'],
  ] as const)('shows the open balance of %s', async (userName, expectedText) => {
    await openDeletion(userName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("leads from an open balance to the trip's balances", async () => {
    await openDeletion();

    await pressButton('You are owed ₹600');

    expect(screen.getByRole('tab', { name: 'Balances' })).toBeSelected();
  });

  it('offers an export of all trips', async () => {
    await openDeletion();

    await pressButton('Export my trips first');

    expect(screen.getByRole('button', { name: 'What to export: All trips' })).toBeOnTheScreen();
  });

  it('warns that unsynced changes will be lost', async () => {
    const { services } = await openSettings();
    services.backend.isReachable = false;
    await pressControl('tab', 'Dark');

    await pressButton(DELETE_LABEL);

    expect(screen.getByText('1 change hasn’t synced and will be lost.')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { services } = await openDeletion();

    await setOnline(services, false);

    expect(screen.getByRole('button', { name: DELETE_LABEL })).toBeDisabled();
  });

  it('keeps the account after cancellation', async () => {
    const { server, asha } = await openDeletion();
    await pressButton(DELETE_LABEL);

    await pressButton('Cancel');

    expect(server.readProfile(asha.id)).toEqual(asha);
  });
});

describe('Deletion', () => {
  it('removes the profile from the server', async () => {
    const { server, asha } = await openDeletion();

    await confirmDeletion();

    expect(server.readProfile(asha.id)).toBeUndefined();
  });

  it('returns to sign-in with a confirmation', async () => {
    await openDeletion();

    await confirmDeletion();

    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
  });

  it('leaves nothing about the user or their trips in storage', async () => {
    const { services } = await openDeletion();

    await confirmDeletion();

    expect([...services.keyValueStore.entries].join()).not.toMatch(/user-a|asha|spiti|dinner/i);
  });

  it('removes the receipt photos', async () => {
    const { services } = await openDeletion();

    await confirmDeletion();

    expect(services.receiptStore.files.size).toBe(0);
  });
});

describe('A failed deletion', () => {
  async function failDeletion() {
    const group = await openDeletion();
    group.services.backend.nextFailure = { reason: 'unreachable' };
    await confirmDeletion();
    return group;
  }

  it('shows the error', async () => {
    await failDeletion();

    expect(screen.getByText(/We can’t reach Kafila/)).toBeOnTheScreen();
  });

  it('keeps the receipt photos', async () => {
    const { services } = await failDeletion();

    expect(services.receiptStore.files.size).toBe(1);
  });

  it('can be retried', async () => {
    const { server, asha } = await failDeletion();

    await confirmDeletion();

    expect(server.readProfile(asha.id)).toBeUndefined();
  });
});
