import { Screen } from '@/components/layout/Screen';

export function MembersScreen() {
  return <Screen />;
}
