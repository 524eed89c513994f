import { increment } from 'firebase/firestore';

import { CURRENCY_CODES } from '@/domain/currency';
import { COVER_IDS } from '@/domain/schemas/fields';
import { buildTrip } from '@test/factories/documents';

import {
  ACTIVE_MEMBERS,
  allowOnly,
  getDatabase,
  getDecision,
  getUserId,
  INVALID_TIMESTAMP_CASES,
  registerRulesEnvironment,
  seedTrip,
  STORED_UPDATED_AT,
  tryDelete,
  tryGet,
  tryList,
  trySet,
  tryUpdate,
  type Actor,
  type FieldCase,
} from './environment';

registerRulesEnvironment();

function tryTripUpdate(actor: Actor, tripPath: string, changes: object) {
  return tryUpdate(actor, tripPath, { version: increment(1), ...changes });
}

describe('access to a trip', () => {
  it.each(allowOnly(ACTIVE_MEMBERS))('get is %s for %s', async (expected, actor) => {
    expect(await tryGet(actor, await seedTrip())).toBe(expected);
  });

  it.each(allowOnly(['member']))(
    "listing the member's trips is %s for %s",
    async (expected, actor) => {
      const query = getDatabase(actor)
        .collection('trips')
        .where('memberIds', 'array-contains', 'member');

      expect(await getDecision(query.get())).toBe(expected);
    },
  );

  it.each(allowOnly([]))('listing all trips is %s for %s', async (expected, actor) => {
    expect(await tryList(actor, 'trips')).toBe(expected);
  });

  it('denies a query by invite code', async () => {
    const query = getDatabase('nonMember')
      .collection('trips')
      .where('inviteCode', '==', buildTrip().inviteCode);

    expect(await getDecision(query.get())).toBe('denied');
  });

  it.each(allowOnly([]))('create is %s for %s', async (expected, actor) => {
    const trip = buildTrip({ ownerId: getUserId(actor), memberIds: [getUserId(actor)] });

    expect(await trySet(actor, `trips/${trip.id}`, trip)).toBe(expected);
  });

  it.each(allowOnly(['owner']))('update is %s for %s', async (expected, actor) => {
    expect(await tryTripUpdate(actor, await seedTrip(), { name: 'Ladakh' })).toBe(expected);
  });

  it("denies an update with the owner's uid from another provider", async () => {
    const tripPath = await seedTrip({ ownerId: getUserId('otherProvider') });

    expect(await tryTripUpdate('otherProvider', tripPath, { name: 'Ladakh' })).toBe('denied');
  });

  it.each(allowOnly(['owner']))('setting status deleted is %s for %s', async (expected, actor) => {
    expect(await tryTripUpdate(actor, await seedTrip(), { status: 'deleted' })).toBe(expected);
  });

  it.each(allowOnly([]))('deleting the document is %s for %s', async (expected, actor) => {
    expect(await tryDelete(actor, await seedTrip())).toBe(expected);
  });
});

describe('trip fields', () => {
  it.each<FieldCase>([
    ['a name of 60 characters', { name: 'म'.repeat(60) }],
    ['one day', { startDate: '2027-08-09', endDate: '2027-08-09' }],
    ['60 days', { startDate: '2027-03-01', endDate: '2027-04-29' }],
    ['a budget', { budgetMinor: 6_000_000 }],
    ['status archived', { status: 'archived' }],
    ['an equal updatedAt', { updatedAt: STORED_UPDATED_AT }],
    ...COVER_IDS.map((coverId): FieldCase => [`the cover ${coverId}`, { coverId }]),
  ])('allows %s', async (_description, changes) => {
    expect(await tryTripUpdate('owner', await seedTrip(), changes)).toBe('allowed');
  });

  it.each<FieldCase>([
    ['another ownerId', { ownerId: 'member' }],
    ['another invite code', { inviteCode: 'AAAAAAAAAA' }],
    ['other memberIds', { memberIds: ['owner', 'nonMember'] }],
    ['blockedUserIds', { blockedUserIds: [] }],
    ['deletedAt', { deletedAt: new Date(0) }],
    ['another id', { id: 'other' }],
    ['an empty name', { name: '' }],
    ['a name of 61 characters', { name: 'a'.repeat(61) }],
    ['an end before the start', { startDate: '2027-03-02', endDate: '2027-03-01' }],
    ['61 days', { startDate: '2027-03-01', endDate: '2027-04-30' }],
    ['a date that does not exist', { startDate: '2027-02-30' }],
    ['a malformed date', { endDate: '2027-03-18T00:00' }],
    ['another currency with a second member', { currency: 'USD' }],
    ['an unknown cover', { coverId: 'moon' }],
    ['a zero budget', { budgetMinor: 0 }],
    ['an unknown status', { status: 'paused' }],
    ['an unchanged version', { version: 1 }],
    ['a skipped version', { version: increment(2) }],
    ['an older updatedAt', { updatedAt: STORED_UPDATED_AT - 1 }],
    ...INVALID_TIMESTAMP_CASES,
  ])('denies %s', async (_description, changes) => {
    expect(await tryTripUpdate('owner', await seedTrip(), changes)).toBe('denied');
  });

  it.each(CURRENCY_CODES)('allows the currency %s while the owner is alone', async (currency) => {
    expect(
      await tryTripUpdate('owner', await seedTrip({ memberIds: ['owner'] }), { currency }),
    ).toBe('allowed');
  });

  it.each(['KWD', 'INRX'])('denies the unknown currency %s', async (currency) => {
    expect(
      await tryTripUpdate('owner', await seedTrip({ memberIds: ['owner'] }), { currency }),
    ).toBe('denied');
  });
});

it('allows reactivating an archived trip', async () => {
  expect(
    await tryTripUpdate('owner', await seedTrip({ status: 'archived' }), { status: 'active' }),
  ).toBe('allowed');
});

describe('a deleted trip', () => {
  it.each(allowOnly(ACTIVE_MEMBERS))('get is %s for %s', async (expected, actor) => {
    expect(await tryGet(actor, await seedTrip({ status: 'deleted' }))).toBe(expected);
  });

  it('allows a retry of the delete', async () => {
    const retry = { status: 'deleted', updatedAt: STORED_UPDATED_AT };

    expect(await tryTripUpdate('owner', await seedTrip({ status: 'deleted' }), retry)).toBe(
      'allowed',
    );
  });

  it.each([{ status: 'active' }, { name: 'Ladakh' }])('denies the change %j', async (changes) => {
    expect(await tryTripUpdate('owner', await seedTrip({ status: 'deleted' }), changes)).toBe(
      'denied',
    );
  });
});
