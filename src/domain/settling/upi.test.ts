import { buildMember, buildTrip } from '@test/factories/documents';

import type { Currency } from '../currency';
import { buildRoster } from '../roster';
import { exceedsUpiDailyLimit, getUpiPayment } from './upi';

it.each([
  [10_000_000, 'INR', false],
  [10_000_001, 'INR', true],
  [10_000_001, 'NPR', false],
] as const)('exceedsUpiDailyLimit(%d, %s) is %s', (amountMinor, currency, expected) => {
  expect(exceedsUpiDailyLimit(amountMinor, currency)).toBe(expected);
});

describe('getUpiPayment', () => {
  const transfer = { fromId: 'user-b', toId: 'user-a', amountMinor: 30_000 };

  function buildTripData(currency: Currency, payeeVpa: string | null) {
    return {
      trip: buildTrip({ currency }),
      roster: buildRoster([buildMember({ upiVpa: payeeVpa })], []),
    };
  }

  it("addresses the amount to the payee's VPA, with the trip name as the note", () => {
    expect(getUpiPayment(buildTripData('INR', 'asha@examplebank'), transfer)).toEqual({
      vpa: 'asha@examplebank',
      payeeName: 'Asha',
      amountMinor: 30_000,
      transactionNote: 'Spiti Valley',
    });
  });

  it('returns null if the payee has no VPA', () => {
    expect(getUpiPayment(buildTripData('INR', null), transfer)).toBeNull();
  });

  it('returns null if the currency is not INR', () => {
    expect(getUpiPayment(buildTripData('NPR', 'asha@examplebank'), transfer)).toBeNull();
  });
});
