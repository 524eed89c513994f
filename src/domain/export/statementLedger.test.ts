import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import unzip from 'lodash/unzip';

import { createI18n } from '@/i18n/createI18n';
import { createExpenseArbitrary, createSettlementArbitrary } from '@test/factories/arbitraries';
import { buildGuest, buildMember } from '@test/factories/documents';
import { buildExportedTrip } from '@test/factories/exportedTrip';
import { buildExpense, buildSettlement } from '@test/factories/records';

import { parseLocalDate } from '../dates';
import { splitByWeights } from '../splits';
import type { TripData } from '../tripData';
import { ENTRY_COLUMNS } from './statementEntries';
import { buildLedgerRows } from './statementLedger';

const { t } = createI18n('en');

const members = [
  buildMember({ userId: 'user-a' }),
  buildMember({ userId: 'user-b', claimedGuestId: 'guest-merged' }),
  buildMember({ userId: 'user-left', status: 'left' }),
];
const guests = [
  buildGuest({ id: 'guest-merged', linkedUserId: 'user-b' }),
  buildGuest({ id: 'guest-delegated', delegateId: 'user-a' }),
];

const participantIds = [
  ...members.map(({ userId }) => userId),
  ...guests.map(({ id }) => id),
  'user-without-document',
];
const weightArbitrary = fc.record({
  userId: fc.constantFrom(...participantIds),
  weight: fc.integer({ min: 1, max: 9 }),
});
const weightedExpenseArbitrary = fc
  .tuple(createExpenseArbitrary(participantIds), fc.array(weightArbitrary, { minLength: 1 }))
  .map(([expense, weights]) => ({
    ...expense,
    weights,
    shares: splitByWeights(expense.amountMinor, weights),
  }));

/** Returns the ledger's columns, header first. Each participant's id serves as their name. */
function buildColumns(tripData: TripData) {
  return unzip(buildLedgerRows(t, tripData, (participantId) => participantId));
}

function buildParticipantColumns(tripData: TripData) {
  return buildColumns(tripData).slice(ENTRY_COLUMNS.length);
}

describe('buildLedgerRows', () => {
  it("sums each participant's column to their balance", () => {
    fc.assert(
      fc.property(
        fc.array(weightedExpenseArbitrary),
        fc.array(createSettlementArbitrary(participantIds)),
        (expenses, settlements) => {
          const tripData = buildExportedTrip({ members, guests, expenses, settlements });

          const sums = buildParticipantColumns(tripData).map(([participantId, ...cells]) => [
            participantId,
            sumBy(cells, (cell) => Math.round(Number(cell) * 100)),
          ]);

          expect(sums).toEqual(expect.arrayContaining([...tripData.balances.netBalances]));
        },
      ),
      { seed: 1 },
    );
  });

  it("counts a merged guest in their member's column", () => {
    const expenses = [
      buildExpense({ participantIds: ['user-b', 'guest-merged', 'guest-delegated'] }),
    ];

    expect(buildParticipantColumns(buildExportedTrip({ members, guests, expenses }))).toEqual([
      ['user-a', 900],
      ['user-b', -600],
      ['user-left', null],
      ['guest-delegated', -300],
    ]);
  });

  it('orders expenses and settlements together by date', () => {
    const tripData = buildExportedTrip({
      expenses: [buildExpense({ date: '2027-03-15' }), buildExpense({ date: '2027-01-10' })],
      settlements: [buildSettlement({ createdAt: parseLocalDate('2027-03-14').getTime() })],
    });

    expect(buildColumns(tripData)[0]).toEqual(['Date', '2027-01-10', '2027-03-14', '2027-03-15']);
  });
});
