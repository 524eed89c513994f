import { getActiveParticipants } from '../roster';
import { getUnavailableReason } from '../settling/availability';
import type { TripData } from '../tripData';
import { getDelegateId, listDependants } from './delegates';
import { listClaimableGuests } from './guestClaims';

/** The part of a trip that the membership rules read. */
export type TripMembership = Omit<TripData, 'records' | 'revisions' | 'unsyncedRecordIds'>;

export type ParticipantStatus = 'owner' | 'member' | 'guest' | 'left' | 'removed';

export interface OpenBalance {
  /** `joint` if a delegate settles the balance. */
  kind: 'debt' | 'credit' | 'joint';
  amountMinor: number;
}

export function getParticipantStatus(
  { trip, members, roster }: TripMembership,
  participantId: string,
): ParticipantStatus {
  const member = members.find(({ userId }) => userId === participantId);
  if (!member) return roster.participantsById.get(participantId)?.isActive ? 'guest' : 'removed';
  if (member.status !== 'active') return member.status;
  return trip.ownerId === participantId ? 'owner' : 'member';
}

/** True if the participant is in an expense or a confirmed settlement, or settles for another. */
export function isInLedger({ roster, balances }: TripMembership, participantId: string): boolean {
  return (
    balances.netBalances.has(participantId) || listDependants(roster, participantId).length > 0
  );
}

/** A removed guest who is not in the ledger belongs to no group. */
export function groupParticipants(tripData: TripMembership) {
  const activeParticipants = getActiveParticipants(tripData.roster);
  return {
    members: activeParticipants.filter(({ kind }) => kind === 'member'),
    guests: activeParticipants.filter(({ kind }) => kind === 'guest'),
    pastParticipants: tripData.roster.participants.filter(
      ({ id, kind, isActive }) => !isActive && (kind === 'member' || isInLedger(tripData, id)),
    ),
  };
}

/** Lists the members to whom the owner can transfer the trip. */
export function listSuccessors(tripData: TripMembership) {
  return groupParticipants(tripData).members.filter(({ id }) => id !== tripData.trip.ownerId);
}

export function hasOwnGuests(tripData: TripMembership, userId: string): boolean {
  return listClaimableGuests(tripData).some(({ ownerId }) => ownerId === userId);
}

/** Returns undefined if the balance is settled, or unknown because revisions are missing. */
export function findOpenBalance(
  tripData: TripMembership,
  participantId: string,
): OpenBalance | undefined {
  const delegateId = getDelegateId(tripData.roster, participantId);
  const netMinor = tripData.balances.settlerBalances.get(delegateId ?? participantId) ?? 0;
  if (netMinor === 0 || getUnavailableReason(tripData) !== null) return undefined;

  const amountMinor = Math.abs(netMinor);
  if (delegateId !== null) return { kind: 'joint', amountMinor };
  return { kind: netMinor < 0 ? 'debt' : 'credit', amountMinor };
}
