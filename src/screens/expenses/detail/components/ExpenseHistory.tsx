import type { TripData } from '@/domain/tripData';

export function ExpenseHistory(_props: { tripData: TripData; expenseId: string }) {
  return null;
}
