import type { Guest, Trip } from '@/domain/schemas/documents';
import { buildGuest } from '@test/factories/documents';

import {
  ACTIVE_MEMBERS,
  allowOnly,
  getUserId,
  INVALID_TIMESTAMP_CASES,
  registerRulesEnvironment,
  seedDocuments,
  seedTrip,
  STORED_UPDATED_AT,
  tryDelete,
  tryGet,
  tryList,
  trySet,
  tryUpdate,
  type FieldCase,
} from './environment';

const GUEST = buildGuest({ id: 'guest-1', ownerId: 'member', updatedAt: STORED_UPDATED_AT });

const INVALID_FIELD_CASES: FieldCase[] = [
  ['another ownerId', { ownerId: 'owner' }],
  ["a member's id", { id: 'owner' }],
  ['a role', { role: 'owner' }],
  ['no name', { displayName: null }],
  ['a name of 61 characters', { displayName: 'a'.repeat(61) }],
  ['a malformed UPI ID', { upiVpa: 'dadi' }],
  ['a malformed delegateId', { delegateId: '' }],
  ['a malformed linkedUserId', { linkedUserId: 7 }],
  ['declinedUserIds that is not a list', { declinedUserIds: 'owner' }],
  ['a deleted flag that is not boolean', { deleted: 'yes' }],
  ['a negative joinedAt', { joinedAt: -1 }],
  ...INVALID_TIMESTAMP_CASES,
];

registerRulesEnvironment();

async function seedGuest(overrides: Partial<Guest> = {}, tripOverrides: Partial<Trip> = {}) {
  const tripPath = await seedTrip(tripOverrides);
  const guestPath = `${tripPath}/guests/${GUEST.id}`;
  await seedDocuments({ [guestPath]: { ...GUEST, ...overrides } });
  return { tripPath, guestPath };
}

describe('reading guests', () => {
  it.each(allowOnly(ACTIVE_MEMBERS))('list is %s for %s', async (expected, actor) => {
    expect(await tryList(actor, `${await seedTrip()}/guests`)).toBe(expected);
  });

  it.each(allowOnly(ACTIVE_MEMBERS))('get is %s for %s', async (expected, actor) => {
    const { guestPath } = await seedGuest();

    expect(await tryGet(actor, guestPath)).toBe(expected);
  });

  it.each(['', '/guests/guest-1', '/members/owner', '/expenses/any'])(
    'grants a linked non-member no access to trips/{id}%s',
    async (subpath) => {
      const { tripPath } = await seedGuest({ linkedUserId: 'nonMember' });

      expect(await tryGet('nonMember', tripPath + subpath)).toBe('denied');
    },
  );
});

describe('creating a guest', () => {
  it.each(allowOnly(ACTIVE_MEMBERS))('is %s for %s', async (expected, actor) => {
    const guest = { ...GUEST, ownerId: getUserId(actor) };

    expect(await trySet(actor, `${await seedTrip()}/guests/${guest.id}`, guest)).toBe(expected);
  });

  it.each(INVALID_FIELD_CASES)('denies %s', async (_description, fields) => {
    expect(
      await trySet('member', `${await seedTrip()}/guests/${GUEST.id}`, { ...GUEST, ...fields }),
    ).toBe('denied');
  });

  it("denies taking a member's participant id, which would redirect their payments", async () => {
    const guest = { ...GUEST, id: 'owner', upiVpa: 'member@bank' };

    expect(await trySet('member', `${await seedTrip()}/guests/owner`, guest)).toBe('denied');
  });

  it.each([
    ['allowed', 'archived'],
    ['denied', 'deleted'],
  ] as const)('is %s in a trip with status %s', async (expected, status) => {
    expect(await trySet('member', `${await seedTrip({ status })}/guests/${GUEST.id}`, GUEST)).toBe(
      expected,
    );
  });

  it.each(['active', 'deleted'] as const)(
    'allows a retry in a trip with status %s',
    async (status) => {
      const { guestPath } = await seedGuest({}, { status });

      expect(await trySet('member', guestPath, GUEST)).toBe('allowed');
    },
  );

  it("denies replacing another member's guest", async () => {
    const { guestPath } = await seedGuest();

    expect(await trySet('owner', guestPath, { ...GUEST, ownerId: 'owner' })).toBe('denied');
  });
});

describe.each([
  { upiVpa: 'other@bank' },
  { delegateId: 'owner' },
  { linkedUserId: 'owner' },
  { declinedUserIds: ['owner'] },
  { deleted: true },
])("updating the member's guest with %j", (changes) => {
  it.each(allowOnly(['member']))('is %s for %s', async (expected, actor) => {
    const { guestPath } = await seedGuest();

    expect(await tryUpdate(actor, guestPath, changes)).toBe(expected);
  });
});

describe('updating a guest', () => {
  it.each<FieldCase>([
    ...INVALID_FIELD_CASES,
    ['an older updatedAt', { updatedAt: STORED_UPDATED_AT - 1 }],
  ])('denies %s', async (_description, changes) => {
    const { guestPath } = await seedGuest();

    expect(await tryUpdate('member', guestPath, changes)).toBe('denied');
  });

  it.each(['leftMember', 'removedMember'] as const)(
    'denies its inactive owner %s',
    async (actor) => {
      const { guestPath } = await seedGuest({ ownerId: actor });

      expect(await tryUpdate(actor, guestPath, { upiVpa: 'other@bank' })).toBe('denied');
    },
  );

  it('denies an edit in a deleted trip', async () => {
    const { guestPath } = await seedGuest({}, { status: 'deleted' });

    expect(await tryUpdate('member', guestPath, { displayName: 'Nani' })).toBe('denied');
  });

  it('allows an edit after account deletion has cleared the name', async () => {
    const { guestPath } = await seedGuest({ displayName: null });

    expect(await tryUpdate('member', guestPath, { deleted: true })).toBe('allowed');
  });
});

it.each(allowOnly([]))('deleting a guest document is %s for %s', async (expected, actor) => {
  const { guestPath } = await seedGuest();

  expect(await tryDelete(actor, guestPath)).toBe(expected);
});
