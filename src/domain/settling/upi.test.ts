import { buildMember, buildTrip } from '@test/factories/documents';

import { buildRoster } from '../roster';
import { exceedsUpiDailyLimit, getUpiPayment } from './upi';

it.each([
  [10_000_000, 'INR', false],
  [10_000_001, 'INR', true],
  [10_000_001, 'NPR', false],
] as const)('exceedsUpiDailyLimit(%d, %s) is %s', (amountMinor, currency, expected) => {
  expect(exceedsUpiDailyLimit(amountMinor, currency)).toBe(expected);
});

it.each([
  [
    'INR',
    'asha@examplebank',
    {
      vpa: 'asha@examplebank',
      payeeName: 'Asha',
      amountMinor: 30_000,
      transactionNote: 'Spiti Valley',
    },
  ],
  ['INR', null, null],
  ['NPR', 'asha@examplebank', null],
] as const)('getUpiPayment handles currency %s and upiVpa %s', (currency, upiVpa, expected) => {
  const tripData = {
    trip: buildTrip({ currency }),
    roster: buildRoster([buildMember({ upiVpa })], []),
  };
  const transfer = { fromId: 'user-b', toId: 'user-a', amountMinor: 30_000 };

  expect(getUpiPayment(tripData, transfer)).toEqual(expected);
});
