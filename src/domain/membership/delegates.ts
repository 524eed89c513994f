import type { Participant, Roster } from '../roster';
import type { TripData } from '../tripData';

type TripParticipants = Pick<TripData, 'members' | 'guests' | 'roster'>;

/** True if the participant's document names a delegate, whether or not that choice is in effect. */
function hasChosenDelegate({ members, guests, roster }: TripParticipants, participantId: string) {
  const document =
    members.find(({ userId }) => userId === participantId) ??
    guests.find(({ id }) => id === participantId);
  if (!document?.delegateId) return false;
  const delegate = roster.participantsById.get(document.delegateId);
  return delegate !== undefined && delegate.id !== participantId;
}

/** Returns the delegate in effect, or null if the participant settles for themselves. */
export function getDelegateId(roster: Roster, participantId: string): string | null {
  const participant = roster.participantsById.get(participantId);
  return participant && participant.settlerId !== participant.id ? participant.settlerId : null;
}

/**
 * Lists the delegates that would take effect for `participantId`, which may be a new guest's id.
 * An inactive participant is listed only while they are the delegate in effect.
 */
export function listDelegateCandidates(
  tripData: TripParticipants,
  participantId: string,
): Participant[] {
  const delegateId = getDelegateId(tripData.roster, participantId);
  return tripData.roster.participants.filter(
    ({ id, isActive }) =>
      id !== participantId && (isActive || id === delegateId) && !hasChosenDelegate(tripData, id),
  );
}

/** Lists the other participants for whom `participantId` settles. */
export function listDependants(roster: Roster, participantId: string): Participant[] {
  return roster.participants.filter(
    ({ id, settlerId }) => settlerId === participantId && id !== participantId,
  );
}
