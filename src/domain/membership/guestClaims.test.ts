import { buildMembership, type MembershipOverrides } from '@test/factories/membership';

import { findClaim, listClaimsToReview, shouldSuggestClaim } from './guestClaims';

const CLAIM = { claimedGuestId: 'guest-d' };
const LATE_JOIN = { joinedAt: 5 };

describe('findClaim', () => {
  it.each<[boolean, string, MembershipOverrides]>([
    [false, 'the member alone names the guest', { rohan: CLAIM }],
    [true, 'both documents agree', { rohan: CLAIM, dadi: { linkedUserId: 'user-b' } }],
    [false, 'another member undid their link', { rohan: CLAIM, dadi: { linkedUserId: 'user-c' } }],
  ])('sets isConfirmed to %s when %s', (expected, _description, overrides) => {
    expect(findClaim(buildMembership(overrides), 'user-b')?.isConfirmed).toBe(expected);
  });

  it.each<[string, MembershipOverrides]>([
    ['the guest alone names the member', { dadi: { linkedUserId: 'user-b' } }],
    ['the guest is removed', { rohan: CLAIM, dadi: { deleted: true } }],
    ['the member left before confirmation', { rohan: { ...CLAIM, status: 'left' } }],
    ['another member is linked', { rohan: CLAIM, mitali: CLAIM, dadi: { linkedUserId: 'user-c' } }],
  ])('returns undefined when %s', (_description, overrides) => {
    expect(findClaim(buildMembership(overrides), 'user-b')).toBeUndefined();
  });
});

describe('listClaimsToReview', () => {
  it.each<[string, MembershipOverrides, string[]]>([
    ['lists competing claims', { rohan: CLAIM, mitali: CLAIM }, ['user-b', 'user-c']],
    ['omits a confirmed claim', { rohan: CLAIM, dadi: { linkedUserId: 'user-b' } }, []],
    ["omits a claim on another member's guest", { rohan: CLAIM, dadi: { ownerId: 'user-c' } }, []],
  ])('%s', (_description, overrides, expectedUserIds) => {
    const claims = listClaimsToReview(buildMembership(overrides), 'user-a');

    expect(claims.map(({ member }) => member.userId)).toEqual(expectedUserIds);
  });
});

describe('shouldSuggestClaim', () => {
  it.each<[string, boolean, MembershipOverrides]>([
    ['the member joined after the guest', true, { rohan: LATE_JOIN }],
    ['the member joined before the guest', false, {}],
    ['the member has a claim', false, { rohan: { ...LATE_JOIN, ...CLAIM } }],
    ['the member owns the guest', false, { rohan: LATE_JOIN, dadi: { ownerId: 'user-b' } }],
    ['the guest is removed', false, { rohan: LATE_JOIN, dadi: { deleted: true } }],
  ])('when %s, returns %s', (_description, expected, overrides) => {
    expect(shouldSuggestClaim(buildMembership(overrides), 'user-b')).toBe(expected);
  });
});
