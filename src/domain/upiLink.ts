import deburr from 'lodash/deburr';

import { formatPlainAmount } from './money';

export interface UpiPayment {
  vpa: string;
  payeeName: string;
  amountMinor: number;
  transactionNote: string;
  settlementId?: string;
}

export const UPI_BASE_URL = 'upi://pay';

const MAX_PAYEE_NAME_LENGTH = 99;
const MAX_NOTE_LENGTH = 50;
const MAX_REFERENCE_LENGTH = 35;
const FALLBACK_PAYEE_NAME = 'Trip member';
const FALLBACK_NOTE = 'Kafila trip';

/** UPI apps accept only ASCII letters, digits and spaces in `pn` and `tn`. */
function reduceToAscii(text: string, maxLength: number): string {
  return deburr(text)
    .replace(/[^A-Za-z0-9]+/g, ' ')
    .trim()
    .slice(0, maxLength)
    .trim();
}

export function buildUpiLink(payment: UpiPayment): string {
  const parameters = {
    pa: payment.vpa,
    pn: reduceToAscii(payment.payeeName, MAX_PAYEE_NAME_LENGTH) || FALLBACK_PAYEE_NAME,
    am: formatPlainAmount(payment.amountMinor, 'INR', { fixedDecimals: true }),
    cu: 'INR',
    tn: reduceToAscii(payment.transactionNote, MAX_NOTE_LENGTH) || FALLBACK_NOTE,
    tr: (payment.settlementId ?? '').replace(/[^A-Za-z0-9]/g, '').slice(0, MAX_REFERENCE_LENGTH),
  };
  // UPI apps expect `%20` and a literal `@`; URLSearchParams writes `+` and `%40`.
  const query = Object.entries(parameters)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value).replace(/%40/g, '@')}`)
    .join('&');
  return `${UPI_BASE_URL}?${query}`;
}
