export interface Share {
  userId: string;
  shareMinor: number;
}

export interface SplitWeight {
  userId: string;
  weight: number;
}

/** Splits equally. The first `amountMinor % n` of `participantIds` get one more minor unit. */
export function splitEvenly(amountMinor: number, participantIds: readonly string[]): Share[] {
  return splitByWeights(
    amountMinor,
    participantIds.map((userId) => ({ userId, weight: 1 })),
  );
}

/** Splits in proportion to integer weights by largest remainder. Ties go to the lower index. */
export function splitByWeights(amountMinor: number, weights: readonly SplitWeight[]): Share[] {
  const totalWeight = weights.reduce((total, { weight }) => total + weight, 0);
  if (totalWeight <= 0 || weights.some(({ weight }) => weight < 0)) {
    const values = weights.map(({ weight }) => weight).join(', ');
    throw new RangeError(`weights [${values}] must be non-negative with a positive sum`);
  }

  const portions = weights.map(({ userId, weight }, index) => {
    // amountMinor × weight can exceed Number.MAX_SAFE_INTEGER when the weights are amounts.
    const product = BigInt(amountMinor) * BigInt(weight);
    return {
      userId,
      index,
      floorMinor: Number(product / BigInt(totalWeight)),
      remainder: Number(product % BigInt(totalWeight)),
    };
  });

  const unassignedMinor = portions.reduce((rest, { floorMinor }) => rest - floorMinor, amountMinor);
  const roundedUpPortions = new Set(
    [...portions]
      .sort((left, right) => right.remainder - left.remainder || left.index - right.index)
      .slice(0, unassignedMinor),
  );
  return portions.map((portion) => ({
    userId: portion.userId,
    shareMinor: portion.floorMinor + (roundedUpPortions.has(portion) ? 1 : 0),
  }));
}
