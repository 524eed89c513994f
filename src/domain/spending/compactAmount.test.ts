import { getCompactAmount } from './compactAmount';

describe('getCompactAmount', () => {
  it.each([
    [86_549, 'INR', 865, null],
    [526_000, 'INR', 5.3, 'thousand'],
    [2_620_000, 'INR', 26, 'thousand'],
    [9_990_000, 'INR', 1, 'lakh'],
    [999_999_999, 'INR', 1, 'crore'],
    [-900_000, 'INR', -9, 'thousand'],
    [1_200, 'JPY', 1.2, 'thousand'],
  ] as const)('rounds %d minor units of %s to %d %s', (amountMinor, currency, value, unit) => {
    expect(getCompactAmount(amountMinor, currency)).toEqual({ value, unit });
  });
});
