import { buildMember } from '@test/factories/documents';

import {
  ACTIVE_MEMBERS,
  allowOnly,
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
  type FieldCase,
} from './environment';

let membersPath: string;
let memberPath: string;

registerRulesEnvironment();
beforeEach(async () => {
  membersPath = `${await seedTrip()}/members`;
  memberPath = `${membersPath}/member`;
});

describe('access to members', () => {
  it.each(allowOnly(ACTIVE_MEMBERS))('list is %s for %s', async (expected, actor) => {
    expect(await tryList(actor, membersPath)).toBe(expected);
  });

  it.each(allowOnly(ACTIVE_MEMBERS))(
    "getting the owner's is %s for %s",
    async (expected, actor) => {
      expect(await tryGet(actor, `${membersPath}/owner`)).toBe(expected);
    },
  );

  it.each(allowOnly([...ACTIVE_MEMBERS, 'leftMember', 'removedMember', 'nonMember']))(
    "getting one's own is %s for %s",
    async (expected, actor) => {
      expect(await tryGet(actor, `${membersPath}/${getUserId(actor)}`)).toBe(expected);
    },
  );

  it("allows getting one's own in a purged trip", async () => {
    expect(await tryGet('member', 'trips/purged/members/member')).toBe('allowed');
  });

  it.each(allowOnly(ACTIVE_MEMBERS))("updating one's own is %s for %s", async (expected, actor) => {
    expect(
      await tryUpdate(actor, `${membersPath}/${getUserId(actor)}`, { displayName: 'New' }),
    ).toBe(expected);
  });

  it.each(allowOnly([]))('adding the non-member is %s for %s', async (expected, actor) => {
    expect(
      await trySet(actor, `${membersPath}/nonMember`, buildMember({ userId: 'nonMember' })),
    ).toBe(expected);
  });

  it.each(allowOnly([]))('delete is %s for %s', async (expected, actor) => {
    expect(await tryDelete(actor, memberPath)).toBe(expected);
  });
});

describe.each([{ upiVpa: 'other@bank' }, { delegateId: 'owner' }, { claimedGuestId: 'guest-1' }])(
  "directing the member's payments with %j",
  (changes) => {
    it.each(allowOnly(['member']))('is %s for %s', async (expected, actor) => {
      expect(await tryUpdate(actor, memberPath, changes)).toBe(expected);
    });
  },
);

describe('member fields', () => {
  it('allows an equal updatedAt', async () => {
    expect(await tryUpdate('member', memberPath, { updatedAt: STORED_UPDATED_AT })).toBe('allowed');
  });

  it.each<FieldCase>([
    ["one's own role", { role: 'owner' }],
    ["one's own status", { status: 'left' }],
    ['an earlier joinedAt', { joinedAt: 0 }],
    ['another userId', { userId: 'owner' }],
    ['an unknown field', { isAdmin: true }],
    ['a cleared name', { displayName: null }],
    ['a name of 61 characters', { displayName: 'a'.repeat(61) }],
    ['a malformed UPI ID', { upiVpa: 'asha' }],
    ['a malformed delegateId', { delegateId: 7 }],
    ['a malformed claimedGuestId', { claimedGuestId: 'a/b' }],
    ['an older updatedAt', { updatedAt: STORED_UPDATED_AT - 1 }],
    ...INVALID_TIMESTAMP_CASES,
  ])('denies %s', async (_description, changes) => {
    expect(await tryUpdate('member', memberPath, changes)).toBe('denied');
  });

  it.each(['leftMember', 'removedMember'] as const)('denies reactivation by %s', async (actor) => {
    expect(await tryUpdate(actor, `${membersPath}/${actor}`, { status: 'active' })).toBe('denied');
  });
});

it.each([
  ['an edit', 'archived', 'allowed', { displayName: 'New' }],
  ['an edit', 'deleted', 'denied', { displayName: 'New' }],
  ['a retry', 'deleted', 'allowed', { updatedAt: STORED_UPDATED_AT }],
] as const)(
  '%s in a trip with status %s is %s',
  async (_description, status, expected, changes) => {
    const tripPath = await seedTrip({ status });

    expect(await tryUpdate('member', `${tripPath}/members/member`, changes)).toBe(expected);
  },
);
