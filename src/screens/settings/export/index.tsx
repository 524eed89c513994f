import { Screen } from '@/components/layout/Screen';

export function ExportScreen() {
  return <Screen />;
}
