import { Screen } from '@/components/layout/Screen';

export function ExpenseEditScreen() {
  return <Screen />;
}
