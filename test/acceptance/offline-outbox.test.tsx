import { screen, within } from '@testing-library/react-native';

import { buildExpense } from '@test/factories/records';
import { Phone } from '@test/sync/phone';

import { pressButton } from './support/actions';
import { advanceTime, createSignedInPhone, launchApp, seedTrip, setOnline } from './support/app';
import { openExpenseList } from './support/expenseList';
import { addExpense } from './support/expenses';
import { readExpenseTitles } from './support/offline';

const PENDING_MESSAGE = '1 change is waiting.';
const PENDING_PROMISE = new Promise<void>(() => undefined);

function getOutboxSheet() {
  return within(screen.getByLabelText('Changes on this phone'));
}

/** Launches Rohan's phone offline, with the expenses "Tea 1" to "Tea <opCount>" in its outbox. */
async function launchWithBacklog(opCount: number) {
  const group = seedTrip();
  const services = await createSignedInPhone(group.server, group.rohan);
  services.network.setOnline(false);
  const phone = await Phone.launch(services);
  const expenses = Array.from({ length: opCount }, (_, index) =>
    buildExpense({ title: `Tea ${index + 1}` }),
  );
  await phone.saveExpenses(group.trip.id, ...expenses);
  phone.stores.dispose();
  await launchApp(services);
  return { ...group, services };
}

describe('Retry chip', () => {
  async function saveWhileUnreachable() {
    const scenario = await openExpenseList();
    scenario.services.backend.isReachable = false;
    await addExpense('Tea', '60');
    return scenario;
  }

  it('is absent during the first attempt of an online save', async () => {
    const { services } = await openExpenseList();
    services.backend.writeRevisions = () => PENDING_PROMISE;

    await addExpense('Tea', '60');

    expect(screen.getByLabelText('Not synced yet')).toBeOnTheScreen();
    expect(screen.queryByText(PENDING_MESSAGE)).toBeNull();
  });

  it('shows a backoff that doubles from 2 s to 60 s', async () => {
    await saveWhileUnreachable();

    for (const seconds of [2, 4, 8, 16, 32, 60, 60]) {
      expect(screen.getByText(`Retry in ${seconds} s`)).toBeOnTheScreen();
      await advanceTime(seconds * 1000);
    }
  });

  it('counts down each second', async () => {
    await saveWhileUnreachable();

    await advanceTime(1000);

    expect(screen.getByText('Retry in 1 s')).toBeOnTheScreen();
  });

  it('pushes at once when pressed', async () => {
    const scenario = await saveWhileUnreachable();
    scenario.services.backend.isReachable = true;

    await pressButton('Retry now');

    expect(readExpenseTitles(scenario)).toEqual(['Tea']);
    expect(screen.queryByText(PENDING_MESSAGE)).toBeNull();
  });

  it('stays on screen during a retry', async () => {
    const { services } = await saveWhileUnreachable();
    services.backend.writeRevisions = () => PENDING_PROMISE;

    await advanceTime(2000);

    expect(screen.getByText(PENDING_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Syncing…' })).toBeDisabled();
  });
});

describe('Pending ops', () => {
  it('describes each op', async () => {
    await launchWithBacklog(1);

    await pressButton(/^Offline/);

    expect(getOutboxSheet().getByText('Tea 1')).toBeOnTheScreen();
    expect(getOutboxSheet().getByText('Added · Spiti Valley · Today, 12:10')).toBeOnTheScreen();
  });

  it('renders one page of a backlog of 500 ops', async () => {
    await launchWithBacklog(500);

    await pressButton('Offline. 500 changes are saved on this phone.');

    expect(getOutboxSheet().getAllByText(/^Tea/)).toHaveLength(20);
  });

  it('shows the next page on request', async () => {
    await launchWithBacklog(21);
    await pressButton(/^Offline/);

    await pressButton('Show more');

    expect(getOutboxSheet().getAllByText(/^Tea/)).toHaveLength(21);
  });
});

describe('Failed ops', () => {
  async function openRejectedOp() {
    const scenario = await launchWithBacklog(1);
    scenario.services.backend.nextFailure = { reason: 'invalidRequest' };
    await setOnline(scenario.services, true);
    await pressButton('1 change couldn’t be synced.');
    return scenario;
  }

  async function openOpsAfterRemoval() {
    const { server, services, trip, asha, rohan } = await launchWithBacklog(2);
    server.callFunction(asha.id, 'removeMember', { tripId: trip.id, userId: rohan.id });
    await setOnline(services, true);
    await pressButton('2 changes couldn’t be synced.');
  }

  it('says why an op failed', async () => {
    await openRejectedOp();

    expect(getOutboxSheet().getByText(/^Kafila didn’t accept this/)).toBeOnTheScreen();
  });

  it('pushes an op again on Retry', async () => {
    const scenario = await openRejectedOp();

    await pressButton('Retry');

    expect(readExpenseTitles(scenario)).toEqual(['Tea 1']);
  });

  it('drops an op on Discard', async () => {
    const scenario = await openRejectedOp();

    await pressButton('Discard');
    await pressButton('Yes, discard');

    expect(screen.getByText('Nothing left to sync')).toBeOnTheScreen();
    expect(readExpenseTitles(scenario)).toEqual([]);
  });

  it('keeps an op when Discard is cancelled', async () => {
    await openRejectedOp();

    await pressButton('Discard');
    await pressButton('Cancel');

    expect(getOutboxSheet().getByText('Tea 1')).toBeOnTheScreen();
  });

  it('explains a removal and offers no Retry', async () => {
    await openOpsAfterRemoval();

    expect(getOutboxSheet().getAllByText(/^You were removed from the trip/)).toHaveLength(2);
    expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
  });

  it('drops every failed op on Discard all', async () => {
    await openOpsAfterRemoval();

    await pressButton('Discard all');
    await pressButton('Yes, discard');

    expect(screen.getByText('Nothing left to sync')).toBeOnTheScreen();
  });
});
