import { screen } from '@testing-library/react-native';

import { buildExpense, buildRevision } from '@test/factories/records';

import { enterText, pressButton, pressControl, selectTripAction } from './support/actions';
import { applyEvent, restartApp, seedTrip, setOnline } from './support/app';
import { launchTripHome, selectParticipantAction } from './support/members';
import { listSheetButtons } from './support/queries';

const READ_LABELS = ['Spending', 'Payments', 'Recent changes', 'Export'];

/** Asha has paid ₹900 for all three. */
async function openTripHome(userName: 'asha' | 'rohan') {
  const group = seedTrip();
  group.server.addRevisions(group.trip.id, { expenses: [buildRevision(buildExpense())] });
  return { ...group, services: await launchTripHome(group.server, group[userName]) };
}

async function addGuest() {
  await pressButton('Members');
  await pressButton('Add someone by name');
  await enterText('Name', 'Dadi');
  await pressButton('Save');
}

describe('Trip menu', () => {
  it.each([
    ['asha', ['Edit trip', ...READ_LABELS, 'Archive trip', 'Leave trip', 'Delete trip']],
    ['rohan', [...READ_LABELS, 'Leave trip']],
  ] as const)('lists the actions for the role of %s', async (userName, expectedLabels) => {
    await openTripHome(userName);

    await pressButton('Trip options');

    expect(listSheetButtons('Trip options')).toEqual(expectedLabels);
  });

  it('archives the trip', async () => {
    const { server, trip } = await openTripHome('asha');
    await selectTripAction('Archive trip');

    await pressButton('Archive');

    expect(server.readTrip(trip.id).status).toBe('archived');
  });

  it('unarchives the trip', async () => {
    const { server, trip } = await openTripHome('asha');
    await applyEvent(() => server.updateTrip(trip.id, { status: 'archived' }));
    await selectTripAction('Unarchive trip');

    await pressButton('Unarchive');

    expect(server.readTrip(trip.id).status).toBe('active');
  });
});

describe('Leaving a trip', () => {
  it('warns about the open balance', async () => {
    await openTripHome('rohan');

    await selectTripAction('Leave trip');

    expect(screen.getByText('You still owe ₹300.')).toBeOnTheScreen();
  });

  it('leaves a read-only copy', async () => {
    await openTripHome('rohan');
    await selectTripAction('Leave trip');

    await pressButton('Leave');

    await pressButton('Trip options');
    expect(listSheetButtons('Trip options')).toEqual([...READ_LABELS, 'Remove from this phone']);
  });

  it('is disabled for the owner until a successor is chosen', async () => {
    await openTripHome('asha');

    await selectTripAction('Leave trip');

    expect(screen.getByRole('button', { name: 'Leave' })).toBeDisabled();
  });

  it("transfers the trip to the owner's successor first", async () => {
    const { server, trip, rohan, mitali } = await openTripHome('asha');
    await selectTripAction('Leave trip');
    await pressControl('radio', 'Mitali');

    await pressButton('Leave');

    expect(server.readTrip(trip.id)).toMatchObject({
      ownerId: mitali.id,
      memberIds: [rohan.id, mitali.id],
    });
  });

  it('is disabled while the trip has a failed change', async () => {
    const { services } = await openTripHome('rohan');
    services.backend.nextFailure = { reason: 'invalidRequest' };
    await addGuest();

    await selectParticipantAction('Rohan', 'Leave trip');

    expect(screen.getByRole('button', { name: 'Leave' })).toBeDisabled();
  });

  it('is refused while a pending change cannot be pushed', async () => {
    const { services } = await openTripHome('rohan');
    services.backend.isReachable = false;
    await addGuest();
    await selectParticipantAction('Rohan', 'Leave trip');

    await pressButton('Leave');

    expect(screen.getByText(/Sync or discard them first/)).toBeOnTheScreen();
  });
});

describe('Deleting a trip', () => {
  it('warns about the open payments', async () => {
    await openTripHome('asha');

    await selectTripAction('Delete trip');

    expect(screen.getByText('2 payments are still needed to settle up.')).toBeOnTheScreen();
  });

  it('reaches the server after an offline deletion', async () => {
    const { server, services, trip } = await openTripHome('asha');
    await setOnline(services, false);
    await selectTripAction('Delete trip');
    await pressButton('Delete for everyone');

    await setOnline(services, true);

    expect(server.readTrip(trip.id).status).toBe('deleted');
  });
});

describe('Removing a read-only copy', () => {
  async function removeDeletedTrip() {
    const { server, services, trip } = await openTripHome('rohan');
    await applyEvent(() => server.updateTrip(trip.id, { status: 'deleted' }));
    await selectTripAction('Remove from this phone');
    await pressButton('Remove my copy');
    return services;
  }

  it('returns to a trip list without the trip', async () => {
    await removeDeletedTrip();

    expect(screen.getByRole('button', { name: 'Create your first trip' })).toBeOnTheScreen();
  });

  it('persists across a restart', async () => {
    const services = await removeDeletedTrip();

    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Create your first trip' })).toBeOnTheScreen();
  });
});
