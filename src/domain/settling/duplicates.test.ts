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
const duplicate = buildSettlement({ id: 'duplicate', createdBy: 'user-a', createdAt: 2_000 });

it.each<[string, Partial<Settlement>]>([
  ['recorded by the payee too', {}],
  ['recorded under a merged guest', { fromId: mergedGuest.id }],
  [
    'left pending before the payer recorded it',
    { status: 'pending', createdBy: 'user-b', createdAt: 0 },
  ],
])('flags a payment %s', (_description, changes) => {
  expect(findDuplicateIds(roster, [original, { ...duplicate, ...changes }])).toEqual(['duplicate']);
});

it.each<[string, Partial<Settlement>]>([
  ['another amount', { amountMinor: 30_001 }],
  ['another payer', { fromId: 'user-c' }],
  ['the opposite direction', { fromId: 'user-a', toId: 'user-b' }],
  ['the same recorder', { createdBy: 'user-b' }],
  ['the status cancelled', { status: 'cancelled' }],
  ['a createdAt outside the window', { createdAt: 1_001 + DUPLICATE_WINDOW_MS }],
])('does not flag a payment with %s', (_description, changes) => {
  expect(findDuplicateIds(roster, [original, { ...duplicate, ...changes }])).toEqual([]);
});

it('flags the greater id of two records with equal createdAt, in either input order', () => {
  const first = { ...original, id: 'settlement-1' };
  const second = { ...duplicate, id: 'settlement-2', createdAt: first.createdAt };

  expect(findDuplicateIds(roster, [first, second])).toEqual(['settlement-2']);
  expect(findDuplicateIds(roster, [second, first])).toEqual(['settlement-2']);
});

it('flags one record for each of two instalments that both people recorded', () => {
  const laterRecords = [
    { ...original, id: 'second-original', createdAt: 3_000 },
    { ...duplicate, id: 'second-duplicate', createdAt: 4_000 },
  ];

  expect(findDuplicateIds(roster, [original, duplicate, ...laterRecords])).toEqual([
    'duplicate',
    'second-duplicate',
  ]);
});
