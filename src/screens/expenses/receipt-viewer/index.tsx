import { Screen } from '@/components/layout/Screen';

export function ReceiptViewerScreen() {
  return <Screen />;
}
