import { Screen } from '@/components/layout/Screen';

export function RecentChangesScreen() {
  return <Screen />;
}
