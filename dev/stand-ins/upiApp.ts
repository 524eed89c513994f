import { showDialog } from './showDialog';

/** In a browser, AppState reports this event as a return to the foreground. */
function reportForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Shows what a UPI app would prefill from `link`. It moves no money. */
export function showUpiApp(link: string): Promise<void> {
  const { searchParams } = new URL(link);
  return showDialog(
    'UPI app',
    [
      `Paying ${searchParams.get('pn')}`,
      `UPI ID: ${searchParams.get('pa')}`,
      `Amount: ₹${searchParams.get('am')}`,
      `Note: ${searchParams.get('tn')}`,
    ].join('\n'),
  ).then(reportForeground);
}
