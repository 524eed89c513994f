import type { TripData } from '@/domain/tripData';

import { useAccountState } from './useAccount';

/** True while the first download of a trip is expected to finish, so a skeleton can stand for it. */
export function useIsDownloading({ access, isDownloaded }: TripData): boolean {
  return useAccountState((state) => state.isOnline) && access === 'active' && !isDownloaded;
}
