import fc from 'fast-check';

import { createExpenseArbitrary, createSettlementArbitrary } from '@test/factories/arbitraries';
import { buildGuest, buildMember } from '@test/factories/documents';
import { buildCoPayer, buildExpense, buildSettlement } from '@test/factories/records';

import { buildRoster } from '../roster';
import { computeTripBalances } from '../tripBalances';
import { explainBalance, getLedgerIds, type BalanceTerm } from './explanation';

const mergedGuest = buildGuest({ linkedUserId: 'user-b' });
const dependantGuest = buildGuest({ delegateId: 'user-b' });
const roster = buildRoster(
  [
    buildMember({ userId: 'user-a' }),
    buildMember({ userId: 'user-b', claimedGuestId: mergedGuest.id }),
    buildMember({ userId: 'user-c' }),
  ],
  [mergedGuest, dependantGuest],
);
const ledgerIds = new Set(['user-b']);

function indexByKind(terms: BalanceTerm[]) {
  return Object.fromEntries(terms.map(({ kind, netMinor }) => [kind, netMinor]));
}

describe('getLedgerIds', () => {
  it('includes a merged guest', () => {
    expect(getLedgerIds(roster, 'user-b', false)).toEqual(new Set(['user-b', mergedGuest.id]));
  });

  it('includes a dependant with isCombined', () => {
    expect(getLedgerIds(roster, 'user-b', true)).toContain(dependantGuest.id);
  });
});

describe('explainBalance', () => {
  it.each([
    ['a share', buildExpense(), { share: -30_000 }],
    ['a payer', buildExpense({ payerId: 'user-b' }), { paid: 90_000, share: -30_000 }],
    [
      'a co-payer',
      buildExpense({
        coPayers: [buildCoPayer('user-b', 20_000)],
      }),
      { paid: 20_000, share: -30_000 },
    ],
    [
      'the receiver of a refund',
      buildExpense({ expenseType: 'refund', payerId: 'user-b' }),
      { refundReceived: -90_000, refundShare: 30_000 },
    ],
  ])('lists the terms of %s', (_description, expense, expectedTerms) => {
    expect(indexByKind(explainBalance(ledgerIds, [expense], []).totals)).toEqual(expectedTerms);
  });

  it.each([
    ['confirmed', { sent: 30_000 }],
    ['pending', {}],
    ['cancelled', {}],
  ] as const)('lists the terms of a %s settlement', (status, expectedTerms) => {
    const { totals } = explainBalance(ledgerIds, [], [buildSettlement({ status })]);

    expect(indexByKind(totals)).toEqual(expectedTerms);
  });

  it('omits an expense of other people', () => {
    const expense = buildExpense({ participantIds: ['user-c'] });

    expect(explainBalance(ledgerIds, [expense], []).lines).toEqual([]);
  });

  it('orders lines newest first', () => {
    const expenses = ['2027-03-12', '2027-03-14'].map((date) => buildExpense({ date }));

    const { lines } = explainBalance(ledgerIds, expenses, []);

    expect(lines.map(({ date }) => date)).toEqual(['2027-03-14', '2027-03-12']);
  });

  it.each([
    ['netBalances', false],
    ['settlerBalances', true],
  ] as const)('sums to the entry in %s', (balanceKind, isCombined) => {
    const participantIds = [...roster.participantsById.keys()];

    fc.assert(
      fc.property(
        fc.array(createExpenseArbitrary(participantIds)),
        fc.array(createSettlementArbitrary(participantIds)),
        (expenses, settlements) => {
          const balances = computeTripBalances(roster, expenses, settlements)[balanceKind];

          const { netMinor } = explainBalance(
            getLedgerIds(roster, 'user-b', isCombined),
            expenses,
            settlements,
          );

          expect(netMinor).toBe(balances.get('user-b') ?? 0);
        },
      ),
      { seed: 1 },
    );
  });
});
