import { Screen } from '@/components/layout/Screen';

export function BalanceDetailScreen() {
  return <Screen />;
}
