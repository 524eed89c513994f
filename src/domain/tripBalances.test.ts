import { buildGuest, buildMember } from '@test/factories/documents';
import { buildExpense } from '@test/factories/records';

import { buildRoster } from './roster';
import type { Guest, Member } from './schemas/documents';
import { computeTripBalances } from './tripBalances';

const GUEST_ID = 'guest-1';

/** Returns each debtor's transfer after user-a paid ₹900 for user-a, user-b and a guest. */
function computeDebts(memberOverrides: Partial<Member>, guestOverrides: Partial<Guest>) {
  const roster = buildRoster(
    [buildMember({ userId: 'user-a' }), buildMember({ userId: 'user-b', ...memberOverrides })],
    [buildGuest({ id: GUEST_ID, ...guestOverrides })],
  );
  const expense = buildExpense({ participantIds: ['user-a', 'user-b', GUEST_ID] });
  const { transfers } = computeTripBalances(roster, [expense], []);
  return Object.fromEntries(transfers.map(({ fromId, amountMinor }) => [fromId, amountMinor]));
}

describe('computeTripBalances', () => {
  it('merges a guest into the member when both documents name each other', () => {
    expect(computeDebts({ claimedGuestId: GUEST_ID }, { linkedUserId: 'user-b' })).toEqual({
      'user-b': 60_000,
    });
  });

  it("keeps a guest separate until the guest's owner confirms the claim", () => {
    expect(computeDebts({ claimedGuestId: GUEST_ID }, {})).toEqual({
      'user-b': 30_000,
      [GUEST_ID]: 30_000,
    });
  });

  it('keeps a guest separate if the linked member has made no claim', () => {
    expect(computeDebts({}, { linkedUserId: 'user-b' })).toEqual({
      'user-b': 30_000,
      [GUEST_ID]: 30_000,
    });
  });

  it("adds a participant's net to the net of their delegate", () => {
    expect(computeDebts({}, { delegateId: 'user-b' })).toEqual({ 'user-b': 60_000 });
  });

  it('ignores a delegate who has a delegate', () => {
    expect(computeDebts({ delegateId: 'user-a' }, { delegateId: 'user-b' })).toEqual({
      [GUEST_ID]: 30_000,
    });
  });
});
