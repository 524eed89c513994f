import { fireEvent, screen } from '@testing-library/react-native';

import { applyEvent } from './app';

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'link';

export async function pressControl(role: ControlRole, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await applyEvent(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await applyEvent(() => fireEvent.changeText(input, text));
}

/** Opens a trip from the trip list. */
export async function openTrip(
  segment: 'Itinerary' | 'Expenses' | 'Balances',
  tripName = 'Spiti Valley',
): Promise<void> {
  await pressButton(tripName);
  await pressControl('tab', segment);
}
