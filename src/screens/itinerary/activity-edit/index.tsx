import { Screen } from '@/components/layout/Screen';

export function ActivityEditScreen() {
  return <Screen />;
}
