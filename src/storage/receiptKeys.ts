import type { ExpenseFormValues } from '@/domain/expense-form/values';
import type { Receipt, ReceiptPhoto } from '@/domain/receipts';

import { createLocalValueKey, type LocalValueStorage } from './localValueStorage';

export type ReceiptsByExpenseId = Readonly<Record<string, Receipt[]>>;

export interface ExpenseDraft {
  /** The revision that is being edited, or null for a new expense. */
  baseRevisionId: string | null;
  values: ExpenseFormValues;
  photos: readonly ReceiptPhoto[];
}

/** Stored before a photo picker opens, because Android may kill the app in the background. */
export interface PhotoTarget {
  tripId: string;
  expenseId: string;
  /** Null if the photos are for a saved expense instead of an open form. */
  draft: ExpenseDraft | null;
}

export const PHOTO_TARGET_KEY = createLocalValueKey<PhotoTarget>('photoTarget');

export function getReceiptsKey(tripId: string) {
  return createLocalValueKey<ReceiptsByExpenseId>('receipts', tripId);
}

/** Lists the stored photos of a trip: its receipts, and those of its draft. */
export function listPhotoIds(localValues: LocalValueStorage, tripId: string): string[] {
  const receipts = Object.values(localValues.getValue(getReceiptsKey(tripId)) ?? {}).flat();
  const target = localValues.getValue(PHOTO_TARGET_KEY);
  const draftPhotos = target?.draft && target.tripId === tripId ? target.draft.photos : [];
  return [...receipts, ...draftPhotos].map(({ id }) => id);
}
