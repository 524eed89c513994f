/** The actions that a user is offered, in menu order. The rules and functions enforce the roles. */
import { findClaim, listClaimableGuests } from './guestClaims';
import { getParticipantStatus, listSuccessors, type TripMembership } from './participants';

export type ParticipantAction =
  | 'viewBalance'
  | 'editProfile'
  | 'chooseDelegate'
  | 'claimGuest'
  | 'withdrawClaim'
  | 'reviewClaim'
  | 'unlinkGuest'
  | 'editGuest'
  | 'restoreGuest'
  | 'transferOwnership'
  | 'removeParticipant'
  | 'leaveTrip';

const READ_ACTIONS = ['viewSpending', 'viewPayments', 'viewRecentChanges', 'exportTrip'] as const;

export type TripAction =
  | (typeof READ_ACTIONS)[number]
  | 'editTrip'
  | 'archiveTrip'
  | 'unarchiveTrip'
  | 'leaveTrip'
  | 'deleteTrip'
  | 'removeLocalTrip';

/** An owner who is the only member has no successor, and can only delete the trip. */
function canLeaveTrip(tripData: TripMembership, userId: string): boolean {
  return tripData.trip.ownerId !== userId || listSuccessors(tripData).length > 0;
}

export function listTripActions(tripData: TripMembership, userId: string): TripAction[] {
  const { trip, access } = tripData;
  if (access !== 'active') return [...READ_ACTIONS, 'removeLocalTrip'];
  if (trip.ownerId !== userId) return [...READ_ACTIONS, 'leaveTrip'];

  const actions: TripAction[] = ['editTrip', ...READ_ACTIONS];
  actions.push(trip.status === 'archived' ? 'unarchiveTrip' : 'archiveTrip');
  if (canLeaveTrip(tripData, userId)) actions.push('leaveTrip');
  return [...actions, 'deleteTrip'];
}

function listOwnActions(tripData: TripMembership, userId: string): ParticipantAction[] {
  const actions: ParticipantAction[] = ['editProfile', 'chooseDelegate'];
  const claim = findClaim(tripData, userId);
  if (claim) actions.push(claim.isConfirmed ? 'unlinkGuest' : 'withdrawClaim');
  else if (listClaimableGuests(tripData).length > 0) actions.push('claimGuest');
  if (canLeaveTrip(tripData, userId)) actions.push('leaveTrip');
  return actions;
}

function listMemberActions(tripData: TripMembership, userId: string, memberId: string) {
  const actions: ParticipantAction[] = [];
  const claim = findClaim(tripData, memberId);
  if (claim?.guest.ownerId === userId) {
    actions.push(claim.isConfirmed ? 'unlinkGuest' : 'reviewClaim');
  }
  if (tripData.trip.ownerId === userId && getParticipantStatus(tripData, memberId) === 'member') {
    actions.push('transferOwnership', 'removeParticipant');
  }
  return actions;
}

function listEditActions(
  tripData: TripMembership,
  userId: string,
  participantId: string,
): ParticipantAction[] {
  if (participantId === userId) return listOwnActions(tripData, userId);
  const guest = tripData.guests.find(({ id }) => id === participantId);
  if (!guest) return listMemberActions(tripData, userId, participantId);
  if (guest.ownerId !== userId) return [];
  return guest.deleted ? ['restoreGuest'] : ['editGuest', 'removeParticipant'];
}

/** `participantId` must not be the id of a merged guest. */
export function listParticipantActions(
  tripData: TripMembership,
  userId: string,
  participantId: string,
): ParticipantAction[] {
  if (tripData.access !== 'active') return ['viewBalance'];
  return ['viewBalance', ...listEditActions(tripData, userId, participantId)];
}
