import { MAX_AMOUNT_MINOR } from './limits';
import { normalizeInput } from './text';

export type NumberErrorCode =
  'empty' | 'negative' | 'notANumber' | 'tooManyDecimals' | 'decimalsNotAllowed' | 'tooLarge';

export type ParsedNumber = { ok: true; value: number } | { ok: false; errorCode: NumberErrorCode };

/** Each pattern captures the integer part and the fraction. The first match wins. */
const NUMBER_PATTERNS = [
  /^([1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d*))?$/, // 1,23,456.50 or 1 250
  /^([1-9]\d{0,2}(?:[. ]\d{3})+),(\d*)$/, // 1.250,50
  /^(\d*)(?:[.,](\d*))?$/, // 19.99 or 249,50
];

/** Parses a typed non-negative decimal into the integer `number × 10 ** decimalCount`. */
export function parseFixedPoint(text: string, decimalCount: number): ParsedNumber {
  const numberText = normalizeInput(text);
  if (numberText === '') return { ok: false, errorCode: 'empty' };
  if (/^[-−–]/.test(numberText)) return { ok: false, errorCode: 'negative' };

  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  if (!match || !/\d/.test(numberText)) return { ok: false, errorCode: 'notANumber' };

  const [, integerText = '', fractionText = ''] = match;
  if (decimalCount === 0 && !/^0{0,2}$/.test(fractionText)) {
    return { ok: false, errorCode: 'decimalsNotAllowed' };
  }
  if (decimalCount > 0 && fractionText.length > decimalCount) {
    return { ok: false, errorCode: 'tooManyDecimals' };
  }

  const fractionDigits = fractionText.padEnd(decimalCount, '0').slice(0, decimalCount);
  const value = Number(integerText.replace(/\D/g, '') + fractionDigits);
  return value > MAX_AMOUNT_MINOR ? { ok: false, errorCode: 'tooLarge' } : { ok: true, value };
}
