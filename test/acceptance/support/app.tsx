/** Renders the whole app on fake services, with fake timers that start at 12:10 on 14 March 2027. */
import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { parseLocalDate } from '@/domain/dates';
import type { Profile, TripDetails } from '@/domain/schemas/documents';
import { createStores } from '@/store/createStores';
import { FakeServer } from '@test/fakes/fakeServer';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';

beforeEach(() => {
  jest.useFakeTimers({ now: parseLocalDate('2027-03-14', '12:10') });
});

/** Advances the clock, running every timer, promise and render that becomes due. */
export function advanceTime(durationMs = 50): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Applies a change from outside the app, such as a server write, and lets the app react. */
export async function applyEvent(event: () => unknown): Promise<void> {
  await act(async () => {
    await event();
  });
  await advanceTime();
}

export function setOnline({ network }: FakeServices, isOnline: boolean): Promise<void> {
  return applyEvent(() => network.setOnline(isOnline));
}

export async function launchApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
}

export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await advanceTime();
  await launchApp(services);
}

/** Returns the services of a phone on which `profile` is signed in and the app is not running. */
export async function createSignedInPhone(server: FakeServer, profile: Profile) {
  const services = createFakeServices(server);
  const stores = await createStores(services);
  const { requestCode, verifyCode } = stores.session.getState();
  await requestCode(profile.phoneOrEmail);
  await verifyCode(profile.phoneOrEmail, server.readLatestCode(profile.phoneOrEmail));
  await advanceTime();
  stores.dispose();
  return services;
}

export async function launchSignedIn(server: FakeServer, profile: Profile): Promise<FakeServices> {
  const services = await createSignedInPhone(server, profile);
  await launchApp(services);
  return services;
}

/** Seeds "Spiti Valley", 12–18 March. The user ids are the defaults of the record factories. */
export function seedTrip(overrides: Partial<TripDetails> = {}) {
  const server = new FakeServer();
  const asha = server.addUser({ id: 'user-a', displayName: 'Asha', upiVpa: 'asha@examplebank' });
  const rohan = server.addUser({ id: 'user-b', displayName: 'Rohan', upiVpa: 'rohan@examplebank' });
  const mitali = server.addUser({ id: 'user-c', displayName: 'Mitali' });
  return { server, asha, rohan, mitali, trip: server.addTrip([asha, rohan, mitali], overrides) };
}
