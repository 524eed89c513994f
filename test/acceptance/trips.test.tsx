import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { MAX_UPCOMING_ACTIVITY_COUNT } from '@/domain/itinerary/nextActivity';
import { buildActivity, buildExpense, buildRevision } from '@test/factories/records';
import { FakeServer } from '@test/fakes/fakeServer';
import { createFakeServices } from '@test/fakes/fakeServices';

import { enterText, pressButton, signIn } from './support/actions';
import {
  advanceTime,
  applyEvent,
  launchApp,
  launchSignedIn,
  seedTrip,
  setOnline,
} from './support/app';

async function launchWithoutTrips() {
  const server = new FakeServer();
  return { server, services: await launchSignedIn(server, server.addUser()) };
}

async function fillNewTrip() {
  await pressButton('Create your first trip');
  await enterText('Trip name', 'Manali');
  await pressButton('Monday 1 March');
}

describe('Trip list', () => {
  it('check 1: shows the empty state on a fresh install', async () => {
    await launchWithoutTrips();

    expect(screen.getByRole('button', { name: 'Create your first trip' })).toBeOnTheScreen();
  });

  it('offers a retry when the first download times out', async () => {
    const server = new FakeServer();
    const services = createFakeServices(server);
    services.backend.setListenersPaused(true);
    await launchApp(services);
    await signIn(server, server.addUser());

    await advanceTime(15_000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('updates the balance on pull-to-refresh', async () => {
    const { server, trip, rohan } = seedTrip();
    await launchSignedIn(server, rohan);
    server.addRevisions(trip.id, { expenses: [buildRevision(buildExpense())] });

    await applyEvent(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(screen.getByRole('button', { name: 'Spiti Valley' })).toHaveTextContent(/₹300/);
  });
});

describe('Trip card', () => {
  it("shows a trip's dates, member count and the user's balance", async () => {
    const { server, trip, rohan } = seedTrip();
    server.addRevisions(trip.id, { expenses: [buildRevision(buildExpense())] });

    await launchSignedIn(server, rohan);

    expect(screen.getByRole('button', { name: 'Spiti Valley' })).toHaveTextContent(
      /12–18 Mar · 3 people.*you owe.*₹300/,
    );
  });

  it.each([
    [{ startTime: '13:00' }, '13:00 · Key Monastery'],
    [{ dayId: '2027-03-15', startTime: '09:00' }, 'Tomorrow, 09:00 · Key Monastery'],
  ])('shows the next activity %j as "%s"', async (overrides, expectedText) => {
    const { server, trip, asha } = seedTrip();
    server.addRevisions(trip.id, { activities: [buildRevision(buildActivity(overrides))] });

    await launchSignedIn(server, asha);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the next activity after MAX_UPCOMING_ACTIVITY_COUNT earlier ones today', async () => {
    const { server, trip, asha } = seedTrip();
    const startTimes = [...Array<string>(MAX_UPCOMING_ACTIVITY_COUNT).fill('08:00'), '13:00'];
    server.addRevisions(trip.id, {
      activities: startTimes.map((startTime) => buildRevision(buildActivity({ startTime }))),
    });

    await launchSignedIn(server, asha);

    expect(screen.getByText('13:00 · Key Monastery')).toBeOnTheScreen();
  });
});

describe('Create trip', () => {
  it('check 2: shows 3 empty days for 1 to 3 March', async () => {
    await launchWithoutTrips();
    await fillNewTrip();
    await pressButton('Wednesday 3 March');

    await pressButton('Create trip');

    expect(screen.getAllByText('Nothing planned yet')).toHaveLength(3);
  });

  it('refuses 61 days', async () => {
    await launchWithoutTrips();
    await fillNewTrip();
    await pressButton('Next month');

    await pressButton('Friday 30 April');

    expect(screen.getByRole('alert')).toHaveTextContent('A trip can last up to 60 days.');
  });

  it('asks before discarding the form', async () => {
    await launchWithoutTrips();
    await fillNewTrip();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('uploads a trip that was created offline after reconnecting', async () => {
    const { server, services } = await launchWithoutTrips();
    await setOnline(services, false);
    await fillNewTrip();
    await pressButton('Create trip');

    await setOnline(services, true);

    expect(server.readTrips()).toMatchObject([{ name: 'Manali' }]);
  });
});

describe('An open trip whose refused creation is discarded', () => {
  async function discardOpenTrip() {
    const { services } = await launchWithoutTrips();
    services.backend.nextFailure = { reason: 'invalidRequest' };
    await fillNewTrip();
    await pressButton('Create trip');
    await pressButton('1 change couldn’t be synced.');
    await pressButton('Discard');
    await pressButton('Yes, discard');
  }

  it('is replaced by a notice that it is gone', async () => {
    await discardOpenTrip();

    expect(screen.getByText('This trip is gone')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Manali' })).toBeNull();
  });

  it('leads back to a trip list without it', async () => {
    await discardOpenTrip();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Create your first trip' })).toBeOnTheScreen();
  });
});
