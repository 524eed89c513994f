import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import type { SheetControls } from '@/components/overlays/Sheet';
import { listClaimableGuests } from '@/domain/membership/guestClaims';
import type { TripData } from '@/domain/tripData';
import { useParticipantNames } from '@/hooks/useParticipantNames';

import { useGuestClaims } from './useGuestClaims';

/** Lets the user claim one of the trip's guests as themselves. */
export function GuestClaimSheet({ tripData, ...controls }: SheetControls & { tripData: TripData }) {
  const { t } = useTranslation();
  const { getName, isUser } = useParticipantNames(tripData.roster);
  const { claimGuest, dismissSuggestion } = useGuestClaims(tripData);
  const guests = sortBy(listClaimableGuests(tripData), 'joinedAt');

  function selectGuest(guestId: string) {
    const guest = guests.find(({ id }) => id === guestId);
    if (guest) claimGuest(guest);
  }

  function selectNoGuest() {
    controls.onClose();
    dismissSuggestion();
  }

  return (
    <ChoiceSheet
      {...controls}
      title={t('members.claim.question')}
      message={t('members.claim.message')}
      choices={guests.map(({ id, ownerId }) => ({
        value: id,
        label: getName(id),
        subtitle: isUser(ownerId)
          ? t('members.review.guestCaption')
          : t('members.list.addedBy', { name: getName(ownerId) }),
        leading: <Avatar participant={tripData.roster.participantsById.get(id)} />,
      }))}
      selectedValue={undefined}
      onSelect={selectGuest}
    >
      <Button variant="secondary" label={t('members.claim.none')} onPress={selectNoGuest} />
    </ChoiceSheet>
  );
}
