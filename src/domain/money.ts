import {
  getCurrencySymbol,
  getDecimalCount,
  getMinorUnitsPerMajor,
  type Currency,
} from './currency';
import { MAX_EXPENSE_MAJOR, MIN_EXPENSE_MAJOR } from './limits';
import { parseFixedPoint, type NumberErrorCode } from './numbers';
import { normalizeInput } from './text';

export type ParsedAmount =
  { ok: true; amountMinor: number } | { ok: false; errorCode: NumberErrorCode };

const RUPEE_NAME = '(?:₹|rupees?|rs|रुपये|रुपए|रु|रू|টাকা|ਰੁਪਏ|ਰੁ)\\.?';
const RUPEE_AFFIX_PATTERN = new RegExp(`^${RUPEE_NAME}|${RUPEE_NAME}$`, 'g');
const RUPEE_CURRENCIES: readonly Currency[] = ['INR', 'NPR', 'LKR'];

export const integerFormatter = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 0 });

function removeCurrencyAffixes(text: string, currency: Currency): string {
  let remainder = text.toLowerCase().replace(/\s*\/[-=]$/, '');
  for (const affix of [currency.toLowerCase(), getCurrencySymbol(currency).toLowerCase()]) {
    if (remainder.startsWith(affix)) remainder = remainder.slice(affix.length).trim();
    if (remainder.endsWith(affix)) remainder = remainder.slice(0, -affix.length).trim();
  }
  return RUPEE_CURRENCIES.includes(currency)
    ? remainder.replace(RUPEE_AFFIX_PATTERN, '').trim()
    : remainder;
}

/** Parses a typed or pasted amount. Zero is valid; `checkExpenseRange` is a separate step. */
export function parseAmountMinor(text: string, currency: Currency): ParsedAmount {
  const numberText = removeCurrencyAffixes(normalizeInput(text), currency);
  const parsed = parseFixedPoint(numberText, getDecimalCount(currency));
  return parsed.ok ? { ok: true, amountMinor: parsed.value } : parsed;
}

export function getExpenseRange(currency: Currency): { minMinor: number; maxMinor: number } {
  const minorUnitsPerMajor = getMinorUnitsPerMajor(currency);
  return {
    minMinor: MIN_EXPENSE_MAJOR * minorUnitsPerMajor,
    maxMinor: MAX_EXPENSE_MAJOR * minorUnitsPerMajor,
  };
}

/** Returns the violated bound, or null if `amountMinor` is a valid expense total. */
export function checkExpenseRange(
  amountMinor: number,
  currency: Currency,
): 'belowMinimum' | 'aboveMaximum' | null {
  const { minMinor, maxMinor } = getExpenseRange(currency);
  if (amountMinor < minMinor) return 'belowMinimum';
  return amountMinor > maxMinor ? 'aboveMaximum' : null;
}

export interface AmountFormatOptions {
  /** Prints the decimals of a whole amount too: `₹300.00`. */
  fixedDecimals?: boolean;
}

function getAmountParts(amountMinor: number, currency: Currency, options: AmountFormatOptions) {
  const decimalCount = getDecimalCount(currency);
  const minorUnitsPerMajor = getMinorUnitsPerMajor(currency);
  const minorPart = Math.abs(amountMinor) % minorUnitsPerMajor;
  const hasFraction = decimalCount > 0 && (minorPart > 0 || options.fixedDecimals);
  return {
    sign: amountMinor < 0 ? '-' : '',
    majorPart: (Math.abs(amountMinor) - minorPart) / minorUnitsPerMajor,
    fraction: hasFraction ? `.${String(minorPart).padStart(decimalCount, '0')}` : '',
  };
}

/** Formats with the currency symbol, Latin digits and Indian grouping: `₹1,23,456.50`. */
export function formatAmountMinor(
  amountMinor: number,
  currency: Currency,
  options: AmountFormatOptions = {},
): string {
  const { sign, majorPart, fraction } = getAmountParts(amountMinor, currency, options);
  const symbol = getCurrencySymbol(currency);
  const prefix = symbol === currency ? `${symbol}\u00A0` : symbol;
  return `${sign}${prefix}${integerFormatter.format(majorPart)}${fraction}`;
}

/** Formats with no symbol and no grouping, for inputs, links and exports: `123456.50`. */
export function formatPlainAmount(
  amountMinor: number,
  currency: Currency,
  options: AmountFormatOptions = {},
): string {
  const { sign, majorPart, fraction } = getAmountParts(amountMinor, currency, options);
  return `${sign}${majorPart}${fraction}`;
}
