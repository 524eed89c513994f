import { Screen } from '@/components/layout/Screen';

export function DeleteAccountScreen() {
  return <Screen />;
}
