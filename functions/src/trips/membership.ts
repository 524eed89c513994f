import without from 'lodash/without';

import { ActionError } from '@/domain/actionError';
import type { CallableRequest } from '@/domain/schemas/callables';

import { database } from '../database';
import {
  readGuests,
  readMember,
  readTrip,
  reassignGuests,
  requireOwnedTrip,
  updateMember,
  updateTrip,
} from './documents';
import { generateInviteCode } from './inviteCode';

/** Also replaces the invite code, which the removed user knows. A repeated call changes nothing. */
export function removeMember(
  callerId: string,
  { tripId, userId }: CallableRequest<'removeMember'>,
): Promise<null> {
  return database.runTransaction(async (transaction) => {
    const trip = await requireOwnedTrip(transaction, tripId, callerId);
    if (userId === callerId) throw new ActionError({ reason: 'ownerMustTransfer' });
    const member = await readMember(transaction, tripId, userId);
    if (!member) throw new ActionError({ reason: 'notMember' });
    if (member.status === 'removed') return null;

    reassignGuests(transaction, trip, await readGuests(transaction, tripId), userId);
    updateMember(transaction, tripId, userId, { status: 'removed' });
    updateTrip(transaction, tripId, {
      memberIds: without(trip.memberIds, userId),
      blockedUserIds: [...(trip.blockedUserIds ?? []), userId],
      inviteCode: generateInviteCode(),
    });
    return null;
  });
}

/** A repeated call changes nothing. */
export function leaveTrip(
  callerId: string,
  { tripId }: CallableRequest<'leaveTrip'>,
): Promise<null> {
  return database.runTransaction(async (transaction) => {
    const trip = await readTrip(transaction, tripId);
    const member = await readMember(transaction, tripId, callerId);
    if (!trip || !member) throw new ActionError({ reason: 'notMember' });
    if (member.status !== 'active') return null;
    if (trip.status === 'deleted') throw new ActionError({ reason: 'tripDeleted' });
    if (trip.ownerId === callerId) throw new ActionError({ reason: 'ownerMustTransfer' });

    reassignGuests(transaction, trip, await readGuests(transaction, tripId), callerId);
    updateMember(transaction, tripId, callerId, { status: 'left' });
    updateTrip(transaction, tripId, { memberIds: without(trip.memberIds, callerId) });
    return null;
  });
}

export function transferOwnership(
  callerId: string,
  { tripId, userId }: CallableRequest<'transferOwnership'>,
): Promise<null> {
  return database.runTransaction(async (transaction) => {
    const trip = await requireOwnedTrip(transaction, tripId, callerId);
    if (userId === callerId) throw new ActionError({ reason: 'invalidRequest' });
    if (!trip.memberIds.includes(userId)) throw new ActionError({ reason: 'notMember' });

    updateMember(transaction, tripId, callerId, { role: 'member' });
    updateMember(transaction, tripId, userId, { role: 'owner' });
    updateTrip(transaction, tripId, { ownerId: userId });
    return null;
  });
}
