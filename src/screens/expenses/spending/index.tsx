import { Screen } from '@/components/layout/Screen';

export function SpendingScreen() {
  return <Screen />;
}
