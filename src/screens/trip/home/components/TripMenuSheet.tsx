import type { SheetControls } from '@/components/overlays/Sheet';
import type { TripData } from '@/domain/tripData';

export function TripMenuSheet(_props: SheetControls & { tripData: TripData }) {
  return null;
}
