import type { TripData } from '../tripData';

export type UnavailableReason = 'updateRequired' | 'notDownloaded';

/** Returns why this phone's records would give wrong balances, or null if they are complete. */
export function getUnavailableReason({
  isUpdateRequired,
  isDownloaded,
}: Pick<TripData, 'isUpdateRequired' | 'isDownloaded'>): UnavailableReason | null {
  if (isUpdateRequired) return 'updateRequired';
  return isDownloaded ? null : 'notDownloaded';
}
