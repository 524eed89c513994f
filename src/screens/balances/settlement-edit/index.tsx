import { Screen } from '@/components/layout/Screen';

export function SettlementEditScreen() {
  return <Screen />;
}
