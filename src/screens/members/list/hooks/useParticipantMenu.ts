import { useGuestClaims } from '@/components/membership/useGuestClaims';
import { findClaim, type GuestClaim } from '@/domain/membership/guestClaims';
import { getParticipantStatus, isInLedger } from '@/domain/membership/participants';
import { listParticipantActions, type ParticipantAction } from '@/domain/membership/permissions';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSheet } from '@/hooks/useSheet';

import { useGuestRemoval } from './useGuestRemoval';

/** A participant's menu actions, their handlers, and the state of the sheets that they open. */
export function useParticipantMenu(tripData: TripData, participantId: string) {
  const navigation = useAppNavigation();
  const { userId, actions } = useAccount();
  const { withdrawClaim, unlinkGuest } = useGuestClaims(tripData);
  const { removeGuest, restoreAction } = useGuestRemoval(tripData);
  const tripId = tripData.trip.id;
  const claim = findClaim(tripData, participantId);
  const sheets = {
    delegate: useSheet(),
    claim: useSheet(),
    review: useSheet<GuestClaim>(),
    transfer: useSheet(),
    memberRemoval: useSheet(),
    guestRemoval: useSheet(),
    leave: useSheet(),
  };
  const guestRemovalAction = useAsyncAction(removeGuest);
  const delegateAction = useAsyncAction((delegateId: string | null) =>
    actions.updateOwnMember(tripId, { delegateId }),
  );

  /** Removing a guest who is not in the ledger affects nobody, so it only offers Undo. */
  function startRemoval() {
    if (getParticipantStatus(tripData, participantId) !== 'guest') sheets.memberRemoval.open();
    else if (isInLedger(tripData, participantId)) sheets.guestRemoval.open();
    else guestRemovalAction.run(participantId);
  }

  const handlers: Record<ParticipantAction, () => void> = {
    viewBalance: () =>
      navigation.navigate('BalanceDetail', { tripId, participantId, isCombined: true }),
    editProfile: () => navigation.navigate('ProfileEdit'),
    chooseDelegate: sheets.delegate.open,
    claimGuest: sheets.claim.open,
    withdrawClaim,
    reviewClaim: () => claim && sheets.review.open(claim),
    unlinkGuest: () => claim && unlinkGuest(claim),
    editGuest: () => navigation.navigate('GuestEdit', { tripId, guestId: participantId }),
    restoreGuest: () => restoreAction.run(participantId),
    transferOwnership: sheets.transfer.open,
    removeParticipant: startRemoval,
    leaveTrip: sheets.leave.open,
  };

  return {
    menuActions: listParticipantActions(tripData, userId, participantId),
    handlers,
    sheets,
    setOwnDelegate: delegateAction.run,
  };
}
