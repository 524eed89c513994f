import type { Profile } from '@/domain/schemas/documents';
import type { FakeServer } from '@test/fakes/fakeServer';

import { pressButton } from './actions';
import { launchSignedIn } from './app';

export async function launchTripHome(server: FakeServer, profile: Profile) {
  const services = await launchSignedIn(server, profile);
  await pressButton('Spiti Valley');
  return services;
}

export async function launchMembers(server: FakeServer, profile: Profile) {
  const services = await launchTripHome(server, profile);
  await pressButton('Members');
  return services;
}

export async function selectParticipantAction(name: string, actionLabel: string): Promise<void> {
  await pressButton(`Options for ${name}`);
  await pressButton(actionLabel);
}
