import fc from 'fast-check';
import sum from 'lodash/sum';

import { createExpenseArbitrary, createSettlementArbitrary } from '@test/factories/arbitraries';
import { buildCoPayer, buildExpense, buildSettlement } from '@test/factories/records';

import { computeNetBalances, suggestTransfers } from './balances';

const USER_IDS = ['user-a', 'user-b', 'user-c', 'user-d', 'user-e', 'user-f'];
const expensesArbitrary = fc.array(createExpenseArbitrary(USER_IDS));
const settlementsArbitrary = fc.array(createSettlementArbitrary(USER_IDS));

describe('computeNetBalances', () => {
  it('credits the payer and debits each share', () => {
    const netBalances = computeNetBalances([buildExpense()], []);

    expect(Object.fromEntries(netBalances)).toEqual({
      'user-a': 60_000,
      'user-b': -30_000,
      'user-c': -30_000,
    });
  });

  it('credits each co-payer and leaves the remainder to the payer', () => {
    const coPayers = [buildCoPayer('user-b', 40_000)];

    const netBalances = computeNetBalances([buildExpense({ coPayers })], []);

    expect(Object.fromEntries(netBalances)).toEqual({
      'user-a': 20_000,
      'user-b': 10_000,
      'user-c': -30_000,
    });
  });

  it('cancels an expense with an equal refund', () => {
    const netBalances = computeNetBalances(
      [buildExpense(), buildExpense({ expenseType: 'refund' })],
      [],
    );

    expect([...netBalances.values()]).toEqual([0, 0, 0]);
  });

  it('ignores a deleted expense', () => {
    expect(computeNetBalances([{ ...buildExpense(), deleted: true }], []).size).toBe(0);
  });

  it.each([
    ['confirmed', 0],
    ['pending', -30_000],
    ['cancelled', -30_000],
  ] as const)('after a %s settlement leaves the debtor at %i', (status, expectedNetMinor) => {
    const netBalances = computeNetBalances([buildExpense()], [buildSettlement({ status })]);

    expect(netBalances.get('user-b')).toBe(expectedNetMinor);
  });

  it('returns nets that sum to 0', () => {
    fc.assert(
      fc.property(expensesArbitrary, settlementsArbitrary, (expenses, settlements) => {
        expect(sum([...computeNetBalances(expenses, settlements).values()])).toBe(0);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('suggestTransfers', () => {
  it('picks the largest debtor and creditor again at each step', () => {
    const transfers = suggestTransfers(new Map(Object.entries({ a: 70, b: 50, c: -60, d: -60 })));

    expect(transfers).toEqual([
      { fromId: 'c', toId: 'a', amountMinor: 60 },
      { fromId: 'd', toId: 'b', amountMinor: 50 },
      { fromId: 'd', toId: 'a', amountMinor: 10 },
    ]);
  });

  it('breaks a tie in favour of the lower id', () => {
    const transfers = suggestTransfers(new Map(Object.entries({ c: -1, b: -1, a: 2 })));

    expect(transfers.map((transfer) => transfer.fromId)).toEqual(['b', 'c']);
  });

  it('returns transfers that clear every net', () => {
    fc.assert(
      fc.property(expensesArbitrary, (expenses) => {
        const settlements = suggestTransfers(computeNetBalances(expenses, [])).map(buildSettlement);

        const nets = [...computeNetBalances(expenses, settlements).values()];
        expect(nets.filter((netMinor) => netMinor !== 0)).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
