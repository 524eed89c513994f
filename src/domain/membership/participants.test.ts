import { buildMembership, type MembershipOverrides } from '@test/factories/membership';
import { buildExpense } from '@test/factories/records';

import { findOpenBalance, groupParticipants, type OpenBalance } from './participants';

describe('groupParticipants', () => {
  const dadi = { deleted: true };

  it.each<[string, MembershipOverrides, string[]]>([
    ['include a member who left', { rohan: { status: 'left' } }, ['user-b']],
    ['omit a removed guest who is not in the ledger', { dadi }, []],
    [
      'include a removed guest who has a share',
      { dadi, expenses: [buildExpense({ participantIds: ['guest-d'] })] },
      ['guest-d'],
    ],
    [
      'include a removed guest who settles for a member',
      { dadi, rohan: { delegateId: 'guest-d' } },
      ['guest-d'],
    ],
  ])('pastParticipants %s', (_description, overrides, expectedIds) => {
    const { pastParticipants } = groupParticipants(buildMembership(overrides));

    expect(pastParticipants.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('findOpenBalance', () => {
  const expenses = [buildExpense({ amountMinor: 60_000, participantIds: ['user-a', 'user-b'] })];

  it.each<[string, string, MembershipOverrides, OpenBalance['kind']]>([
    ['a debtor', 'user-b', {}, 'debt'],
    ['a creditor', 'user-a', {}, 'credit'],
    ['a dependant', 'user-b', { rohan: { delegateId: 'user-c' } }, 'joint'],
    ["a debtor's delegate", 'user-c', { rohan: { delegateId: 'user-c' } }, 'debt'],
  ])('returns the balance of %s', (_description, participantId, overrides, kind) => {
    const membership = buildMembership({ expenses, ...overrides });

    expect(findOpenBalance(membership, participantId)).toEqual({ kind, amountMinor: 30_000 });
  });

  it.each<[string, MembershipOverrides]>([
    ['the net is zero', { expenses: [] }],
    ['the joint net is zero', { rohan: { delegateId: 'user-a' } }],
    ['the trip is not downloaded', { isDownloaded: false }],
    ['a revision is unreadable', { isUpdateRequired: true }],
  ])('returns undefined when %s', (_description, overrides) => {
    expect(findOpenBalance(buildMembership({ expenses, ...overrides }), 'user-b')).toBeUndefined();
  });
});
