import { Screen } from '@/components/layout/Screen';

export function ExpenseDetailScreen() {
  return <Screen />;
}
