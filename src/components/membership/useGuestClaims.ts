import union from 'lodash/union';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlays/ConfirmProvider';
import { showToast } from '@/components/overlays/toast';
import { getDelegateId } from '@/domain/membership/delegates';
import {
  isClaimDeclined,
  listClaimsToReview,
  shouldSuggestClaim,
  type GuestClaim,
} from '@/domain/membership/guestClaims';
import type { Guest } from '@/domain/schemas/documents';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useParticipantNames } from '@/hooks/useParticipantNames';
import { createLocalValueKey } from '@/storage/localValueStorage';

import { getGuestName } from './getGuestName';

/** The user's open questions about guest claims, and press handlers for both sides of a claim. */
export function useGuestClaims(tripData: TripData) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { userId, actions, localValues } = useAccount();
  const { getName } = useParticipantNames(tripData.roster);
  const tripId = tripData.trip.id;
  const isEditable = tripData.access === 'active';
  const dismissalKey = createLocalValueKey<boolean>('isClaimSuggestionDismissed', tripId);
  const isSuggestionDismissed = useLocalValue(dismissalKey) ?? false;
  const claimsToReview = isEditable ? listClaimsToReview(tripData, userId) : [];

  function dismissSuggestion() {
    return localValues.setValue(dismissalKey, true);
  }

  function storeDecline({ member, guest }: GuestClaim) {
    return actions.saveGuest(tripId, guest.id, {
      linkedUserId: null,
      declinedUserIds: union(guest.declinedUserIds, [member.userId]),
    });
  }

  /** The guest's delegate carries over only with consent, since a delegate receives payments. */
  async function chooseDelegateId(guest: Guest): Promise<string | null> {
    const ownDelegateId = getDelegateId(tripData.roster, userId);
    const delegateId = getDelegateId(tripData.roster, guest.id);
    if (ownDelegateId !== null || delegateId === null || delegateId === userId)
      return ownDelegateId;

    const isConfirmed = await confirm({
      title: t('members.claim.keepDelegate', { name: getName(delegateId) }),
      message: t('members.delegate.user.message'),
      confirmLabel: t('members.claim.keepDelegateConfirm'),
      cancelLabel: t('members.delegate.user.none'),
    });
    return isConfirmed ? delegateId : null;
  }

  async function claimGuest(guest: Guest) {
    const delegateId = await chooseDelegateId(guest);
    const isOwnGuest = guest.ownerId === userId;
    if (isOwnGuest) await actions.saveGuest(tripId, guest.id, { linkedUserId: userId });
    await actions.updateOwnMember(tripId, { claimedGuestId: guest.id, delegateId });
    await dismissSuggestion();
    const isConfirmed = isOwnGuest || guest.linkedUserId === userId;
    const status = guest.declinedUserIds.includes(userId) ? 'declined' : 'sent';
    const names = { name: getName(guest.ownerId), guestName: getGuestName(t, guest) };
    showToast({
      message: isConfirmed ? t('members.link.done') : t(`members.claim.${status}`, names),
    });
  }

  async function withdrawClaim() {
    await actions.updateOwnMember(tripId, { claimedGuestId: null });
    showToast({ message: t('members.claim.withdrawn') });
  }

  async function confirmClaim({ member, guest }: GuestClaim) {
    await actions.saveGuest(tripId, guest.id, { linkedUserId: member.userId });
    showToast({ message: t('members.link.done') });
  }

  async function declineClaim(claim: GuestClaim) {
    await storeDecline(claim);
    showToast({ message: t('members.review.declined', { name: getName(claim.member.userId) }) });
  }

  async function unlinkGuest(claim: GuestClaim) {
    const guestName = getGuestName(t, claim.guest);
    const isConfirmed = await confirm({
      title: t('members.unlink.title'),
      message: t('members.unlink.message', { guestName }),
      confirmLabel: t('members.unlink.confirm'),
    });
    if (!isConfirmed) return;

    if (claim.member.userId === userId) {
      await actions.updateOwnMember(tripId, { claimedGuestId: null });
    } else {
      // The member's claim remains, and would otherwise be offered for review at once.
      await storeDecline(claim);
    }
    showToast({ message: t('members.unlink.done', { guestName }) });
  }

  return {
    isClaimSuggested: isEditable && shouldSuggestClaim(tripData, userId),
    isSuggestionDismissed,
    unansweredClaim: claimsToReview.find((claim) => !isClaimDeclined(claim)),
    dismissSuggestion: useAsyncAction(dismissSuggestion).run,
    claimGuest: useAsyncAction(claimGuest).run,
    withdrawClaim: useAsyncAction(withdrawClaim).run,
    confirmClaim: useAsyncAction(confirmClaim).run,
    declineClaim: useAsyncAction(declineClaim).run,
    unlinkGuest: useAsyncAction(unlinkGuest).run,
  };
}
