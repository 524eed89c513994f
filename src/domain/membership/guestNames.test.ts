import { buildMembership } from '@test/factories/membership';

import { isGuestNameAvailable } from './guestNames';

describe('isGuestNameAvailable', () => {
  it.each([
    ['Kabir', true],
    ['Rohan', true],
    ['Dadi', false],
    [' rohan   MEHTA ', false],
    ['\u200EAsha', false],
  ])('for a new guest named %j returns %s', (name, expected) => {
    const membership = buildMembership({ rohan: { displayName: 'Rohan Mehta' } });

    expect(isGuestNameAvailable(membership, 'guest-new', name)).toBe(expected);
  });

  it('accepts the name of a removed guest', () => {
    const membership = buildMembership({ dadi: { deleted: true } });

    expect(isGuestNameAvailable(membership, 'guest-new', 'Dadi')).toBe(true);
  });

  it('lets a guest keep a name that a member shares', () => {
    const membership = buildMembership({ dadi: { displayName: 'Rohan' } });

    expect(isGuestNameAvailable(membership, 'guest-d', 'Rohan')).toBe(true);
  });
});
