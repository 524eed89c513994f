import { Screen } from '@/components/layout/Screen';

export function PaymentsScreen() {
  return <Screen />;
}
