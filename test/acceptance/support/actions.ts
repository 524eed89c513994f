import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import type { Profile } from '@/domain/schemas/documents';
import type { FakeServer } from '@test/fakes/fakeServer';

import { applyEvent } from './app';

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'link';

export async function pressControl(role: ControlRole, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await applyEvent(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Sends all three presses before the next render. */
export function pressThreeTimes(button: ReturnType<typeof screen.getByRole>): Promise<void> {
  return applyEvent(() => times(3, () => void fireEvent.press(button)));
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await applyEvent(() => fireEvent.changeText(input, text));
}

/** Signs in from the welcome screen. */
export async function signIn(server: FakeServer, { phoneOrEmail }: Profile): Promise<void> {
  await enterText('Phone number or e-mail', phoneOrEmail);
  await pressButton('Send code');
  await enterText('Sign-in code', server.readLatestCode(phoneOrEmail));
}

/** Opens a trip from the trip list. */
export async function openTrip(
  segment: 'Itinerary' | 'Expenses' | 'Balances',
  tripName = 'Spiti Valley',
): Promise<void> {
  await pressButton(tripName);
  await pressControl('tab', segment);
}

export async function selectTripAction(label: string): Promise<void> {
  await pressButton('Trip options');
  await pressButton(label);
}
