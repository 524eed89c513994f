import { buildExpense } from '@test/factories/records';

import { convertAmountMinor, suggestRate } from './exchange';

describe('convertAmountMinor', () => {
  it.each([
    [30_200, 'NPR', 1_600_000, 'INR', 18_875],
    [1999, 'USD', 83_250_000, 'USD', 166_417],
    [1000, 'JPY', 560_000, 'JPY', 56_000],
    [1, 'USD', 83_500_000, 'USD', 84],
  ] as const)(
    'converts %i %s at %i millionths per %s to %i paise',
    (amountMinor, fromCurrency, scaledRate, rateBaseCurrency, expected) => {
      expect(
        convertAmountMinor(amountMinor, {
          fromCurrency,
          toCurrency: 'INR',
          scaledRate,
          rateBaseCurrency,
        }),
      ).toBe(expected);
    },
  );
});

describe('suggestRate', () => {
  function buildDollarExpense(exchangeRate: string | null, createdAt: number) {
    return buildExpense({
      amountMinor: 85_500,
      createdAt,
      originalAmount: { currency: 'USD', amountMinor: 1000, exchangeRate, rateBaseCurrency: 'USD' },
    });
  }

  it('offers the latest typed rate', () => {
    const expenses = [buildDollarExpense('85.5', 2), buildDollarExpense('83', 1)];

    expect(suggestRate(expenses, 'USD', 'INR')).toEqual({
      rateText: '85.5',
      rateBaseCurrency: 'USD',
    });
  });

  it('derives a rate from an amount charged', () => {
    expect(suggestRate([buildDollarExpense(null, 1)], 'USD', 'INR').rateText).toBe('85.5');
  });

  it.each([
    ['NPR', 'INR'],
    ['USD', 'USD'],
  ] as const)('quotes a first %s rate per %s', (currency, rateBaseCurrency) => {
    expect(suggestRate([], currency, 'INR')).toEqual({ rateText: '', rateBaseCurrency });
  });
});
