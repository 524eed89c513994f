import { screen } from '@testing-library/react-native';

import { buildExpense, buildRevision } from '@test/factories/records';

import { pressButton, pressControl } from './support/actions';
import { applyEvent, seedTrip, setOnline } from './support/app';
import { launchMembers, selectParticipantAction } from './support/members';
import { openUndownloadedTrip } from './support/offline';
import { listSheetButtons, listTexts } from './support/queries';

/** Asha has paid ₹900 for all three. */
async function openMembers(userName: 'asha' | 'rohan') {
  const group = seedTrip();
  group.server.addRevisions(group.trip.id, { expenses: [buildRevision(buildExpense())] });
  return { ...group, services: await launchMembers(group.server, group[userName]) };
}

async function startRemovingRohan() {
  const group = await openMembers('asha');
  await selectParticipantAction('Rohan', 'Remove from trip');
  return group;
}

describe('Members', () => {
  it('lists the members with their roles in join order', async () => {
    await openMembers('rohan');

    expect(listTexts(/^(Asha|Rohan \(you\)|Mitali|Owner|Member)$/)).toEqual([
      'Asha',
      'Owner',
      'Rohan (you)',
      'Member',
      'Mitali',
      'Member',
    ]);
  });

  it("offers a member none of the owner's actions", async () => {
    await openMembers('rohan');

    await pressButton('Options for Mitali');

    expect(listSheetButtons('Mitali')).toEqual(['See balance']);
  });

  it('updates an open menu when its member leaves', async () => {
    const { server, trip, rohan } = await openMembers('asha');
    await pressButton('Options for Rohan');

    await applyEvent(() => server.callFunction(rohan.id, 'leaveTrip', { tripId: trip.id }));

    expect(listSheetButtons('Rohan')).toEqual(['See balance']);
  });

  it('offers no edit control after the user is removed', async () => {
    const { server, trip, asha, rohan } = await openMembers('rohan');

    await applyEvent(() =>
      server.callFunction(asha.id, 'removeMember', { tripId: trip.id, userId: rohan.id }),
    );

    expect(screen.getByText(/You were removed from this trip/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add someone|Invite/ })).toBeNull();
  });

  it('transfers ownership', async () => {
    const { server, trip, rohan } = await openMembers('asha');
    await selectParticipantAction('Rohan', 'Make owner');

    await pressButton('Transfer ownership');

    expect(server.readTrip(trip.id).ownerId).toBe(rohan.id);
  });
});

describe('Members that are not downloaded', () => {
  async function openUndownloadedMembers() {
    const services = await openUndownloadedTrip('listenToMembers');
    await pressButton('Members');
    return services;
  }

  it('show a skeleton while online', async () => {
    await openUndownloadedMembers();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('ask for a network while offline', async () => {
    const services = await openUndownloadedMembers();

    await setOnline(services, false);

    expect(screen.getByText('Members aren’t on this phone yet')).toBeOnTheScreen();
  });
});

describe('Member removal', () => {
  it('warns about the open balance', async () => {
    await startRemovingRohan();

    expect(screen.getByText('Rohan still owes ₹300.')).toBeOnTheScreen();
  });

  it('moves the member to the past members', async () => {
    await startRemovingRohan();

    await pressButton('Remove');

    expect(screen.getByRole('heading', { name: 'Past members' })).toBeOnTheScreen();
    expect(listTexts(/^(Rohan|Removed|Past members)$/)).toEqual([
      'Past members',
      'Rohan',
      'Removed',
    ]);
  });

  it('keeps the member when cancelled', async () => {
    const { server, trip, rohan } = await startRemovingRohan();

    await pressButton('Cancel');

    expect(server.readTrip(trip.id).memberIds).toContain(rohan.id);
  });

  it('is disabled offline, with the reason', async () => {
    const { services } = await startRemovingRohan();

    await setOnline(services, false);

    expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
    expect(screen.getByText('This needs the internet. Connect and try again.')).toBeOnTheScreen();
  });

  it('shows progress until the server responds', async () => {
    const { services } = await startRemovingRohan();
    jest.spyOn(services.backend, 'callFunction').mockReturnValue(new Promise(() => undefined));

    await pressButton('Remove');

    expect(screen.getByRole('button', { name: 'Remove' })).toBeBusy();
  });

  it('reports an unreachable server', async () => {
    const { services } = await startRemovingRohan();
    services.backend.isReachable = false;

    await pressButton('Remove');

    expect(screen.getByText(/can’t reach Kafila/)).toBeOnTheScreen();
  });
});

describe("The user's delegate", () => {
  it('is shown on their row once chosen', async () => {
    await openMembers('rohan');
    await selectParticipantAction('Rohan', 'Who settles for you');

    await pressControl('radio', 'Asha');

    expect(screen.getByText('Asha settles for you')).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    const { server, trip, asha, rohan } = seedTrip();
    server.updateMember(trip.id, rohan.id, { delegateId: asha.id });
    await launchMembers(server, rohan);
    await selectParticipantAction('Rohan', 'Who settles for you');

    await pressControl('radio', 'I settle for myself');

    expect(server.readMembers(trip.id)[1]).toMatchObject({ userId: rohan.id, delegateId: null });
  });

  it('cannot be a participant who has a delegate', async () => {
    const { server, trip, asha, rohan, mitali } = seedTrip();
    server.updateMember(trip.id, mitali.id, { delegateId: asha.id });
    await launchMembers(server, rohan);

    await selectParticipantAction('Rohan', 'Who settles for you');

    expect(screen.getByRole('radio', { checked: false })).toHaveAccessibleName(/Asha/);
    expect(screen.queryByRole('radio', { name: /^Mitali/ })).toBeNull();
  });

  it('is chosen with a warning about their dependants', async () => {
    const { server, trip, asha } = seedTrip();
    server.addGuest(trip.id, { delegateId: asha.id });
    await launchMembers(server, asha);

    await selectParticipantAction('Asha', 'Who settles for you');

    expect(screen.getByText(/Dadi will go back to settling separately/)).toBeOnTheScreen();
  });
});
