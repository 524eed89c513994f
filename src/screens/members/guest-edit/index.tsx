import { Screen } from '@/components/layout/Screen';

export function GuestEditScreen() {
  return <Screen />;
}
