import { randomUUID } from 'node:crypto';

import type { Activity, Expense, Settlement } from '@/domain/schemas/records';
import { SCHEMA_VERSION, type RevisionMetadata } from '@/domain/schemas/revisions';
import { splitEvenly } from '@/domain/splits';

type OriginalAmount = NonNullable<Expense['originalAmount']>;

interface ExpenseOverrides extends Partial<Expense> {
  /** Splits the amount evenly among these ids unless `shares` is given. */
  participantIds?: readonly string[];
}

export function buildExpense({ participantIds, ...overrides }: ExpenseOverrides = {}): Expense {
  const { amountMinor = 90_000, payerId = 'user-a' } = overrides;
  return {
    id: randomUUID(),
    title: 'Dinner',
    expenseType: 'purchase',
    amountMinor,
    currency: 'INR',
    originalAmount: null,
    payerId,
    coPayers: [],
    date: '2027-03-14',
    category: 'food',
    splitMode: 'even',
    shares: splitEvenly(amountMinor, participantIds ?? ['user-a', 'user-b', 'user-c']),
    weights: null,
    notes: null,
    activityId: null,
    createdBy: payerId,
    createdAt: 1,
    ...overrides,
  };
}

/** A co-payer of an expense in the trip's currency. */
export function buildCoPayer(userId: string, paidMinor: number): Expense['coPayers'][number] {
  return { userId, paidMinor, originalPaidMinor: null };
}

/** NPR 1,440 at 1.6 to the rupee, which converts to the default amount of `buildExpense`. */
export function buildOriginalAmount(overrides: Partial<OriginalAmount> = {}): OriginalAmount {
  return {
    currency: 'NPR',
    amountMinor: 144_000,
    exchangeRate: '1.6',
    rateBaseCurrency: 'INR',
    ...overrides,
  };
}

export function buildSettlement(overrides: Partial<Settlement> = {}): Settlement {
  const { fromId = 'user-b' } = overrides;
  return {
    id: randomUUID(),
    fromId,
    toId: 'user-a',
    amountMinor: 30_000,
    currency: 'INR',
    method: 'cash',
    status: 'confirmed',
    upiTxnRef: null,
    createdBy: fromId,
    createdAt: 1,
    ...overrides,
  };
}

export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return {
    id: randomUUID(),
    title: 'Key Monastery',
    dayId: '2027-03-14',
    startTime: null,
    endTime: null,
    endDayOffset: 0,
    place: null,
    notes: null,
    category: 'sight',
    createdBy: 'user-a',
    ...overrides,
  };
}

/** Wraps `record` in a first revision, authored by the record's creator if it has one. */
export function buildRevision<R extends { id: string; createdBy?: string }>(
  record: R,
  overrides: Partial<RevisionMetadata> = {},
): R & RevisionMetadata {
  return {
    ...record,
    revisionId: randomUUID(),
    baseRevisionId: null,
    authorId: record.createdBy ?? 'user-a',
    updatedAt: 1,
    deleted: false,
    schemaVersion: SCHEMA_VERSION,
    ...overrides,
  };
}
