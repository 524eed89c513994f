import { Screen } from '@/components/layout/Screen';

export function PaymentReferenceScreen() {
  return <Screen />;
}
