import { buildExpense } from '@test/factories/records';

import { buildRefundValues } from './initialValues';

describe('buildRefundValues', () => {
  it('turns custom amounts into proportional shares', () => {
    const shares = [
      { userId: 'user-a', shareMinor: 60_000 },
      { userId: 'user-b', shareMinor: 30_000 },
    ];

    const { money } = buildRefundValues(
      buildExpense({ splitMode: 'custom', shares }),
      '2027-03-15',
    );

    expect(money).toMatchObject({
      splitMode: 'shares',
      splitTexts: { shares: { 'user-a': '2', 'user-b': '1' } },
    });
  });

  it('does not reuse the amount charged', () => {
    const expense = buildExpense({
      originalAmount: {
        currency: 'USD',
        amountMinor: 1000,
        exchangeRate: null,
        rateBaseCurrency: 'USD',
      },
    });

    expect(buildRefundValues(expense, '2027-03-15').money.chargedText).toBe('');
  });
});
