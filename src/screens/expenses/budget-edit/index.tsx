import { Screen } from '@/components/layout/Screen';

export function BudgetEditScreen() {
  return <Screen />;
}
