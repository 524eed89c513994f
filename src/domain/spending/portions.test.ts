import { buildMergedRoster } from '@test/factories/mergedRoster';
import { buildCoPayer, buildExpense } from '@test/factories/records';

import { getPosition, listPayers, listShares, summarizePosition } from './portions';

const roster = buildMergedRoster();

describe('listPayers', () => {
  it('combines a merged guest with their member', () => {
    const expense = buildExpense({
      payerId: 'user-b',
      coPayers: [buildCoPayer('guest-merged', 100)],
    });

    expect(listPayers(expense, roster)).toEqual([{ participantId: 'user-b', amountMinor: 90_000 }]);
  });

  it('omits a payer whose remainder is 0', () => {
    const expense = buildExpense({ coPayers: [buildCoPayer('user-c', 90_000)] });

    expect(listPayers(expense, roster)).toEqual([{ participantId: 'user-c', amountMinor: 90_000 }]);
  });
});

describe('listShares', () => {
  it('adds the share and weight of a merged guest to their member', () => {
    const participantIds = ['user-b', 'guest-merged'];
    const weights = participantIds.map((userId) => ({ userId, weight: 2 }));

    expect(listShares(buildExpense({ participantIds, weights }), roster)).toEqual([
      { participantId: 'user-b', amountMinor: 90_000, weight: 4 },
    ]);
  });
});

describe('summarizePosition', () => {
  it.each([
    ['the payer', { payerId: 'user-b' }, 'lent', 60_000],
    ['the payer as a merged guest', { payerId: 'guest-merged' }, 'lent', 60_000],
    ['a co-payer', { coPayers: [buildCoPayer('user-b', 40_000)] }, 'lent', 10_000],
    ['a sharer', {}, 'share', 30_000],
    [
      'the only payer and sharer',
      { payerId: 'user-b', participantIds: ['user-b'] },
      'share',
      90_000,
    ],
    [
      'the receiver of a refund',
      { payerId: 'user-b', expenseType: 'refund' as const },
      'share',
      -30_000,
    ],
    ['a non-participant', { participantIds: ['user-a'] }, 'none', 0],
  ])('summarizes %s', (_, overrides, kind, amountMinor) => {
    const expense = buildExpense(overrides);

    expect(summarizePosition(expense, getPosition(expense, roster, 'user-b'))).toEqual({
      kind,
      amountMinor,
    });
  });
});
