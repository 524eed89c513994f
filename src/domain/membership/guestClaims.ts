/** A member claims a guest as themselves, and the guest's owner confirms the claim to link them. */
import { findLinkedMember } from '../roster';
import type { Guest, Member } from '../schemas/documents';
import type { Expense } from '../schemas/records';
import type { TripData } from '../tripData';

type ParticipantDocuments = Pick<TripData, 'members' | 'guests'>;

export interface GuestClaim {
  member: Member;
  guest: Guest;
  isConfirmed: boolean;
}

export function listClaimableGuests({ members, guests }: ParticipantDocuments): Guest[] {
  return guests.filter((guest) => !guest.deleted && !findLinkedMember(guest, members));
}

/** Returns undefined for an unconfirmed claim whose guest or member is no longer available. */
export function findClaim(documents: ParticipantDocuments, userId: string): GuestClaim | undefined {
  const member = documents.members.find((candidate) => candidate.userId === userId);
  const guest = documents.guests.find(({ id }) => id === member?.claimedGuestId);
  if (!member || !guest) return undefined;
  if (guest.linkedUserId === userId) return { member, guest, isConfirmed: true };

  const isConfirmable =
    member.status === 'active' && listClaimableGuests(documents).includes(guest);
  return isConfirmable ? { member, guest, isConfirmed: false } : undefined;
}

/** Lists the unconfirmed claims on the guests of `guestOwnerId`. */
export function listClaimsToReview(
  documents: ParticipantDocuments,
  guestOwnerId: string,
): GuestClaim[] {
  return documents.members
    .flatMap(({ userId }) => findClaim(documents, userId) ?? [])
    .filter(({ guest, isConfirmed }) => !isConfirmed && guest.ownerId === guestOwnerId);
}

/** True if `userId` has no claim, and another member added a claimable guest before they joined. */
export function shouldSuggestClaim(documents: ParticipantDocuments, userId: string): boolean {
  const member = documents.members.find((candidate) => candidate.userId === userId);
  if (!member || findClaim(documents, userId)) return false;
  return listClaimableGuests(documents).some(
    (guest) => guest.ownerId !== userId && guest.joinedAt < member.joinedAt,
  );
}

/** A declined claim stays on the member's document, so the guest's owner can still confirm it. */
export function isClaimDeclined({ member, guest, isConfirmed }: GuestClaim): boolean {
  return !isConfirmed && guest.declinedUserIds.includes(member.userId);
}

/** Lists the guests whom a member says they are, unless the claim was declined. */
export function listClaimedGuestIds(documents: ParticipantDocuments): string[] {
  return documents.members
    .flatMap(({ userId }) => findClaim(documents, userId) ?? [])
    .filter((claim) => !isClaimDeclined(claim))
    .map(({ guest }) => guest.id);
}

/** Counts the expenses in which the member and the guest of `claim` each have a share. */
export function countDoubleShares(
  expenses: readonly Expense[],
  { member, guest }: GuestClaim,
): number {
  return expenses.filter(({ shares }) =>
    [member.userId, guest.id].every((id) => shares.some(({ userId }) => userId === id)),
  ).length;
}
