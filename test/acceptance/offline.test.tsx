import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Profile } from '@/domain/schemas/documents';
import { buildExpense, buildRevision } from '@test/factories/records';
import type { FakeServer } from '@test/fakes/fakeServer';
import * as headless from '@test/sync/scenario';

import { enterText, openTrip, pressButton } from './support/actions';
import {
  advanceTime,
  applyEvent,
  createSignedInPhone,
  launchApp,
  restartApp,
  seedTrip,
} from './support/app';
import { addExpense } from './support/expenses';
import { openExpenses, readExpenseTitles } from './support/offline';

async function signIn(server: FakeServer, { phoneOrEmail }: Profile) {
  await enterText('Phone number or e-mail', phoneOrEmail);
  await pressButton('Send code');
  await enterText('Sign-in code', server.readLatestCode(phoneOrEmail));
}

describe('Airplane mode', () => {
  it('check 8: an expense added offline appears at once, marked as not synced', async () => {
    await openExpenses({ isOnline: false });

    await addExpense('Tea', '60');

    expect(screen.getByText('Tea')).toBeOnTheScreen();
    expect(screen.getByLabelText('Not synced yet')).toBeOnTheScreen();
  });

  it('check 8: an expense added offline reaches a second member on reconnecting', async () => {
    const { server, services, trip, rohan } = await openExpenses({ isOnline: false });
    const secondPhone = await headless.launchSignedIn(server, rohan);
    await headless.openTrip(secondPhone, trip.id);
    await addExpense('Tea', '60');
    expect(secondPhone.getExpenseTitles(trip.id)).toEqual([]);

    await applyEvent(() => services.network.setOnline(true));

    expect(secondPhone.getExpenseTitles(trip.id)).toEqual(['Tea']);
  });

  it('counts the changes that are saved on the phone', async () => {
    await openExpenses({ isOnline: false });

    await addExpense('Tea', '60');
    await addExpense('Tea', '60');

    expect(screen.getByText('Offline. 2 changes are saved on this phone.')).toBeOnTheScreen();
  });

  it('removes the banner and the marker after reconnecting', async () => {
    const { services } = await openExpenses({ isOnline: false });
    await addExpense('Tea', '60');

    await applyEvent(() => services.network.setOnline(true));

    expect(screen.queryByText(/^Offline/)).toBeNull();
    expect(screen.queryByLabelText('Not synced yet')).toBeNull();
  });
});

describe('Cold start offline', () => {
  it('opens a stored trip that was never opened online', async () => {
    const { server, trip, asha } = seedTrip();
    server.addRevisions(trip.id, { expenses: [buildRevision(buildExpense({ title: 'Dinner' }))] });
    const services = await createSignedInPhone(server, asha);
    services.network.setOnline(false);

    await launchApp(services);
    await openTrip('Expenses');

    expect(screen.getByText('Dinner')).toBeOnTheScreen();
  });

  it('shows the offline banner on the trip list', async () => {
    const { services } = await openExpenses({ isOnline: false });

    await restartApp(services);

    expect(screen.getByText('Offline. Changes will sync later.')).toBeOnTheScreen();
  });

  it('keeps an unsynced expense', async () => {
    const { services } = await openExpenses({ isOnline: false });
    await addExpense('Tea', '60');

    await restartApp(services);
    await openTrip('Expenses');

    expect(screen.getByText('Tea')).toBeOnTheScreen();
  });
});

describe('Expired session', () => {
  async function expireWithUnsyncedExpense() {
    const scenario = await openExpenses({ isOnline: false });
    await addExpense('Tea', '60');
    scenario.server.expireSessions(scenario.asha.id);
    await applyEvent(() => scenario.services.network.setOnline(true));
    await advanceTime(millisecondsInMinute);
    return scenario;
  }

  it('leads to sign-in', async () => {
    await expireWithUnsyncedExpense();

    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('pushes the outbox after the user signs in again', async () => {
    const scenario = await expireWithUnsyncedExpense();

    await signIn(scenario.server, scenario.asha);

    expect(readExpenseTitles(scenario)).toEqual(['Tea']);
  });

  it('shows another account none of the stored trips', async () => {
    const { server } = await expireWithUnsyncedExpense();

    await signIn(server, server.addUser({ displayName: 'Gurpreet' }));

    expect(screen.getByRole('button', { name: 'Create your first trip' })).toBeOnTheScreen();
  });

  it('neither shows nor pushes the outbox for another member of the trip', async () => {
    const scenario = await expireWithUnsyncedExpense();

    await signIn(scenario.server, scenario.rohan);
    await openTrip('Expenses');

    expect(screen.queryByText('Tea')).toBeNull();
    expect(readExpenseTitles(scenario)).toEqual([]);
  });
});

describe('Full disk', () => {
  async function saveOnFullDisk() {
    const scenario = await openExpenses();
    scenario.services.keyValueStore.isFull = true;
    await addExpense('Tea', '60');
    return scenario;
  }

  it('keeps the expense form open with an error', async () => {
    await saveOnFullDisk();

    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tea');
  });

  it('saves the expense once when space is available again', async () => {
    const scenario = await saveOnFullDisk();
    scenario.services.keyValueStore.isFull = false;

    await pressButton('Save');

    expect(readExpenseTitles(scenario)).toEqual(['Tea']);
  });
});
