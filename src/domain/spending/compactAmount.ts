import round from 'lodash/round';

import { getMinorUnitsPerMajor, type Currency } from '../currency';

const UNITS = [
  { unit: 'crore', size: 10_000_000 },
  { unit: 'lakh', size: 100_000 },
  { unit: 'thousand', size: 1_000 },
] as const;

export interface CompactAmount {
  value: number;
  unit: (typeof UNITS)[number]['unit'] | null;
}

/** Rounds for a chart label: to whole major units below 1,000, otherwise to two significant digits. */
export function getCompactAmount(amountMinor: number, currency: Currency): CompactAmount {
  const amountMajor = Math.round(amountMinor / getMinorUnitsPerMajor(currency));
  const roundedMajor =
    Math.abs(amountMajor) < 1_000 ? amountMajor : Number(amountMajor.toPrecision(2));
  const { unit = null, size = 1 } =
    UNITS.find((entry) => Math.abs(roundedMajor) >= entry.size) ?? {};
  return { value: round(roundedMajor / size, 1), unit };
}
