/** The fixture is a phone's storage as written by a released app. It must never be edited. */
import { createLocalValueKey } from '@/storage/localValueStorage';

import { createFakeDataServices } from '../fakes/fakeDataServices';
import { FakeServer } from '../fakes/fakeServer';
import storageVersion1 from './fixtures/storageVersion1.json';
import { Phone } from './phone';
import { installFakeTimers } from './scenario';

beforeEach(installFakeTimers);

async function launchFromFixture() {
  const services = createFakeDataServices(new FakeServer());
  services.network.setOnline(false);
  for (const [key, value] of Object.entries(storageVersion1)) {
    services.keyValueStore.entries.set(key, JSON.stringify(value));
  }
  return Phone.launch(services);
}

describe('storage format version 1', () => {
  it('restores the preferences', async () => {
    const { stores } = await launchFromFixture();

    const expected = { locale: 'hi', theme: 'dark', deviceId: 'id-1' };
    expect(stores.preferences.getState()).toMatchObject(expected);
  });

  it('restores the session', async () => {
    const { session } = await launchFromFixture();

    expect(session).toMatchObject({
      account: { userId: 'user-a' },
      pendingInviteCode: '9RWD4XKQM7',
    });
  });

  it('restores the trip list', async () => {
    const { state } = await launchFromFixture();

    expect(state.isTripListDownloaded).toBe(true);
    expect(state.tripSummaries).toMatchObject({
      'trip-1': { netMinor: 50_000, upcomingActivities: [{ title: 'Key Monastery' }] },
      'trip-2': { netMinor: 0, trip: { name: 'Goa' } },
    });
  });

  it('restores every kind of op in order', async () => {
    const { state } = await launchFromFixture();

    expect(state.outbox.map((op) => `${op.status} ${op.entity}`)).toEqual([
      'failed expenses',
      'pending expenses',
      'pending profile',
      'pending member',
      'pending trip',
      'pending newGuest',
      'pending guest',
      'pending newTrip',
    ]);
  });

  it('restores a trip with its pending ops applied', async () => {
    const { actions } = await launchFromFixture();

    expect(await actions.readTrip('trip-1')).toMatchObject({
      isDownloaded: true,
      access: 'active',
      trip: { name: 'Kinnaur' },
      members: [{ upiVpa: 'asha@okbank' }, { displayName: 'Bilal' }],
      guests: [{ displayName: 'Nani' }, { displayName: 'Dada' }],
      records: {
        days: [{ title: 'Arrival' }],
        activities: [{ title: 'Key Monastery' }],
        expenses: [{ title: 'Dinner' }, { title: 'Taxi' }],
        settlements: [{ amountMinor: 30_000 }],
        receiptCounts: [{ count: 1 }],
      },
    });
  });

  it('restores the local values', async () => {
    const { localValues } = (await launchFromFixture()).account;

    expect(localValues.getValue(createLocalValueKey('note'))).toBe('account value');
    expect(localValues.getValue(createLocalValueKey('note', 'trip-1'))).toBe('trip value');
  });
});
