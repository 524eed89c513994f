/** Set-up for tests that run the real stores against `FakeServer` under Jest's fake timers. */
import type { Profile } from '@/domain/schemas/documents';
import type { RevisionLists } from '@/domain/tripData';

import { createFakeDataServices, type FakeDataServices } from '../fakes/fakeDataServices';
import { FakeServer } from '../fakes/fakeServer';
import { Phone } from './phone';

export type FakePhone = Phone<FakeDataServices>;

/** The first day of the trip that `buildTrip` returns. */
const START_TIME = new Date('2027-03-12T09:00:00+05:30');

export function installFakeTimers(): void {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllTimers();
}

/** Completes all work that is not waiting for a timer or for the network. */
export function flushTasks(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

export async function signIn(server: FakeServer, phone: FakePhone, contact: string) {
  await phone.session.requestCode(contact);
  await phone.session.verifyCode(contact, server.readLatestCode(contact));
  await flushTasks();
}

export async function launchSignedIn(server: FakeServer, profile: Profile): Promise<FakePhone> {
  const phone = await Phone.launch(createFakeDataServices(server));
  await signIn(server, phone, profile.phoneOrEmail);
  return phone;
}

export async function openTrip(phone: FakePhone, tripId: string): Promise<() => void> {
  const closeTrip = phone.actions.openTrip(tripId);
  await flushTasks();
  return closeTrip;
}

export async function setOnline(phone: FakePhone, isOnline: boolean): Promise<void> {
  phone.services.network.setOnline(isOnline);
  await flushTasks();
}

export function listStoredKeys(phone: FakePhone, keyPart: string): string[] {
  return [...phone.services.keyValueStore.entries.keys()].filter((key) => key.includes(keyPart));
}

/** A trip of `user-a` (the owner), `user-b` and `user-c`, downloaded on the first two's phones. */
export async function setUpTrip(revisions: Partial<RevisionLists> = {}) {
  const server = new FakeServer();
  const owner = server.addUser({ id: 'user-a', displayName: 'Asha' });
  const member = server.addUser({ id: 'user-b', displayName: 'Bilal' });
  const thirdMember = server.addUser({ id: 'user-c', displayName: 'Charu' });
  const tripId = server.addTrip([owner, member, thirdMember]).id;
  server.addRevisions(tripId, revisions);
  const ownerPhone = await launchSignedIn(server, owner);
  const memberPhone = await launchSignedIn(server, member);
  return { server, tripId, owner, member, ownerPhone, memberPhone };
}

/** The same trip, open on both phones. */
export async function setUpOpenTrip(revisions: Partial<RevisionLists> = {}) {
  const scenario = await setUpTrip(revisions);
  await openTrip(scenario.ownerPhone, scenario.tripId);
  await openTrip(scenario.memberPhone, scenario.tripId);
  return scenario;
}

/** The phone of `user-a`, who has no trips. */
export async function setUpUser() {
  const server = new FakeServer();
  const profile = server.addUser({ id: 'user-a' });
  return { server, profile, phone: await launchSignedIn(server, profile) };
}
