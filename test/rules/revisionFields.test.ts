import { randomUUID } from 'node:crypto';

import omit from 'lodash/omit';

import { CURRENCY_CODES } from '@/domain/currency';
import * as limits from '@/domain/limits';
import { getExpenseRange } from '@/domain/money';
import { CATEGORIES } from '@/domain/schemas/fields';
import { COLLECTION_NAMES, SCHEMA_VERSION, type CollectionName } from '@/domain/schemas/revisions';

import {
  INVALID_TIMESTAMP_CASES,
  registerRulesEnvironment,
  seedTrip,
  trySet,
  type FieldCase,
} from './environment';
import { buildRevisionFields, ORIGINAL_AMOUNT } from './sampleRevisions';

const VALID_FIELDS: Record<CollectionName, object[]> = {
  days: [{ title: null }],
  activities: [
    { startTime: '09:00' },
    { startTime: '00:00', endTime: '23:59' },
    { startTime: '20:30', endTime: '08:00', endDayOffset: 1 },
    ...CATEGORIES.map((category) => ({ category })),
  ],
  expenses: [
    { expenseType: 'refund' },
    { originalAmount: ORIGINAL_AMOUNT },
    { originalAmount: { ...ORIGINAL_AMOUNT, exchangeRate: null } },
    { coPayers: [{ userId: 'guest-1', paidMinor: 100, originalPaidMinor: null }] },
    { notes: 'Two\nlines' },
    ...['custom', 'shares', 'percent'].map((splitMode) => ({ splitMode })),
  ],
  settlements: [
    { amountMinor: 1 },
    { amountMinor: limits.MAX_AMOUNT_MINOR },
    { method: 'upi', status: 'pending' },
    { method: 'other', status: 'cancelled' },
  ],
  receiptCounts: [{ count: 0 }, { count: limits.MAX_RECEIPT_COUNT }],
};

const INVALID_FIELDS: Record<CollectionName, object[]> = {
  days: [{ id: 'day-3' }, { id: '2027-13-01' }, { title: '' }, { title: 3 }],
  activities: [
    { title: null },
    { dayId: '14-03-2027' },
    { startTime: '24:00' },
    { startTime: '09:00', endTime: '9:30' },
    { endTime: '10:00' },
    { startTime: '10:00', endTime: '10:00' },
    { endDayOffset: -1 },
    { endDayOffset: limits.MAX_TRIP_DAY_COUNT + 1 },
    { category: 'shopping' },
    { createdBy: '' },
  ],
  expenses: [
    { title: '' },
    { expenseType: 'loan' },
    { amountMinor: 900.5 },
    { amountMinor: '900' },
    { currency: 'USD' },
    { originalAmount: { ...ORIGINAL_AMOUNT, currency: 'KWD' } },
    { originalAmount: { ...ORIGINAL_AMOUNT, amountMinor: 0 } },
    { originalAmount: { ...ORIGINAL_AMOUNT, exchangeRate: '1e3' } },
    { originalAmount: { ...ORIGINAL_AMOUNT, rateBaseCurrency: null } },
    { originalAmount: { ...ORIGINAL_AMOUNT, source: 'bank' } },
    { payerId: null },
    { coPayers: null },
    { date: '2027-03-32' },
    { category: 'shopping' },
    { splitMode: 'items' },
    { shares: [] },
    { shares: 'all' },
    { weights: 1 },
    { activityId: 7 },
    { createdBy: '' },
    { createdAt: -1 },
  ],
  settlements: [
    { fromId: 'user-a', toId: 'user-a' },
    { fromId: '' },
    { toId: null },
    { amountMinor: 0 },
    { amountMinor: limits.MAX_AMOUNT_MINOR + 1 },
    { currency: 'USD' },
    { method: 'card' },
    { status: 'failed' },
    { upiVpa: 'other@bank' },
    { createdBy: '' },
    { createdAt: 'today' },
  ],
  receiptCounts: [
    { count: -1 },
    { count: limits.MAX_RECEIPT_COUNT + 1 },
    { expenseId: '' },
    { deviceId: null },
  ],
};

const INVALID_METADATA_CASES: FieldCase[] = [
  ['an unknown field', { imageData: 'AAAA' }],
  ['revisionId as a field', { revisionId: 'revision' }],
  ['a malformed id', { id: '__proto__' }],
  ['a malformed baseRevisionId', { baseRevisionId: '' }],
  ['a deleted flag that is not boolean', { deleted: 1 }],
  ['an unreleased schemaVersion', { schemaVersion: SCHEMA_VERSION + 1 }],
  ['a negative updatedAt', { updatedAt: -1 }],
  ...INVALID_TIMESTAMP_CASES,
];

let rupeeTripPath: string;

registerRulesEnvironment();
beforeAll(async () => {
  rupeeTripPath = await seedTrip({ currency: 'INR' });
});

function tryCreate(collectionName: CollectionName, overrides: object, tripPath = rupeeTripPath) {
  return trySet(
    'member',
    `${tripPath}/${collectionName}/${randomUUID()}`,
    buildRevisionFields(collectionName, overrides),
  );
}

describe.each(COLLECTION_NAMES)('%s', (collectionName) => {
  // trySet adds `updatedAt` to every write.
  const fields = omit(buildRevisionFields(collectionName), 'updatedAt');

  it.each(VALID_FIELDS[collectionName])('allows %j', async (overrides) => {
    expect(await tryCreate(collectionName, overrides)).toBe('allowed');
  });

  it.each(INVALID_FIELDS[collectionName])('denies %j', async (overrides) => {
    expect(await tryCreate(collectionName, overrides)).toBe('denied');
  });

  it.each(INVALID_METADATA_CASES)('denies %s', async (_description, overrides) => {
    expect(await tryCreate(collectionName, overrides)).toBe('denied');
  });

  it.each(Object.keys(fields))('denies a revision without %s', async (fieldName) => {
    const revisionPath = `${rupeeTripPath}/${collectionName}/${randomUUID()}`;

    expect(await trySet('member', revisionPath, omit(fields, fieldName))).toBe('denied');
  });
});

describe.each<[CollectionName, string, number]>([
  ['days', 'title', limits.MAX_TITLE_LENGTH],
  ['activities', 'title', limits.MAX_TITLE_LENGTH],
  ['activities', 'place', limits.MAX_PLACE_LENGTH],
  ['activities', 'notes', limits.MAX_NOTES_LENGTH],
  ['expenses', 'title', limits.MAX_TITLE_LENGTH],
  ['expenses', 'notes', limits.MAX_NOTES_LENGTH],
  ['settlements', 'upiTxnRef', limits.MAX_UPI_REFERENCE_LENGTH],
])('the length of %s.%s', (collectionName, fieldName, maxLength) => {
  it.each([
    ['allowed', maxLength],
    ['denied', maxLength + 1],
  ])('is %s at %i characters', async (expected, length) => {
    expect(await tryCreate(collectionName, { [fieldName]: 'ক'.repeat(length) })).toBe(expected);
  });

  it('counts an emoji as one character', async () => {
    expect(await tryCreate(collectionName, { [fieldName]: '😀'.repeat(maxLength) })).toBe(
      'allowed',
    );
  });
});

it.each(['shares', 'weights', 'coPayers'])(
  'denies an expense with too many %s',
  async (fieldName) => {
    const entries = Array(limits.MAX_SHARE_COUNT + 1).fill({ userId: 'member' });

    expect(await tryCreate('expenses', { [fieldName]: entries })).toBe('denied');
  },
);

it.each(CURRENCY_CODES)("enforces the domain's expense range in %s", async (currency) => {
  const tripPath = await seedTrip({ currency });
  const { minMinor, maxMinor } = getExpenseRange(currency);

  const decisions = [];
  for (const amountMinor of [minMinor - 1, minMinor, maxMinor, maxMinor + 1]) {
    decisions.push(await tryCreate('expenses', { currency, amountMinor }, tripPath));
  }

  expect(decisions).toEqual(['denied', 'allowed', 'allowed', 'denied']);
});
