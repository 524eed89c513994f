import { showDialog } from './showDialog';

/** Shows what a UPI app would prefill from `link`. It moves no money. */
export async function showUpiApp(link: string): Promise<void> {
  const { searchParams } = new URL(link);
  await showDialog(
    'UPI app',
    [
      `Paying ${searchParams.get('pn')}`,
      `UPI ID: ${searchParams.get('pa')}`,
      `Amount: ₹${searchParams.get('am')}`,
      `Note: ${searchParams.get('tn')}`,
    ].join('\n'),
  );
  // In a browser, AppState reports this event as a return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}
