import type { TripData } from '@/domain/tripData';

export function ExpenseReceipts(_props: { tripData: TripData; expenseId: string }) {
  return null;
}
