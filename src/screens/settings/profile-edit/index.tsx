import { Screen } from '@/components/layout/Screen';

export function ProfileEditScreen() {
  return <Screen />;
}
