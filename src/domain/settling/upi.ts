import type { Transfer } from '../balances';
import type { Currency } from '../currency';
import type { TripData } from '../tripData';
import { buildUpiLink, UPI_BASE_URL, type UpiPayment } from '../upiLink';

/** The usual daily limit of UPI payments between people: ₹1,00,000. */
export const UPI_DAILY_LIMIT_MINOR = 10_000_000;

export interface UpiApp {
  name: string;
  baseUrl: string;
}

/** Whichever app the system opens for a `upi://` link. Android shows a chooser for it. */
export const SYSTEM_UPI_APP: UpiApp = { name: 'UPI', baseUrl: UPI_BASE_URL };

/** iOS has no chooser. `plugins/withUpiQueries.js` must declare each of these schemes. */
export const IOS_UPI_APPS: readonly UpiApp[] = [
  { name: 'Google Pay', baseUrl: 'gpay://upi/pay' },
  { name: 'PhonePe', baseUrl: 'phonepe://pay' },
  { name: 'Paytm', baseUrl: 'paytmmp://pay' },
  { name: 'BHIM', baseUrl: 'bhim://pay' },
  { name: 'CRED', baseUrl: 'credpay://upi/pay' },
];

export function isUpiCurrency(currency: Currency): boolean {
  return currency === 'INR';
}

export function exceedsUpiDailyLimit(amountMinor: number, currency: Currency): boolean {
  return isUpiCurrency(currency) && amountMinor > UPI_DAILY_LIMIT_MINOR;
}

/** Returns null unless the trip is in rupees and the payee of `transfer` has a VPA. */
export function getUpiPayment(
  { trip, roster }: Pick<TripData, 'trip' | 'roster'>,
  transfer: Transfer,
): UpiPayment | null {
  const payee = roster.participantsById.get(transfer.toId);
  if (!isUpiCurrency(trip.currency) || !payee?.upiVpa) return null;
  return {
    vpa: payee.upiVpa,
    payeeName: payee.displayName ?? '',
    amountMinor: transfer.amountMinor,
    transactionNote: trip.name,
  };
}

export function buildUpiAppLink(app: UpiApp, payment: UpiPayment): string {
  return buildUpiLink(payment).replace(UPI_BASE_URL, app.baseUrl);
}
