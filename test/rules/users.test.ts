import { buildProfile } from '@test/factories/documents';

import {
  allowOnly,
  INVALID_TIMESTAMP_CASES,
  registerRulesEnvironment,
  seedDocuments,
  STORED_UPDATED_AT,
  tryDelete,
  tryGet,
  tryList,
  trySet,
  tryUpdate,
  type FieldCase,
} from './environment';

const PROFILE_PATH = 'users/member';

registerRulesEnvironment();
beforeEach(() => seedDocuments({ [PROFILE_PATH]: buildProfile({ id: 'member' }) }));

describe("access to the member's profile", () => {
  it.each(allowOnly(['member']))('get is %s for %s', async (expected, actor) => {
    expect(await tryGet(actor, PROFILE_PATH)).toBe(expected);
  });

  it.each(allowOnly(['member']))('update is %s for %s', async (expected, actor) => {
    expect(await tryUpdate(actor, PROFILE_PATH, { upiVpa: 'new@bank' })).toBe(expected);
  });

  it.each(allowOnly([]))('list is %s for %s', async (expected, actor) => {
    expect(await tryList(actor, 'users')).toBe(expected);
  });

  it.each(allowOnly([]))('delete is %s for %s', async (expected, actor) => {
    expect(await tryDelete(actor, PROFILE_PATH)).toBe(expected);
  });

  it("denies creating one's own profile", async () => {
    expect(await trySet('nonMember', 'users/nonMember', buildProfile({ id: 'nonMember' }))).toBe(
      'denied',
    );
  });
});

describe('profile fields', () => {
  it.each<FieldCase>([
    ['a name of 60 Gurmukhi characters', { displayName: 'ਕ'.repeat(60) }],
    ['no UPI ID', { upiVpa: null }],
    ['a locale and a theme', { locale: 'bn', theme: 'dark' }],
    ['an equal updatedAt', { updatedAt: STORED_UPDATED_AT }],
  ])('allows %s', async (_description, changes) => {
    expect(await tryUpdate('member', PROFILE_PATH, changes)).toBe('allowed');
  });

  it('allows a theme change before the user has a name', async () => {
    await seedDocuments({ [PROFILE_PATH]: buildProfile({ id: 'member', displayName: null }) });

    expect(await tryUpdate('member', PROFILE_PATH, { theme: 'dark' })).toBe('allowed');
  });

  it.each<FieldCase>([
    ['another contact', { phoneOrEmail: 'other@example.com' }],
    ['another id', { id: 'owner' }],
    ['another createdAt', { createdAt: 2 }],
    ['an unknown field', { role: 'admin' }],
    ['an empty name', { displayName: '' }],
    ['a cleared name', { displayName: null }],
    ['a name of 61 characters', { displayName: 'a'.repeat(61) }],
    ['a UPI ID with link parameters', { upiVpa: 'asha@bank&am=1' }],
    ['a UPI ID of 101 characters', { upiVpa: `${'a'.repeat(96)}@bank` }],
    ['an unknown locale', { locale: 'fr' }],
    ['an unknown theme', { theme: 'sepia' }],
    ['an older updatedAt', { updatedAt: STORED_UPDATED_AT - 1 }],
    ...INVALID_TIMESTAMP_CASES,
  ])('denies %s', async (_description, changes) => {
    expect(await tryUpdate('member', PROFILE_PATH, changes)).toBe('denied');
  });
});
