/** Runs the real stores of several phones through a schedule of saves and faults. */
import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import type { RecordChange } from '@/store/types';
import { ignoreActionError } from '@/sync/failures';

import { buildActivity, buildExpense } from '../factories/records';
import { createFakeDataServices } from '../fakes/fakeDataServices';
import { FakeServer } from '../fakes/fakeServer';
import { Phone } from './phone';
import { flushTasks, signIn, type FakePhone } from './scenario';

export const TRIP_ID = 'trip-1';
const USER_IDS = ['user-a', 'user-b', 'user-c'];
/** One user has two phones. */
const PHONE_USER_IDS = [...USER_IDS, 'user-a'];
const MAX_BACKOFF_MS = 60_000;

const saveArbitrary = fc.record({
  type: fc.constant('save'),
  collection: fc.constantFrom('expenses', 'activities'),
  /** A small range makes phones create, edit, delete and restore the same records. */
  recordIndex: fc.nat(7),
  amountMinor: fc.integer({ min: 100, max: 1_000_000 }),
  deleted: fc.constantFrom(false, false, false, true),
});

const faultArbitrary = fc.oneof(
  fc.record({ type: fc.constant('toggleNetwork') }),
  fc.record({ type: fc.constant('toggleTrip') }),
  fc.record({ type: fc.constant('loseAcknowledgement') }),
  fc.record({ type: fc.constant('pauseListeners'), isPaused: fc.boolean() }),
  fc.record({ type: fc.constant('scheduleKill'), remainingWriteCount: fc.nat(6) }),
  fc.record({ type: fc.constant('advanceTime'), durationMs: fc.nat(200_000) }),
  fc.record({
    type: fc.constant('skewClock'),
    offsetMs: fc.integer({ min: -3 * millisecondsInDay, max: 3 * millisecondsInDay }),
  }),
);

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(PHONE_USER_IDS.length - 1),
  action: fc.oneof(saveArbitrary, faultArbitrary),
  /** How long background work runs before the next step. Null lets it finish. */
  microtaskCount: fc.option(fc.nat(120), { freq: 2 }),
});

export const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });

type ValueOf<A> = A extends fc.Arbitrary<infer T> ? T : never;
type Step = ValueOf<typeof stepArbitrary>;
type Save = ValueOf<typeof saveArbitrary>;

interface Device {
  phone: FakePhone;
  isKilled: boolean;
  closeTrip: (() => void) | null;
}

function buildChange(save: Save, payerId: string, title: string): RecordChange {
  const { collection, recordIndex, amountMinor, deleted } = save;
  const id = `${collection}-${recordIndex}`;
  return collection === 'expenses'
    ? { collection, deleted, record: buildExpense({ id, title, amountMinor, payerId }) }
    : { collection, deleted, record: buildActivity({ id, title }) };
}

/** After `remainingWriteCount` more storage writes, the app stops and writes nothing further. */
function scheduleKill(device: Device, remainingWriteCount: number): void {
  let writeCount = 0;
  device.phone.services.keyValueStore.onBeforeMutation = (key) => {
    writeCount += 1;
    if (writeCount <= remainingWriteCount) return;
    device.isKilled = true;
    device.phone.stores.dispose();
    throw new Error(`the process was killed before it wrote key ${key}`);
  };
}

async function restartIfKilled(device: Device): Promise<void> {
  if (!device.isKilled) return;
  await flushTasks();
  device.phone.services.keyValueStore.onBeforeMutation = undefined;
  device.isKilled = false;
  device.closeTrip = null;
  await device.phone.restartApp();
}

async function injectFault(device: Device, fault: ValueOf<typeof faultArbitrary>): Promise<void> {
  const { phone, closeTrip } = device;
  const { backend, clock, network } = phone.services;
  switch (fault.type) {
    case 'toggleNetwork':
      return network.setOnline(!network.isOnline);
    case 'toggleTrip':
      closeTrip?.();
      device.closeTrip = closeTrip ? null : phone.actions.openTrip(TRIP_ID);
      return;
    case 'loseAcknowledgement':
      backend.lostAcknowledgementCount += 1;
      return;
    case 'pauseListeners':
      return backend.setListenersPaused(fault.isPaused);
    case 'scheduleKill':
      return scheduleKill(device, fault.remainingWriteCount);
    case 'advanceTime':
      return jest.advanceTimersByTimeAsync(fault.durationMs);
    case 'skewClock':
      return clock.setNow(Date.now() + fault.offsetMs);
  }
}

/** Only a kill may fail a save. Otherwise a schedule whose saves all fail would converge. */
function assertKilled(device: Device, saveError: unknown): void {
  if (!device.isKilled) throw saveError;
  ignoreActionError(saveError);
}

async function launchDevices(server: FakeServer): Promise<Device[]> {
  const devices: Device[] = [];
  for (const [phoneIndex, userId] of PHONE_USER_IDS.entries()) {
    let idCount = 0;
    const createId = () => `id-${(idCount += 1)}-${phoneIndex}`;
    const phone = await Phone.launch({ ...createFakeDataServices(server), createId });
    await signIn(server, phone, `${userId}@example.com`);
    const closeTrip = phoneIndex % 2 === 0 ? phone.actions.openTrip(TRIP_ID) : null;
    devices.push({ phone, isKilled: false, closeTrip });
  }
  await flushTasks();
  return devices;
}

/** Ends every fault, lets the backoffs elapse, and brings each app to the foreground. */
async function recoverDevices(devices: readonly Device[]): Promise<void> {
  for (const device of devices) {
    const { backend, keyValueStore, network } = device.phone.services;
    keyValueStore.onBeforeMutation = undefined;
    await restartIfKilled(device);
    backend.lostAcknowledgementCount = 0;
    backend.setListenersPaused(false);
    network.setOnline(true);
  }
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
  for (const { phone } of devices) phone.services.lifecycle.emitForeground();
  await flushTasks();
}

/** Each save has a unique title. `savedTitles` lists those whose save resolved. */
export async function runSchedule(schedule: readonly Step[]) {
  const server = new FakeServer();
  const profiles = USER_IDS.map((id) => server.addUser({ id }));
  server.addTrip(profiles, { id: TRIP_ID });
  const devices = await launchDevices(server);
  const savedTitles: string[] = [];

  for (const [stepIndex, { phoneIndex, action, microtaskCount }] of schedule.entries()) {
    const device = devices[phoneIndex];
    if (!device) throw new RangeError(`phoneIndex ${phoneIndex} is out of range`);
    await restartIfKilled(device);

    if (action.type === 'save') {
      const { actions, userId } = device.phone.account;
      const title = `Step ${stepIndex}`;
      await actions.saveRecords(TRIP_ID, [buildChange(action, userId, title)]).then(
        () => savedTitles.push(title),
        (error) => assertKilled(device, error),
      );
    } else {
      await injectFault(device, action);
    }

    if (microtaskCount === null) {
      await flushTasks();
    } else {
      for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
    }
  }

  await recoverDevices(devices);
  return { server, phones: devices.map(({ phone }) => phone), savedTitles };
}
