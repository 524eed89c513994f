import { createI18n } from '@/i18n/createI18n';
import { createParticipantNames } from '@/i18n/participantNames';
import { buildExportedTrip } from '@test/factories/exportedTrip';
import {
  buildCoPayer,
  buildExpense,
  buildOriginalAmount,
  buildSettlement,
} from '@test/factories/records';

import { parseLocalDate } from '../dates';
import type { Expense, Settlement } from '../schemas/records';
import { createEntryFormatter, type EntryCells } from './statementEntries';

const { t } = createI18n('en');
const { roster } = buildExportedTrip();
const { getName } = createParticipantNames(t, roster, 'user-a');
const { formatExpense, formatSettlement } = createEntryFormatter(t, roster, getName);

function buildWeights(ashaWeight: number, rohanWeight: number) {
  return [
    { userId: 'user-a', weight: ashaWeight },
    { userId: 'user-b', weight: rohanWeight },
  ];
}

it.each<[string, Partial<Expense>, EntryCells]>([
  ['a purchase', {}, { entryType: 'Expense', category: 'Food', amount: 900, paidBy: 'Asha' }],
  [
    'a refund',
    { expenseType: 'refund' },
    { entryType: 'Refund', amount: -900, paidBy: null, receivedBy: 'Asha' },
  ],
  [
    'several payers',
    { coPayers: [buildCoPayer('user-b', 30_050)] },
    { paidBy: 'Asha (599.50); Rohan (300.50)' },
  ],
  [
    'a split by shares',
    { splitMode: 'shares', weights: buildWeights(2, 1) },
    { split: 'Shares: Asha (2); Rohan (1)' },
  ],
  [
    'a split by percent',
    { splitMode: 'percent', weights: buildWeights(6_667, 3_333) },
    { split: 'Percent: Asha (66.67%); Rohan (33.33%)' },
  ],
  [
    'a custom split with weights',
    { splitMode: 'custom', weights: buildWeights(100_000, 44_000) },
    { split: 'Custom' },
  ],
  [
    'a rate per rupee',
    { originalAmount: buildOriginalAmount() },
    { originalAmount: 1_440, originalCurrency: 'NPR', exchangeRate: '1 INR = 1.6 NPR' },
  ],
  [
    'a rate per foreign unit',
    { originalAmount: buildOriginalAmount({ exchangeRate: '0.625', rateBaseCurrency: 'NPR' }) },
    { exchangeRate: '1 NPR = 0.625 INR' },
  ],
  [
    'a foreign refund without a rate',
    { expenseType: 'refund', originalAmount: buildOriginalAmount({ exchangeRate: null }) },
    { originalAmount: -1_440, exchangeRate: null },
  ],
])('formats %s', (_description, overrides, expectedCells) => {
  expect(formatExpense(buildExpense(overrides))).toMatchObject(expectedCells);
});

it.each<[string, Partial<Settlement>, EntryCells]>([
  ['parties', {}, { entryType: 'Payment', paidBy: 'Rohan', receivedBy: 'Asha', amount: 300 }],
  ['status', { status: 'pending' }, { entryType: 'Pending payment' }],
  ['reference', { upiTxnRef: '012345678901' }, { notes: 'UPI reference 012345678901' }],
  [
    'local date',
    { createdAt: parseLocalDate('2027-05-12', '00:45').getTime() },
    { date: '2027-05-12' },
  ],
])('formats the %s of a settlement', (_description, overrides, expectedCells) => {
  expect(formatSettlement(buildSettlement(overrides))).toMatchObject(expectedCells);
});
