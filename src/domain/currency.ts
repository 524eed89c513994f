const CURRENCIES = {
  INR: { symbol: '₹', decimalCount: 2 },
  NPR: { symbol: 'NPR', decimalCount: 2 },
  BTN: { symbol: 'BTN', decimalCount: 2 },
  LKR: { symbol: 'LKR', decimalCount: 2 },
  BDT: { symbol: 'BDT', decimalCount: 2 },
  MVR: { symbol: 'MVR', decimalCount: 2 },
  THB: { symbol: 'THB', decimalCount: 2 },
  AED: { symbol: 'AED', decimalCount: 2 },
  SGD: { symbol: 'S$', decimalCount: 2 },
  MYR: { symbol: 'MYR', decimalCount: 2 },
  IDR: { symbol: 'IDR', decimalCount: 0 },
  VND: { symbol: 'VND', decimalCount: 0 },
  JPY: { symbol: '¥', decimalCount: 0 },
  USD: { symbol: '$', decimalCount: 2 },
  EUR: { symbol: '€', decimalCount: 2 },
  GBP: { symbol: '£', decimalCount: 2 },
  CAD: { symbol: 'C$', decimalCount: 2 },
  AUD: { symbol: 'A$', decimalCount: 2 },
} as const;

export type Currency = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as [Currency, ...Currency[]];
export const DEFAULT_CURRENCY: Currency = 'INR';

export function getCurrencySymbol(currency: Currency): string {
  return CURRENCIES[currency].symbol;
}

export function getDecimalCount(currency: Currency): 0 | 2 {
  return CURRENCIES[currency].decimalCount;
}

export function getMinorUnitsPerMajor(currency: Currency): number {
  return 10 ** getDecimalCount(currency);
}
