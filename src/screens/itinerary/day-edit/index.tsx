import { Screen } from '@/components/layout/Screen';

export function DayEditScreen() {
  return <Screen />;
}
