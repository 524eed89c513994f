import { screen, within } from '@testing-library/react-native';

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

/** Returns the button labels of the open sheet that has `title`. */
export function listSheetButtons(title: string): unknown[] {
  const sheet = screen.getAllByLabelText(title).find(({ props }) => props.role === 'dialog');
  if (!sheet) throw new Error(`no open sheet has title ${title}`);
  return within(sheet)
    .getAllByRole('button')
    .flatMap((button) => within(button).getByText(/./).children);
}
