import type { TripSummary } from '@/domain/tripData';

export function NextActivity(_props: { summary: TripSummary }) {
  return null;
}
