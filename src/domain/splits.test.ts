import fc from 'fast-check';
import sum from 'lodash/sum';

import { splitByWeights, splitEvenly } from './splits';

function computeEvenShares(amountMinor: number, participantCount: number) {
  const participantIds = Array.from({ length: participantCount }, (_, index) => `user-${index}`);
  return splitEvenly(amountMinor, participantIds).map((share) => share.shareMinor);
}

function computeWeightedShares(amountMinor: number, weights: number[]) {
  const entries = weights.map((weight, index) => ({ userId: `user-${index}`, weight }));
  return splitByWeights(amountMinor, entries).map((share) => share.shareMinor);
}

const amountArbitrary = fc.integer({ min: 1, max: 1_000_000_000 });

describe('splitEvenly', () => {
  it.each([
    [10_000, 3, [3334, 3333, 3333]],
    [100_000, 11, [...Array<number>(10).fill(9091), 9090]],
    [1000, 3, [334, 333, 333]],
  ])(
    'gives the remainder of %i among %i to the first participants',
    (amountMinor, participantCount, expected) => {
      expect(computeEvenShares(amountMinor, participantCount)).toEqual(expected);
    },
  );

  it('returns shares that sum to the amount', () => {
    fc.assert(
      fc.property(
        amountArbitrary,
        fc.integer({ min: 1, max: 50 }),
        (amountMinor, participantCount) => {
          expect(sum(computeEvenShares(amountMinor, participantCount))).toBe(amountMinor);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('rejects an empty participant list', () => {
    expect(() => splitEvenly(100, [])).toThrow(RangeError);
  });
});

describe('splitByWeights', () => {
  it('rounds up the largest remainder', () => {
    expect(computeWeightedShares(100, [1, 2])).toEqual([33, 67]);
  });

  it('breaks a tie in favour of the lower index', () => {
    expect(computeWeightedShares(18_875, [101, 101, 100])).toEqual([6313, 6312, 6250]);
  });

  it('assigns nothing to a zero weight', () => {
    expect(computeWeightedShares(101, [0, 1, 1])).toEqual([0, 51, 50]);
  });

  it('returns shares that sum to the amount', () => {
    const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 1e12 }), {
      minLength: 1,
      maxLength: 50,
    });
    fc.assert(
      fc.property(amountArbitrary, weightsArbitrary, (amountMinor, weights) => {
        expect(sum(computeWeightedShares(amountMinor, weights))).toBe(amountMinor);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
