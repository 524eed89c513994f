/** Percentages are stored as basis points. */
export const BASIS_POINTS_PER_PERCENT = 100;

export function formatPercent(basisPoints: number): string {
  return `${basisPoints / BASIS_POINTS_PER_PERCENT}%`;
}
