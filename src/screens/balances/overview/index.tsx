import type { TripData } from '@/domain/tripData';

export function BalancesSegment(_props: { tripData: TripData }) {
  return null;
}
