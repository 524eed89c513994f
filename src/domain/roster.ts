import sortBy from 'lodash/sortBy';

import type { Guest, Member, Trip } from './schemas/documents';

/** A member or a guest: anyone who can pay, owe or settle. */
export interface Participant {
  id: string;
  kind: 'member' | 'guest';
  /** Null after account deletion. */
  displayName: string | null;
  upiVpa: string | null;
  joinedAt: number;
  /** False for a member who left or was removed, and for a removed guest. */
  isActive: boolean;
  /** The participant who pays and receives for this one: the delegate in effect, or `id`. */
  settlerId: string;
  /** Index in `Roster.participants`. */
  joinIndex: number;
}

export interface Roster {
  /** In `joinedAt` order, without guests who are merged into a member. */
  participants: Participant[];
  /** Also maps the id of a merged guest to that guest's member. */
  participantsById: ReadonlyMap<string, Participant>;
}

/** Returns the member that `guest` is merged into, which requires the consent of both documents. */
export function findLinkedMember(guest: Guest, members: readonly Member[]): Member | undefined {
  return members.find(
    (member) => member.userId === guest.linkedUserId && member.claimedGuestId === guest.id,
  );
}

export function buildRoster(members: readonly Member[], guests: readonly Guest[]): Roster {
  const memberIdByGuestId = new Map<string, string>();
  for (const guest of guests) {
    const member = findLinkedMember(guest, members);
    if (member) memberIdByGuestId.set(guest.id, member.userId);
  }

  const entries = sortBy(
    [
      ...members.map((member) => ({
        ...member,
        id: member.userId,
        kind: 'member' as const,
        isActive: member.status === 'active',
      })),
      ...guests
        .filter((guest) => !memberIdByGuestId.has(guest.id))
        .map((guest) => ({ ...guest, kind: 'guest' as const, isActive: !guest.deleted })),
    ],
    ['joinedAt', 'id'],
  );

  function findDelegate({ id, delegateId }: (typeof entries)[number]) {
    if (delegateId === null) return undefined;
    const resolvedId = memberIdByGuestId.get(delegateId) ?? delegateId;
    return entries.find((entry) => entry.id === resolvedId && entry.id !== id);
  }

  const participants = entries.map((entry, joinIndex): Participant => {
    const { id, kind, displayName, upiVpa, joinedAt, isActive } = entry;
    const delegate = findDelegate(entry);
    const settlerId = delegate && !findDelegate(delegate) ? delegate.id : id;
    return { id, kind, displayName, upiVpa, joinedAt, isActive, settlerId, joinIndex };
  });

  const participantsById = new Map(
    participants.map((participant) => [participant.id, participant]),
  );
  for (const [guestId, memberId] of memberIdByGuestId) {
    const participant = participantsById.get(memberId);
    if (participant) participantsById.set(guestId, participant);
  }
  return { participants, participantsById };
}

/** Maps the id of a merged guest to its member's id, and any other id to itself. */
export function resolveParticipantId(roster: Roster, participantId: string): string {
  return roster.participantsById.get(participantId)?.id ?? participantId;
}

export function getActiveParticipants(roster: Roster): Participant[] {
  return roster.participants.filter((participant) => participant.isActive);
}

/** Counts the active participants, or the trip's `memberIds` until its roster is downloaded. */
export function countParticipants({ trip, roster }: { trip: Trip; roster: Roster }): number {
  return roster.participants.length > 0
    ? getActiveParticipants(roster).length
    : trip.memberIds.length;
}

export function getSettlerId(roster: Roster, participantId: string): string {
  return roster.participantsById.get(participantId)?.settlerId ?? participantId;
}
