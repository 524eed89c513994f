import type { TripData } from '../tripData';

export type UnavailableReason = 'updateRequired' | 'notDownloaded' | 'accessEnded';

/** Returns why this phone's records would give wrong balances, or null if they are complete. */
export function getUnavailableReason({
  access,
  isUpdateRequired,
  isDownloaded,
}: Pick<TripData, 'access' | 'isUpdateRequired' | 'isDownloaded'>): UnavailableReason | null {
  if (isUpdateRequired) return 'updateRequired';
  if (isDownloaded) return null;
  return access === 'active' ? 'notDownloaded' : 'accessEnded';
}
