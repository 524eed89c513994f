import { buildGuest, buildMember } from '@test/factories/documents';
import { buildSettlement } from '@test/factories/records';

import { buildRoster } from '../roster';
import type { Settlement } from '../schemas/records';
import { DUPLICATE_WINDOW_MS, findDuplicateIds } from './duplicates';

const mergedGuest = buildGuest({ linkedUserId: 'user-b' });
const roster = buildRoster(
  [buildMember(), buildMember({ userId: 'user-b', claimedGuestId: mergedGuest.id })],
  [mergedGuest],
);
const original = buildSettlement({ id: 'original', createdBy: 'user-b', createdAt: 1_000 });
const repeat = buildSettlement({ id: 'repeat', createdBy: 'user-a', createdAt: 2_000 });

it.each<[string, Partial<Settlement>]>([
  ['recorded by the payee too', {}],
  ['recorded under a merged guest', { fromId: mergedGuest.id }],
  [
    'left pending before the payer recorded it',
    { status: 'pending', createdBy: 'user-b', createdAt: 0 },
  ],
])('flags a payment %s', (_description, changes) => {
  expect(findDuplicateIds(roster, [original, { ...repeat, ...changes }])).toEqual(['repeat']);
});

it.each<[string, Partial<Settlement>]>([
  ['another amount', { amountMinor: 30_001 }],
  ['another payer', { fromId: 'user-c' }],
  ['the opposite direction', { fromId: 'user-a', toId: 'user-b' }],
  ['the same recorder', { createdBy: 'user-b' }],
  ['the status cancelled', { status: 'cancelled' }],
  ['a createdAt outside the window', { createdAt: 1_001 + DUPLICATE_WINDOW_MS }],
])('does not flag a payment with %s', (_description, changes) => {
  expect(findDuplicateIds(roster, [original, { ...repeat, ...changes }])).toEqual([]);
});

it('flags the same record in either order of arrival', () => {
  const simultaneousRepeat = { ...repeat, createdAt: original.createdAt };

  expect(findDuplicateIds(roster, [original, simultaneousRepeat])).toEqual(['repeat']);
  expect(findDuplicateIds(roster, [simultaneousRepeat, original])).toEqual(['repeat']);
});

it('flags one record for each of two instalments that both people recorded', () => {
  const laterRecords = [
    { ...original, id: 'second-original', createdAt: 3_000 },
    { ...repeat, id: 'second-repeat', createdAt: 4_000 },
  ];

  expect(findDuplicateIds(roster, [original, repeat, ...laterRecords])).toEqual([
    'repeat',
    'second-repeat',
  ]);
});
