import { useTranslation } from 'react-i18next';

import { getGuestName } from '@/components/membership/getGuestName';
import { findClaim, isClaimDeclined } from '@/domain/membership/guestClaims';
import type { Participant } from '@/domain/roster';
import type { TripData } from '@/domain/tripData';
import { useAccountState } from '@/hooks/useAccount';
import { useParticipantNames } from '@/hooks/useParticipantNames';

/** The texts of a participant's row, and whether their document has a change in the outbox. */
export function useParticipantDetails(tripData: TripData, participant: Participant) {
  const { t } = useTranslation();
  const { isUser, getName } = useParticipantNames(tripData.roster);
  const { id, settlerId, upiVpa, isActive } = participant;
  const name = getName(id);
  const isUnsynced = useAccountState((state) =>
    state.outbox.some(
      (op) => op.tripId === tripData.trip.id && op.entityId === id && op.status === 'pending',
    ),
  );

  function getDelegateText() {
    const settlerName = getName(settlerId);
    if (isUser(settlerId)) return t('members.delegate.byUser', { name });
    if (isUser(id)) return t('members.delegate.forUser', { settlerName });
    return t('members.delegate.betweenOthers', { name, settlerName });
  }

  function getSubtitle() {
    if (settlerId !== id) return getDelegateText();
    return upiVpa ?? (isActive ? t('members.list.noVpa') : undefined);
  }

  function getGuestNote() {
    const guest = tripData.guests.find((candidate) => candidate.id === id);
    if (!guest || isUser(guest.ownerId)) return undefined;
    return t('members.list.addedBy', { name: getName(guest.ownerId) });
  }

  function getClaimNote() {
    const claim = findClaim(tripData, id);
    if (!claim) return undefined;
    const guestName = getGuestName(t, claim.guest);
    if (claim.isConfirmed) return t('members.link.note', { guestName });
    const status = isClaimDeclined(claim) ? 'declined' : 'waiting';
    return isUser(id)
      ? t(`members.claim.${status}`, { name: getName(claim.guest.ownerId), guestName })
      : t('members.claim.unconfirmed', { guestName });
  }

  return {
    name,
    title: isUser(id) ? t('members.list.ownName', { name }) : name,
    subtitle: getSubtitle(),
    note: participant.kind === 'guest' ? getGuestNote() : getClaimNote(),
    isUnsynced,
  };
}
