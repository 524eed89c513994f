import type { Receipt } from '@/domain/receipts';

import { createLocalValueKey } from './localValueStorage';

export type ReceiptsByExpenseId = Readonly<Record<string, Receipt[]>>;

export function getReceiptsKey(tripId: string) {
  return createLocalValueKey<ReceiptsByExpenseId>('receipts', tripId);
}
