import { screen } from '@testing-library/react-native';

import { buildConcurrentEdits } from '@test/factories/history';
import { buildExpense, buildRevision } from '@test/factories/records';
import * as headless from '@test/sync/scenario';

import {
  enterText,
  openTrip,
  pressButton,
  pressControl,
  selectTripAction,
} from './support/actions';
import { applyEvent, restartApp, setOnline } from './support/app';
import { openTripWithRevisions } from './support/history';

const NOTICE = 'Rohan’s change to “Dinner” replaced yours.';
const dinner = buildRevision(buildExpense({ title: 'Dinner', amountMinor: 90_000 }));

/** Asha has the expense open offline. Rohan's phone is online. */
async function openDinnerOffline() {
  const scenario = await openTripWithRevisions({ expenses: [dinner] });
  await setOnline(scenario.services, false);
  const rohanPhone = await headless.launchSignedIn(scenario.server, scenario.rohan);
  await headless.openTrip(rohanPhone, scenario.trip.id);
  await pressButton('Dinner');
  return { ...scenario, rohanPhone };
}

describe('Asha corrects the amount offline, and Rohan later corrects the title', () => {
  async function syncConcurrentEdits() {
    const scenario = await openDinnerOffline();
    const { rohanPhone, services, trip } = scenario;
    await pressButton('Edit');
    await enterText('Amount', '1200');
    await pressButton('Save');
    await pressButton('Back');
    await applyEvent(() => rohanPhone.saveExpenses(trip.id, { ...dinner, title: 'Thali' }));
    await setOnline(services, true);
    return scenario;
  }

  it('keeps the later record on both phones', async () => {
    const { rohanPhone, trip } = await syncConcurrentEdits();

    expect(screen.getByRole('button', { name: 'Thali' })).toHaveTextContent(/₹900/);
    expect(rohanPhone.getTrip(trip.id).records.expenses).toMatchObject([
      { title: 'Thali', amountMinor: 90_000 },
    ]);
  });

  it('notifies Asha that her edit was replaced', async () => {
    await syncConcurrentEdits();

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('compares both versions on Review', async () => {
    await syncConcurrentEdits();

    await pressButton('Review');

    expect(screen.getByLabelText('Your change was replaced')).toHaveTextContent(
      /Yours₹1,200Now₹900/,
    );
  });

  it('restores her version on every phone', async () => {
    const { rohanPhone, trip } = await syncConcurrentEdits();

    await pressButton('Review');
    await pressButton('Restore mine');

    expect(screen.queryByText(NOTICE)).toBeNull();
    expect(rohanPhone.getTrip(trip.id).records.expenses).toMatchObject([
      { title: 'Dinner', amountMinor: 120_000 },
    ]);
  });

  it('removes the notice when she keeps the current version', async () => {
    await syncConcurrentEdits();

    await pressButton('Review');
    await pressButton('Keep it as it is');

    expect(screen.getByText('Thali')).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  it('keeps a dismissal across a restart', async () => {
    const { services } = await syncConcurrentEdits();

    await pressButton('Dismiss');
    await restartApp(services);
    await openTrip('Expenses');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

it('shows no notice when both phones delete the expense', async () => {
  const { server, services, trip, rohanPhone } = await openDinnerOffline();
  await pressButton('Delete');
  await applyEvent(() => rohanPhone.deleteExpense(trip.id, dinner));

  await setOnline(services, true);

  expect(server.readRevisions(trip.id, 'expenses')).toHaveLength(3);
  expect(screen.queryByText(NOTICE)).toBeNull();
});

it('combines several replaced edits in one notice', async () => {
  const expenses = [dinner, buildRevision(buildExpense())].flatMap((base) => [
    base,
    ...buildConcurrentEdits(base, { notes: 'Tip' }, { authorId: 'user-b', title: 'Thali' }),
  ]);

  await openTripWithRevisions({ expenses });

  expect(screen.getByText('2 of your changes were replaced.')).toBeOnTheScreen();
});

it('marks a day title as replaced if it arrived while the form was open', async () => {
  const { server, trip } = await openTripWithRevisions({});
  await pressControl('tab', 'Itinerary');
  await pressButton('Day 3');
  await pressButton('Edit day title');
  await enterText('Day title', 'Kaza');
  const day = buildRevision({ id: '2027-03-14', title: 'Kibber' }, { authorId: 'user-b' });
  await applyEvent(() => server.addRevisions(trip.id, { days: [day] }));

  await pressButton('Save');

  await selectTripAction('Recent changes');
  expect(screen.getByText('Replaced by another edit')).toBeOnTheScreen();
});
