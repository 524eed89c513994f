import type { TripData } from '@/domain/tripData';

export function TripNotices(_props: { tripData: TripData }) {
  return null;
}
