import type { TripData } from '@/domain/tripData';

export function ExpensesSegment(_props: { tripData: TripData }) {
  return null;
}
