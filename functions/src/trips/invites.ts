import type { Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/actionError';
import { parseInviteCode } from '@/domain/invite';
import { MAX_PARTICIPANT_COUNT } from '@/domain/limits';
import { buildRoster, getActiveParticipants } from '@/domain/roster';
import type { CallableRequest, CallableResponses } from '@/domain/schemas/callables';
import type { Profile, Trip } from '@/domain/schemas/documents';

import { requireProfile } from '../account/profiles';
import { database, trips } from '../database';
import { enforceRateLimit } from '../rateLimit';
import {
  createMember,
  readGuests,
  readMembers,
  readTrip,
  requireOwnedTrip,
  updateMember,
  updateTrip,
} from './documents';
import { generateInviteCode } from './inviteCode';

async function findTripId(inviteCode: string): Promise<string | undefined> {
  const { docs } = await trips.where('inviteCode', '==', inviteCode).limit(1).get();
  return docs[0]?.id;
}

/** A returning member keeps their `joinedAt`, delegate and guest link. */
async function addMember(transaction: Transaction, trip: Trip, profile: Profile): Promise<void> {
  const members = await readMembers(transaction, trip.id);
  const guests = await readGuests(transaction, trip.id);
  if (getActiveParticipants(buildRoster(members, guests)).length >= MAX_PARTICIPANT_COUNT) {
    throw new ActionError({ reason: 'tripFull' });
  }

  const { id: userId, displayName, upiVpa } = profile;
  if (members.some((member) => member.userId === userId)) {
    updateMember(transaction, trip.id, userId, { status: 'active', displayName, upiVpa });
  } else {
    createMember(transaction, trip.id, profile, { role: 'member', joinedAt: Date.now() });
  }
  updateTrip(transaction, trip.id, { memberIds: [...trip.memberIds, userId] });
}

export async function joinTrip(
  callerId: string,
  { code }: CallableRequest<'joinTrip'>,
): Promise<CallableResponses['joinTrip']> {
  await enforceRateLimit('joinsPerUser', callerId);
  const inviteCode = parseInviteCode(code);
  const tripId = inviteCode && (await findTripId(inviteCode));
  if (!tripId) throw new ActionError({ reason: 'invalidInvite' });

  return database.runTransaction(async (transaction) => {
    const profile = await requireProfile(transaction, callerId);
    const trip = await readTrip(transaction, tripId);
    if (trip?.inviteCode !== inviteCode) throw new ActionError({ reason: 'invalidInvite' });
    if (trip.status === 'deleted') throw new ActionError({ reason: 'tripDeleted' });
    if (trip.blockedUserIds?.includes(callerId))
      throw new ActionError({ reason: 'removedFromTrip' });

    const isAlreadyMember = trip.memberIds.includes(callerId);
    if (!isAlreadyMember) await addMember(transaction, trip, profile);
    return { tripId, isAlreadyMember };
  });
}

/** Invalidates the current code, and lets removed users join with the new one. */
export function regenerateInvite(
  callerId: string,
  { tripId }: CallableRequest<'regenerateInvite'>,
): Promise<CallableResponses['regenerateInvite']> {
  return database.runTransaction(async (transaction) => {
    await requireOwnedTrip(transaction, tripId, callerId);
    const inviteCode = generateInviteCode();
    updateTrip(transaction, tripId, { inviteCode, blockedUserIds: [] });
    return { inviteCode };
  });
}
