import { buildRoster, type Roster } from '@/domain/roster';

import { buildGuest, buildMember } from './documents';

/** `user-a`, `user-b` and `user-c`, with the guest `guest-merged` merged into `user-b`. */
export function buildMergedRoster(): Roster {
  return buildRoster(
    [
      buildMember({ userId: 'user-a' }),
      buildMember({ userId: 'user-b', claimedGuestId: 'guest-merged' }),
      buildMember({ userId: 'user-c' }),
    ],
    [buildGuest({ id: 'guest-merged', linkedUserId: 'user-b' })],
  );
}
