import { screen } from '@testing-library/react-native';

import { buildExpense, buildRevision } from '@test/factories/records';
import * as headless from '@test/sync/scenario';

import { openTrip } from './support/actions';
import { createSignedInPhone, launchApp, restartApp, seedTrip, setOnline } from './support/app';
import { addExpense } from './support/expenses';
import { openExpenseListOffline } from './support/offline';

describe('Airplane mode', () => {
  it('check 8: an expense added offline appears at once, marked as not synced', async () => {
    await openExpenseListOffline();

    await addExpense('Tea', '60');

    expect(screen.getByText('Tea')).toBeOnTheScreen();
    expect(screen.getByLabelText('Not synced yet')).toBeOnTheScreen();
  });

  it('check 8: an expense added offline reaches a second member on reconnecting', async () => {
    const { server, services, trip, rohan } = await openExpenseListOffline();
    const secondPhone = await headless.launchSignedIn(server, rohan);
    await headless.openTrip(secondPhone, trip.id);
    await addExpense('Tea', '60');
    expect(secondPhone.getExpenseTitles(trip.id)).toEqual([]);

    await setOnline(services, true);

    expect(secondPhone.getExpenseTitles(trip.id)).toEqual(['Tea']);
  });

  it('counts the changes that are saved on the phone', async () => {
    await openExpenseListOffline();

    await addExpense('Tea', '60');
    await addExpense('Tea', '60');

    expect(screen.getByText('Offline. 2 changes are saved on this phone.')).toBeOnTheScreen();
  });

  it('removes the banner and the marker after reconnecting', async () => {
    const { services } = await openExpenseListOffline();
    await addExpense('Tea', '60');

    await setOnline(services, true);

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
    const { services } = await openExpenseListOffline();

    await restartApp(services);

    expect(screen.getByText('Offline. Changes will sync later.')).toBeOnTheScreen();
  });

  it('keeps an unsynced expense', async () => {
    const { services } = await openExpenseListOffline();
    await addExpense('Tea', '60');

    await restartApp(services);
    await openTrip('Expenses');

    expect(screen.getByText('Tea')).toBeOnTheScreen();
  });
});
