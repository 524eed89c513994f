import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { MAX_PARTICIPANT_COUNT } from '@/domain/limits';
import type { Guest } from '@/domain/schemas/documents';
import { buildExpense, buildRevision } from '@test/factories/records';

import { enterText, pressButton, pressControl, pressThreeTimes } from './support/actions';
import { applyEvent, seedTrip, setOnline } from './support/app';
import { launchMembers, selectParticipantAction } from './support/members';
import { listSheetButtons, listTexts } from './support/queries';

async function enterNewGuest(name: string, group = seedTrip()) {
  const services = await launchMembers(group.server, group.rohan);
  await pressButton('Add someone by name');
  await enterText('Name', name);
  return { ...group, services };
}

/** Seeds Asha's guest Dadi, who owes her ₹900. */
function seedGuestWithDebt(overrides: Partial<Guest> = {}) {
  const group = seedTrip();
  const guest = group.server.addGuest(group.trip.id, overrides);
  const expense = buildExpense({ participantIds: [guest.id] });
  group.server.addRevisions(group.trip.id, { expenses: [buildRevision(expense)] });
  return group;
}

async function removeUnusedGuest() {
  const { server, trip, asha } = seedTrip();
  server.addGuest(trip.id);
  await launchMembers(server, asha);
  await selectParticipantAction('Dadi', 'Remove from trip');
}

describe('Adding a guest', () => {
  it('saves the normalized name and UPI ID', async () => {
    const { server, trip, rohan } = await enterNewGuest(' Dadi ');
    await enterText('UPI ID (optional)', ' Dadi @ExampleBank ');

    await pressButton('Save');

    expect(server.readGuests(trip.id)).toMatchObject([
      { displayName: 'Dadi', upiVpa: 'dadi@examplebank', ownerId: rohan.id },
    ]);
  });

  it('shows the guest as unsynced while offline', async () => {
    const { services } = await enterNewGuest('Dadi');
    await setOnline(services, false);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Options for Dadi' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Not synced yet' })).toBeOnTheScreen();
  });

  it('keeps the delegate for the next guest', async () => {
    const { server, trip, rohan } = await enterNewGuest('Dadi');
    await pressButton(/^Who settles for them/);
    await pressControl('radio', 'You');
    await pressButton('Add another');
    await enterText('Name', 'Kabir');

    await pressButton('Save');

    expect(server.readGuests(trip.id)).toMatchObject([
      { displayName: 'Dadi', delegateId: rohan.id },
      { displayName: 'Kabir', delegateId: rohan.id },
    ]);
  });

  it('closes the empty form that follows "Add another"', async () => {
    await enterNewGuest('Dadi');
    await pressButton('Add another');

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Options for Dadi' })).toBeOnTheScreen();
  });

  it.each(['Save', 'Add another'])('saves one guest for three taps on %s', async (name) => {
    const { server, trip } = await enterNewGuest('Dadi');

    await pressThreeTimes(screen.getByRole('button', { name }));

    expect(server.readGuests(trip.id)).toHaveLength(1);
  });

  it.each([
    ['  ', 'Enter their name.'],
    ['mitali', /Someone in this trip has that name/],
    ['a'.repeat(61), 'Keep it within 60 characters.'],
  ])('refuses the name %j', async (name, expectedMessage) => {
    await enterNewGuest(name);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('refuses a guest in a full trip', async () => {
    const group = seedTrip();
    times(MAX_PARTICIPANT_COUNT - 3, () => group.server.addGuest(group.trip.id));
    await enterNewGuest('Kabir', group);

    await pressButton('Save');

    expect(screen.getByText(/This trip is full/)).toBeOnTheScreen();
  });

  it('keeps the form open when the local write fails', async () => {
    const { services } = await enterNewGuest('Dadi');
    services.keyValueStore.isFull = true;

    await pressButton('Add another');

    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dadi');
  });

  it('asks before discarding a typed name', async () => {
    await enterNewGuest('Dadi');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('replaces Save with the reason when the trip becomes read-only', async () => {
    const { server, trip } = await enterNewGuest('Dadi');

    await applyEvent(() => server.updateTrip(trip.id, { status: 'deleted' }));

    expect(screen.getByText(/can no longer be changed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('Editing a guest', () => {
  it('changes the name and keeps the other fields', async () => {
    const fields = { upiVpa: 'dadi@examplebank', delegateId: 'user-b' };
    const { server, trip, asha } = seedGuestWithDebt(fields);
    await launchMembers(server, asha);
    await selectParticipantAction('Dadi', 'Edit details');
    await enterText('Name', 'Dadiji');

    await pressButton('Save');

    expect(server.readGuests(trip.id)).toMatchObject([{ displayName: 'Dadiji', ...fields }]);
  });

  it('is offered only to the member who added the guest', async () => {
    const { server, asha } = seedGuestWithDebt({ ownerId: 'user-b' });
    await launchMembers(server, asha);

    await pressButton('Options for Dadi');

    expect(listSheetButtons('Dadi')).toEqual(['See balance']);
  });
});

describe('Removing a guest', () => {
  it('needs no confirmation if the guest is not in the ledger', async () => {
    await removeUnusedGuest();

    expect(screen.getByText('Dadi was removed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Options for Dadi' })).toBeNull();
  });

  it('can be undone', async () => {
    await removeUnusedGuest();

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Options for Dadi' })).toBeOnTheScreen();
  });

  it('moves a guest with expenses to the past members', async () => {
    const { server, asha } = seedGuestWithDebt();
    await launchMembers(server, asha);
    await selectParticipantAction('Dadi', 'Remove from trip');

    await pressButton('Remove');

    expect(screen.getByRole('heading', { name: 'Past members' })).toBeOnTheScreen();
    expect(listTexts(/^(Dadi|Past members)$/)).toEqual(['Past members', 'Dadi']);
  });

  it('can be reversed from the past members', async () => {
    const { server, trip, asha } = seedGuestWithDebt({ deleted: true });
    await launchMembers(server, asha);

    await selectParticipantAction('Dadi', 'Add back to trip');

    expect(server.readGuests(trip.id)).toMatchObject([{ deleted: false }]);
  });
});
