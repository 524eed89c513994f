import type { ReceiptCount } from './schemas/records';

/** A photo in the `ReceiptStore`. */
export interface ReceiptPhoto {
  id: string;
  width: number;
  height: number;
}

/** A photo that is attached to an expense. This record never leaves the phone. */
export interface Receipt extends ReceiptPhoto {
  expenseId: string;
  addedAt: number;
}

export function buildReceiptCount(
  expenseId: string,
  deviceId: string,
  count: number,
): ReceiptCount {
  return { id: `${expenseId}_${deviceId}`, expenseId, deviceId, count };
}

/** Counts the receipts of `expenseId` that are on phones other than `deviceId`. */
export function countRemoteReceipts(
  receiptCounts: readonly ReceiptCount[],
  expenseId: string,
  deviceId: string,
): number {
  return receiptCounts
    .filter((entry) => entry.expenseId === expenseId && entry.deviceId !== deviceId)
    .reduce((total, entry) => total + entry.count, 0);
}
