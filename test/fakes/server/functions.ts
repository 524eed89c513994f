/** The behavior of the callables that the app's tests rely on. `test/integration/` tests the real ones. */
import { randomInt, randomUUID } from 'node:crypto';

import { ActionError, type ActionFailure } from '@/domain/actionError';
import { parseContact } from '@/domain/contact';
import { parseInviteCode } from '@/domain/invite';
import { MAX_PARTICIPANT_COUNT } from '@/domain/limits';
import { buildRoster, getActiveParticipants } from '@/domain/roster';
import type { CallableName, CallableRequest, CallableResponses } from '@/domain/schemas/callables';
import type { Profile } from '@/domain/schemas/documents';

import { buildProfile, buildTrip } from '../../factories/documents';
import {
  generateInviteCode,
  updateMember,
  updateTrip,
  type Database,
  type TripEntry,
} from './database';

const CODE_LIFETIME_MS = 600_000;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_DELAY_MS = 30_000;

type Callables = { [N in CallableName]: (request: CallableRequest<N>) => CallableResponses[N] };

function throwFailure(reason: ActionFailure['reason']): never {
  throw new ActionError({ reason });
}

function parseAddress(contact: string): string {
  const result = parseContact(contact);
  return result.ok ? result.contact.address : throwFailure('invalidContact');
}

function endMembership(entry: TripEntry, userId: string, status: 'left' | 'removed'): void {
  updateMember(entry, userId, { status, role: 'member' });
  updateTrip(entry, { memberIds: entry.trip.memberIds.filter((id) => id !== userId) });
  for (const guest of entry.guests.values()) {
    if (guest.ownerId === userId) {
      entry.guests.set(guest.id, { ...guest, ownerId: entry.trip.ownerId });
    }
  }
}

function setOwner(entry: TripEntry, userId: string): void {
  updateMember(entry, entry.trip.ownerId, { role: 'member' });
  updateMember(entry, userId, { role: 'owner' });
  updateTrip(entry, { ownerId: userId });
}

function consumeCode({ signInCodes, clock }: Database, address: string, code: string): void {
  const issued = signInCodes.get(address);
  if (!issued || issued.expiresAt <= clock.getNow()) throwFailure('codeExpired');
  issued.attemptCount += 1;
  const remainingAttemptCount = MAX_ATTEMPT_COUNT - issued.attemptCount;
  if (code === issued.code && remainingAttemptCount >= 0) signInCodes.delete(address);
  else if (remainingAttemptCount <= 0) throwFailure('codeLocked');
  else throw new ActionError({ reason: 'wrongCode', remainingAttemptCount });
}

export function createCallables(database: Database, callerId: string | null): Callables {
  const { clock, profiles, trips } = database;

  function getCaller(): Profile {
    return profiles.get(callerId ?? '') ?? throwFailure('signedOut');
  }

  function getOwnedTrip(tripId: string): TripEntry {
    const entry = trips.get(tripId);
    if (entry?.trip.ownerId !== getCaller().id) throwFailure('notOwner');
    return entry.trip.status === 'deleted' ? throwFailure('tripDeleted') : entry;
  }

  return {
    requestCode: ({ contact }) => {
      const code = String(randomInt(100_000, 1_000_000));
      const expiresAt = clock.getNow() + CODE_LIFETIME_MS;
      database.signInCodes.set(parseAddress(contact), { code, expiresAt, attemptCount: 0 });
      return { resendDelayMs: RESEND_DELAY_MS };
    },
    verifyCode: ({ contact, code, locale }) => {
      const phoneOrEmail = parseAddress(contact);
      consumeCode(database, phoneOrEmail, code);
      const profile =
        [...profiles.values()].find((candidate) => candidate.phoneOrEmail === phoneOrEmail) ??
        buildProfile({ id: randomUUID(), displayName: null, phoneOrEmail, locale });
      const token = randomUUID();
      profiles.set(profile.id, profile);
      database.userIdsByToken.set(token, profile.id);
      return { token, profile };
    },
    createTrip: ({ tripId, details, updatedAt }) => {
      const caller = getCaller();
      const existingTrip = trips.get(tripId)?.trip;
      if (existingTrip?.ownerId === caller.id) return { inviteCode: existingTrip.inviteCode };
      if (existingTrip) throwFailure('notOwner');
      const inviteCode = generateInviteCode();
      const fields = { ...details, id: tripId, ownerId: caller.id, memberIds: [caller.id] };
      database.createTrip({ ...buildTrip({ ...fields, updatedAt }), inviteCode }, [caller]);
      return { inviteCode };
    },
    joinTrip: ({ code }) => {
      const { id, displayName, upiVpa } = getCaller();
      const entry =
        [...trips.values()].find(({ trip }) => trip.inviteCode === parseInviteCode(code)) ??
        throwFailure('invalidInvite');
      const { trip, members, guests } = entry;
      if (trip.status === 'deleted') throwFailure('tripDeleted');
      if (entry.blockedUserIds.has(id)) throwFailure('removedFromTrip');
      if (trip.memberIds.includes(id)) return { tripId: trip.id, isAlreadyMember: true };

      const roster = buildRoster([...members.values()], [...guests.values()]);
      if (getActiveParticipants(roster).length >= MAX_PARTICIPANT_COUNT) throwFailure('tripFull');
      const joinedAt = members.get(id)?.joinedAt ?? clock.getNow();
      updateMember(entry, id, { status: 'active', displayName, upiVpa, joinedAt });
      updateTrip(entry, { memberIds: [...trip.memberIds, id] });
      return { tripId: trip.id, isAlreadyMember: false };
    },
    regenerateInvite: ({ tripId }) => {
      const entry = getOwnedTrip(tripId);
      entry.blockedUserIds.clear();
      updateTrip(entry, { inviteCode: generateInviteCode() });
      return { inviteCode: entry.trip.inviteCode };
    },
    removeMember: ({ tripId, userId }) => {
      const entry = getOwnedTrip(tripId);
      if (userId === callerId) throwFailure('ownerMustTransfer');
      if (!entry.members.has(userId)) throwFailure('notMember');
      if (entry.members.get(userId)?.status === 'removed') return null;
      endMembership(entry, userId, 'removed');
      entry.blockedUserIds.add(userId);
      updateTrip(entry, { inviteCode: generateInviteCode() });
      return null;
    },
    leaveTrip: ({ tripId }) => {
      const { id } = getCaller();
      const entry = trips.get(tripId);
      if (!entry?.members.has(id)) throwFailure('notMember');
      if (entry.trip.status === 'deleted') throwFailure('tripDeleted');
      if (entry.trip.ownerId === id) throwFailure('ownerMustTransfer');
      if (entry.trip.memberIds.includes(id)) endMembership(entry, id, 'left');
      return null;
    },
    transferOwnership: ({ tripId, userId }) => {
      const entry = getOwnedTrip(tripId);
      if (userId === callerId) throwFailure('invalidRequest');
      if (!entry.trip.memberIds.includes(userId)) throwFailure('notMember');
      setOwner(entry, userId);
      return null;
    },
    deleteAccount: () => {
      const { id } = getCaller();
      for (const entry of [...trips.values()].filter(({ members }) => members.has(id))) {
        const successorId = entry.trip.memberIds.find((memberId) => memberId !== id);
        updateMember(entry, id, { displayName: null, upiVpa: null });
        if (!successorId) trips.delete(entry.trip.id);
        else if (entry.trip.ownerId === id) setOwner(entry, successorId);
        if (entry.trip.memberIds.includes(id)) endMembership(entry, id, 'left');
      }
      profiles.delete(id);
      return null;
    },
  };
}
