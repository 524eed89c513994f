import { QrCode } from '@/components/common/QrCode';
import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/fakeServices';

import { enterText, openTrip, pressButton, signIn } from './support/actions';
import {
  applyEvent,
  launchApp,
  launchSignedIn,
  restartApp,
  seedTrip,
  setOnline,
} from './support/app';

async function openInvite(userName: 'asha' | 'rohan') {
  const group = seedTrip();
  const services = await launchSignedIn(group.server, group[userName]);
  await openTrip('Itinerary');
  await pressButton('Invite');
  return { ...group, services };
}

async function launchAsNonMember() {
  const group = seedTrip();
  const profile = group.server.addUser({ displayName: 'Gurpreet' });
  return { ...group, profile, services: await launchSignedIn(group.server, profile) };
}

async function submitInvite(text: string) {
  await pressButton(/^(I have an invite|Join)$/);
  await enterText('Invite link or code', text);
  await pressButton('Join trip');
}

describe('Invite', () => {
  it('shares the https link', async () => {
    const { services, trip } = await openInvite('asha');

    await pressButton('Share link');

    expect(services.textSharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`https://kafila.example/join/${trip.inviteCode}`),
    );
  });

  it('shows the link as a QR code', async () => {
    const { trip } = await openInvite('asha');

    expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(
      `https://kafila.example/join/${trip.inviteCode}`,
    );
  });

  it('copies the link', async () => {
    const { services, trip } = await openInvite('asha');

    await pressButton('Copy');

    expect(services.textSharing.copyText).toHaveBeenCalledWith(
      `https://kafila.example/join/${trip.inviteCode}`,
    );
  });

  it('lets the owner replace the link', async () => {
    const { server, trip } = await openInvite('asha');
    await pressButton('Make a new link');

    await pressButton('Replace link');

    const newCode = server.readTrip(trip.id).inviteCode;
    expect(newCode).not.toBe(trip.inviteCode);
    expect(screen.getByText(`Invite code ${newCode}`)).toBeOnTheScreen();
  });

  it('does not offer a member to replace the link', async () => {
    await openInvite('rohan');

    expect(screen.queryByRole('button', { name: 'Make a new link' })).toBeNull();
  });
});

describe('Join', () => {
  it('opens the trip of a typed code', async () => {
    const { trip } = await launchAsNonMember();

    await submitInvite(trip.inviteCode.toLowerCase());

    expect(screen.getByRole('heading', { name: 'Spiti Valley' })).toBeOnTheScreen();
  });

  it('opens the trip of a link that arrives while the app runs', async () => {
    const { services, trip } = await launchAsNonMember();

    await applyEvent(() =>
      services.links.subscribe.mock.lastCall?.[0](`kafila://join/${trip.inviteCode}`),
    );

    expect(await screen.findByRole('heading', { name: 'Spiti Valley' })).toBeOnTheScreen();
  });

  it('resumes a link that was opened while signed out, across a restart', async () => {
    const { server, trip } = seedTrip();
    const services = createFakeServices(server);
    services.links.getInitialUrl.mockResolvedValueOnce(
      `https://kafila.example/join/${trip.inviteCode}`,
    );
    await launchApp(services);
    await restartApp(services);

    await signIn(server, server.addUser());

    expect(await screen.findByRole('heading', { name: 'Spiti Valley' })).toBeOnTheScreen();
  });

  /** Joins by a launch link, which Android then delivers again on each restart. */
  async function joinByLaunchLink() {
    const group = await launchAsNonMember();
    group.services.links.getInitialUrl.mockResolvedValue(`kafila://join/${group.trip.inviteCode}`);
    await restartApp(group.services);
    await screen.findByRole('heading', { name: 'Spiti Valley' });
    return group;
  }

  it('does not repeat a completed join after a restart', async () => {
    const { services } = await joinByLaunchLink();

    await restartApp(services);

    expect(services.backend.requestLog.filter((name) => name === 'joinTrip')).toHaveLength(1);
  });

  it('asks before a used link rejoins a trip that the user left', async () => {
    const { server, services, trip, profile } = await joinByLaunchLink();
    await applyEvent(() => server.callFunction(profile.id, 'leaveTrip', { tripId: trip.id }));

    await restartApp(services);

    expect(await screen.findByText('Join this trip again?')).toBeOnTheScreen();
    expect(server.readTrip(trip.id).memberIds).not.toContain(profile.id);
  });

  it('tells a member that they have already joined', async () => {
    const { server, trip, rohan } = seedTrip();
    await launchSignedIn(server, rohan);

    await submitInvite(trip.inviteCode);

    expect(screen.getByText('You’re already in this trip')).toBeOnTheScreen();
  });

  it.each([
    ['invalidInvite', /wrong or has been replaced/],
    ['removedFromTrip', /You were removed/],
    ['tripFull', /up to 50 people/],
    ['tripDeleted', /has deleted this trip/],
  ] as const)('explains the refusal %s', async (reason, expectedMessage) => {
    const { services, trip } = await launchAsNonMember();
    services.backend.nextFailure = { reason };

    await submitInvite(trip.inviteCode);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says that joining needs a network', async () => {
    const { services, trip } = await launchAsNonMember();
    await setOnline(services, false);

    await submitInvite(trip.inviteCode);

    expect(screen.getByText(/This needs the internet/)).toBeOnTheScreen();
  });

  it('joins when the network returns', async () => {
    const { server, services, trip, profile } = await launchAsNonMember();
    await setOnline(services, false);
    await submitInvite(trip.inviteCode);

    await setOnline(services, true);

    expect(server.readTrip(trip.id).memberIds).toContain(profile.id);
  });
});
