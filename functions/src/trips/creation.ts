import { millisecondsInDay } from 'date-fns/constants';

import { ActionError } from '@/domain/actionError';
import type { CallableRequest, CallableResponses } from '@/domain/schemas/callables';

import { requireProfile } from '../account/profiles';
import { addSyncedAt, database, trips } from '../database';
import { createMember, readTrip } from './documents';
import { generateInviteCode } from './inviteCode';

/** `firestore.rules` would deny every update of a trip whose `updatedAt` is further ahead. */
const MAX_CLOCK_SKEW_MS = 365 * millisecondsInDay;

/** Idempotent for the trip's owner: a repeated call changes nothing. */
export function createTrip(
  callerId: string,
  { tripId, details, updatedAt }: CallableRequest<'createTrip'>,
): Promise<CallableResponses['createTrip']> {
  return database.runTransaction(async (transaction) => {
    const profile = await requireProfile(transaction, callerId);
    const existingTrip = await readTrip(transaction, tripId);
    if (existingTrip?.ownerId === callerId) return { inviteCode: existingTrip.inviteCode };
    if (existingTrip) throw new ActionError({ reason: 'notOwner' });
    if (updatedAt > Date.now() + MAX_CLOCK_SKEW_MS) {
      throw new ActionError({ reason: 'invalidRequest' });
    }

    const inviteCode = generateInviteCode();
    transaction.create(
      trips.doc(tripId),
      addSyncedAt({
        id: tripId,
        ...details,
        status: 'active' as const,
        ownerId: callerId,
        inviteCode,
        memberIds: [callerId],
        version: 1,
        updatedAt,
      }),
    );
    // The owner of a trip that was created offline precedes the guests added before this call.
    const joinedAt = Math.min(updatedAt, Date.now());
    createMember(transaction, tripId, profile, { role: 'owner', joinedAt });
    return { inviteCode };
  });
}
