import { buildGuest, buildMember } from '@test/factories/documents';
import { buildSettlement } from '@test/factories/records';

import { buildRoster } from '../roster';
import type { Settlement } from '../schemas/records';
import { listOpenTransfers } from './transfers';

const dependantGuest = buildGuest({ delegateId: 'user-b' });
const roster = buildRoster(
  ['user-a', 'user-b', 'user-c', 'user-d'].map((userId) => buildMember({ userId })),
  [dependantGuest],
);
const transfers = [
  { fromId: 'user-b', toId: 'user-a', amountMinor: 30_000 },
  { fromId: 'user-b', toId: 'user-c', amountMinor: 20_000 },
  { fromId: 'user-d', toId: 'user-c', amountMinor: 10_000 },
];

it('lists the transfers of the user first', () => {
  expect(listOpenTransfers(roster, transfers, [], 'user-d')[0]?.fromId).toBe('user-d');
});

it.each<[string, Partial<Settlement>, number[]]>([
  ['a pending settlement to every transfer of its payer', { status: 'pending' }, [1, 1, 0]],
  [
    'the pending settlement of a dependant to the settler',
    { status: 'pending', fromId: dependantGuest.id },
    [1, 1, 0],
  ],
  ['a cancelled settlement to no transfer', { status: 'cancelled' }, [0, 0, 0]],
])('attaches %s', (_description, overrides, expectedCounts) => {
  const openTransfers = listOpenTransfers(
    roster,
    transfers,
    [buildSettlement(overrides)],
    'user-b',
  );

  expect(openTransfers.map((entry) => entry.pendingSettlements.length)).toEqual(expectedCounts);
});

it('awaits confirmation only on the transfer to the payee of the pending settlement', () => {
  const settlements = [buildSettlement({ status: 'pending' })];

  const openTransfers = listOpenTransfers(roster, transfers, settlements, 'user-b');

  expect(openTransfers.map((entry) => entry.isAwaitingConfirmation)).toEqual([true, false, false]);
});
