import { Screen } from '@/components/layout/Screen';

export function TripEditScreen() {
  return <Screen />;
}
