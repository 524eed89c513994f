/** The real stores and the real Firebase backend, connected to the local emulators. */
import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp, setLogLevel, type FirebaseApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';

import { createFirebaseBackend } from '@/api/createFirebaseBackend';
import type { Profile } from '@/domain/schemas/documents';
import type { DataServices } from '@/store/dataServices';
import type { AccountState } from '@/store/types';

import { LOOPBACK_HOST, PROJECT_ID } from '../../../dev/backend/settings';
import { connectEmulators, type EmulatorPorts } from '../../../dev/connectEmulators';
import { readLatestCode } from '../../emulator';
import { FakeKeyValueStore } from '../../fakes/fakeKeyValueStore';
import { FakeLifecycle } from '../../fakes/fakeLifecycle';
import { FakeNetwork } from '../../fakes/fakeNetwork';
import { FakeReceiptStore } from '../../fakes/fakeReceiptStore';
import { Phone } from '../../sync/phone';
import { trackListeners, type TrackedBackend } from './trackListeners';

const STATE_TIMEOUT_MS = 100_000;

export type EmulatorPhone = Phone<DataServices & { backend: TrackedBackend; network: FakeNetwork }>;

const openApps: FirebaseApp[] = [];
const openPhones: EmulatorPhone[] = [];

// The SDK logs every denied request and dropped connection, which the callers cause on purpose.
setLogLevel('silent');

export function createEmulatorApp(ports?: EmulatorPorts): FirebaseApp {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  initializeAuth(app, { persistence: inMemoryPersistence });
  connectEmulators(app, LOOPBACK_HOST, ports);
  openApps.push(app);
  return app;
}

/** Signs in with a code from the local inbox. `network` reports a state and drops no connection. */
export async function launchEmulatorPhone(
  { phoneOrEmail }: Pick<Profile, 'phoneOrEmail'>,
  ports?: EmulatorPorts,
): Promise<EmulatorPhone> {
  const phone: EmulatorPhone = await Phone.launch({
    backend: trackListeners(createFirebaseBackend(createEmulatorApp(ports))),
    keyValueStore: new FakeKeyValueStore(),
    network: new FakeNetwork(),
    receiptStore: new FakeReceiptStore(),
    lifecycle: new FakeLifecycle(),
    createId: () => randomUUID(),
    getNow: () => Date.now(),
    getLanguageCodes: () => ['en'],
  });
  openPhones.push(phone);
  await phone.session.requestCode(phoneOrEmail);
  await phone.session.verifyCode(phoneOrEmail, await readLatestCode(phoneOrEmail));
  return phone;
}

export async function closeEmulatorClients(): Promise<void> {
  for (const phone of openPhones.splice(0)) phone.stores.dispose();
  await Promise.all(openApps.splice(0).map(deleteApp));
}

/** Resolves on the first state that satisfies `predicate`. */
export function waitForState(phone: Phone, predicate: (state: AccountState) => boolean) {
  return new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error(`no state satisfied ${String(predicate)} within ${STATE_TIMEOUT_MS} ms`));
    }, STATE_TIMEOUT_MS);
    function checkState(state: AccountState) {
      if (!predicate(state)) return;
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    const unsubscribe = phone.account.store.subscribe(checkState);
    checkState(phone.state);
  });
}

/** Resolves once the outbox has no pending op. Failed ops stay in it. */
export function waitForPush(phone: Phone): Promise<void> {
  return waitForState(phone, ({ outbox }) => outbox.every((op) => op.status === 'failed'));
}

export function waitForExpenseCount(phone: Phone, tripId: string, expenseCount: number) {
  return waitForState(phone, (state) => state.tripSummaries[tripId]?.expenseCount === expenseCount);
}

/** Returns the function that closes the trip. */
export async function openDownloadedTrip(
  phone: EmulatorPhone,
  tripId: string,
): Promise<() => void> {
  const closeTrip = phone.actions.openTrip(tripId);
  await waitForState(phone, ({ trips }) => trips[tripId]?.isDownloaded === true);
  await phone.services.backend.waitForListeners();
  return closeTrip;
}
