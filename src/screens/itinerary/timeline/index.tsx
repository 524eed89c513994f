import type { TripData } from '@/domain/tripData';

export function ItinerarySegment(_props: { tripData: TripData }) {
  return null;
}
