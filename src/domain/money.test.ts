import fc from 'fast-check';

import { CURRENCY_CODES } from './currency';
import { MAX_AMOUNT_MINOR } from './limits';
import { checkExpenseRange, formatAmountMinor, formatPlainAmount, parseAmountMinor } from './money';

describe('parseAmountMinor', () => {
  it.each([
    ['₹1,23,456.50', 12_345_650],
    ['1,250', 125_000],
    [' Rs. 450/- ', 45_000],
    ['249,50', 24_950],
    ['४५०', 45_000],
    ['৪৫০', 45_000],
    ['੪੫੦', 45_000],
    ['19.99', 1999],
    ['123,456.5', 12_345_650],
    ['1.250,50', 125_050],
    ['1\u00A0250', 125_000],
    ['INR 450', 45_000],
    ['450 rs', 45_000],
    ['₨450', 45_000],
    ['৪৫০ টাকা', 45_000],
    ['\u202A450\u202C', 45_000],
    ['450.', 45_000],
    ['.5', 50],
    ['0', 0],
  ])('parses %j as %i paise', (text, amountMinor) => {
    expect(parseAmountMinor(text, 'INR')).toEqual({ ok: true, amountMinor });
  });

  it.each([
    ['', 'empty'],
    ['₹', 'empty'],
    ['10.005', 'tooManyDecimals'],
    ['0,500', 'tooManyDecimals'],
    ['1e3', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1,250,50', 'notANumber'],
    ['12 50', 'notANumber'],
    ['.', 'notANumber'],
    ['$5', 'notANumber'],
    ['-5', 'negative'],
    ['₹-5', 'negative'],
    ['9'.repeat(20), 'tooLarge'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseAmountMinor(text, 'INR')).toEqual({ ok: false, errorCode });
  });

  it('parses a zero-decimal currency in whole units', () => {
    expect(parseAmountMinor('1,000', 'JPY')).toEqual({ ok: true, amountMinor: 1000 });
  });

  it('rejects a fraction of a zero-decimal currency', () => {
    expect(parseAmountMinor('10.5', 'JPY')).toEqual({ ok: false, errorCode: 'decimalsNotAllowed' });
  });

  it.each([formatAmountMinor, formatPlainAmount])('inverts %p', (format) => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
        fc.constantFrom(...CURRENCY_CODES),
        (amountMinor, currency) => {
          expect(parseAmountMinor(format(amountMinor, currency), currency)).toEqual({
            ok: true,
            amountMinor,
          });
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('checkExpenseRange', () => {
  it.each([
    [99, 'belowMinimum'],
    [100, null],
    [1_000_000_000, null],
    [1_000_000_001, 'aboveMaximum'],
  ])('for %i paise returns %s', (amountMinor, expected) => {
    expect(checkExpenseRange(amountMinor, 'INR')).toBe(expected);
  });
});

describe('formatAmountMinor', () => {
  it.each([
    [12_345_650, 'INR', '₹1,23,456.50'],
    [30_000, 'INR', '₹300'],
    [-5, 'INR', '-₹0.05'],
    [334, 'JPY', '¥334'],
    [30_200, 'NPR', 'NPR\u00A0302'],
  ] as const)('formats %i %s as %s', (amountMinor, currency, expected) => {
    expect(formatAmountMinor(amountMinor, currency)).toBe(expected);
  });

  it('prints the decimals of a whole amount with fixedDecimals', () => {
    expect(formatAmountMinor(5000, 'INR', { fixedDecimals: true })).toBe('₹50.00');
  });
});
