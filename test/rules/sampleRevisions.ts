import omit from 'lodash/omit';

import type { CollectionName, RecordByCollection } from '@/domain/schemas/revisions';
import {
  buildActivity,
  buildExpense,
  buildRevision,
  buildSettlement,
} from '@test/factories/records';

import { STORED_UPDATED_AT } from './environment';

const RECORDS: RecordByCollection = {
  days: { id: '2027-03-14', title: 'Kaza to Kibber' },
  activities: buildActivity(),
  expenses: buildExpense(),
  settlements: buildSettlement(),
  receiptCounts: { id: 'expense_device', expenseId: 'expense', deviceId: 'device', count: 1 },
};

export const ORIGINAL_AMOUNT = {
  currency: 'NPR',
  amountMinor: 144_000,
  exchangeRate: '1.6',
  rateBaseCurrency: 'INR',
};

/** Returns the fields of a valid revision by `member`, with `overrides` applied unchecked. */
export function buildRevisionFields(
  collectionName: CollectionName,
  overrides: object = {},
): object {
  const revision = buildRevision(RECORDS[collectionName], {
    authorId: 'member',
    updatedAt: STORED_UPDATED_AT,
  });
  return { ...omit(revision, 'revisionId'), ...overrides };
}
