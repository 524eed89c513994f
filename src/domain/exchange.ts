import maxBy from 'lodash/maxBy';

import { getMinorUnitsPerMajor, type Currency } from './currency';
import type { Expense } from './schemas/records';

export const RATE_DECIMAL_COUNT = 6;
const RATE_SCALE = 10 ** RATE_DECIMAL_COUNT;

/** Roughly by the value of one unit, so that a rate reads as people quote it: 1 or more. */
const CURRENCIES_BY_UNIT_VALUE: readonly Currency[] = [
  'GBP',
  'EUR',
  'USD',
  'SGD',
  'CAD',
  'AUD',
  'AED',
  'MYR',
  'MVR',
  'THB',
  'INR',
  'BTN',
  'BDT',
  'NPR',
  'JPY',
  'LKR',
  'IDR',
  'VND',
];

export interface Conversion {
  fromCurrency: Currency;
  toCurrency: Currency;
  /** The price of one unit of `rateBaseCurrency` in the other currency, in millionths. */
  scaledRate: number;
  rateBaseCurrency: Currency;
}

/** Converts exactly and rounds half up to a minor unit of `toCurrency`. */
export function convertAmountMinor(amountMinor: number, conversion: Conversion): number {
  const { fromCurrency, toCurrency, scaledRate, rateBaseCurrency } = conversion;
  const [multiplier, divisor] =
    rateBaseCurrency === fromCurrency ? [scaledRate, RATE_SCALE] : [RATE_SCALE, scaledRate];
  const numerator = BigInt(amountMinor) * BigInt(multiplier * getMinorUnitsPerMajor(toCurrency));
  const denominator = BigInt(divisor * getMinorUnitsPerMajor(fromCurrency));
  return Number((2n * numerator + denominator) / (2n * denominator));
}

/** Returns the one of an expense's two currencies that its rate is expressed in. */
export function getQuoteCurrency(
  { currency, rateBaseCurrency }: { currency: Currency; rateBaseCurrency: Currency },
  tripCurrency: Currency,
): Currency {
  return rateBaseCurrency === currency ? tripCurrency : currency;
}

export function formatRate(scaledRate: number): string {
  return String(scaledRate / RATE_SCALE);
}

/**
 * Suggests the rate of the latest expense in `currency`: the typed rate, or the one implied by
 * the amount charged. `rateText` is empty if there is no such expense.
 */
export function suggestRate(
  expenses: readonly Expense[],
  currency: Currency,
  tripCurrency: Currency,
): { rateText: string; rateBaseCurrency: Currency } {
  const isStronger =
    CURRENCIES_BY_UNIT_VALUE.indexOf(currency) < CURRENCIES_BY_UNIT_VALUE.indexOf(tripCurrency);
  const rateBaseCurrency = isStronger ? currency : tripCurrency;
  const latest = maxBy(
    expenses.filter((expense) => expense.originalAmount?.currency === currency),
    (expense) => expense.createdAt,
  );
  if (!latest?.originalAmount) return { rateText: '', rateBaseCurrency };

  const { originalAmount } = latest;
  if (originalAmount.exchangeRate !== null) {
    return {
      rateText: originalAmount.exchangeRate,
      rateBaseCurrency: originalAmount.rateBaseCurrency,
    };
  }
  const unitPrice =
    latest.amountMinor /
    getMinorUnitsPerMajor(tripCurrency) /
    (originalAmount.amountMinor / getMinorUnitsPerMajor(currency));
  const rate = isStronger ? unitPrice : 1 / unitPrice;
  return { rateText: formatRate(Math.round(rate * RATE_SCALE)), rateBaseCurrency };
}
