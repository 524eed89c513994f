import type { TripData } from '@/domain/tripData';

export function GuestClaimPrompts(_props: { tripData: TripData }) {
  return null;
}
