import { buildGuest, buildMember } from '@test/factories/documents';
import { buildExpense } from '@test/factories/records';

import { buildRoster } from '../roster';
import type { Guest, Member } from '../schemas/documents';
import { computeTripBalances } from '../tripBalances';
import { listBalanceGroups } from './balanceGroups';

const memberA = buildMember({ userId: 'user-a', joinedAt: 2 });
const memberB = buildMember({ userId: 'user-b', joinedAt: 1 });

/** The groups after user-a paid ₹900 for `participantIds`. */
function listGroups(members: Member[], guests: Guest[], participantIds: string[]) {
  const roster = buildRoster(members, guests);
  const balances = computeTripBalances(roster, [buildExpense({ participantIds })], []);
  return listBalanceGroups(roster, balances);
}

it('orders groups from the largest creditor to the largest debtor', () => {
  expect(listGroups([memberA, memberB], [], ['user-b'])).toEqual([
    { participantId: 'user-a', netMinor: 90_000, parts: [] },
    { participantId: 'user-b', netMinor: -90_000, parts: [] },
  ]);
});

it.each([
  ['lists an active member with a net of 0', 'active', 'user-a', true],
  ['lists a member who left with a debt', 'left', 'user-b', true],
  ['omits a member who left with a net of 0', 'left', 'user-a', false],
] as const)('%s', (_description, status, debtorId, isListed) => {
  const groups = listGroups([memberA, { ...memberB, status }], [], [debtorId]);

  expect(groups.some(({ participantId }) => participantId === 'user-b')).toBe(isListed);
});

it('lists a debtor whose document has not arrived', () => {
  expect(listGroups([memberA], [], ['user-x'])[1]?.participantId).toBe('user-x');
});

it('lists each person beneath the combined net, settler first', () => {
  const guest = buildGuest({ delegateId: 'user-b', joinedAt: 0 });

  const groups = listGroups([memberA, memberB], [guest], ['user-a', 'user-b', guest.id]);

  expect(groups[1]).toEqual({
    participantId: 'user-b',
    netMinor: -60_000,
    parts: [
      { participantId: 'user-b', netMinor: -30_000 },
      { participantId: guest.id, netMinor: -30_000 },
    ],
  });
});
