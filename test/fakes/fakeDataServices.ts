import { randomUUID } from 'node:crypto';

import type { DataServices } from '@/store/dataServices';

import { FakeBackend } from './fakeBackend';
import { FakeClock } from './fakeClock';
import { FakeKeyValueStore } from './fakeKeyValueStore';
import { FakeLifecycle } from './fakeLifecycle';
import { FakeNetwork } from './fakeNetwork';
import { FakeReceiptStore } from './fakeReceiptStore';
import type { FakeServer } from './fakeServer';

export interface FakeDataServices extends DataServices {
  backend: FakeBackend;
  keyValueStore: FakeKeyValueStore;
  receiptStore: FakeReceiptStore;
  network: FakeNetwork;
  lifecycle: FakeLifecycle;
  clock: FakeClock;
}

/** The services of one phone. Passing them to `createStores` again restarts the app on it. */
export function createFakeDataServices(server: FakeServer): FakeDataServices {
  const network = new FakeNetwork();
  const clock = new FakeClock();
  return {
    backend: new FakeBackend(server, network),
    keyValueStore: new FakeKeyValueStore(),
    receiptStore: new FakeReceiptStore(),
    network,
    lifecycle: new FakeLifecycle(),
    clock,
    createId: () => randomUUID(),
    getNow: () => clock.getNow(),
    getLanguageCodes: () => ['en'],
  };
}
