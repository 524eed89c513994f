import { useTranslation } from 'react-i18next';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import { Button } from '@/components/common/Button';
import { SectionHeading } from '@/components/common/SectionHeading';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { GuestClaimSheet } from '@/components/membership/GuestClaimSheet';
import { shouldSuggestClaim } from '@/domain/membership/guestClaims';
import { groupParticipants } from '@/domain/membership/participants';
import { resolveParticipantId } from '@/domain/roster';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSheet } from '@/hooks/useSheet';

import { ParticipantList } from './ParticipantList';
import { ParticipantMenu } from './ParticipantMenu';

function SectionHint({ text }: { text: string }) {
  return (
    <Typography variant="detail" color="foregroundMuted" className="px-1">
      {text}
    </Typography>
  );
}

export function ParticipantSections({ tripData }: { tripData: TripData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useAccount();
  const menuSheet = useSheet<string>();
  const claimSheet = useSheet();
  const { members, guests, pastParticipants } = groupParticipants(tripData);
  const isEditable = tripData.access === 'active';
  const listProps = { tripData, onOpenMenu: menuSheet.open };
  const selectedId = menuSheet.value && resolveParticipantId(tripData.roster, menuSheet.value);

  return (
    <>
      <ParticipantList participants={members} {...listProps} />

      {(isEditable || guests.length > 0) && (
        <SectionHeading title={t('members.list.guestsTitle')} />
      )}
      <ParticipantList participants={guests} {...listProps} />
      {isEditable && (
        <>
          {shouldSuggestClaim(tripData, userId) && (
            <TextButton
              icon={IdentificationIcon}
              label={t('members.claim.question')}
              onPress={claimSheet.open}
              className="-my-1.5"
            />
          )}
          <Button
            variant="secondary"
            icon={PlusIcon}
            label={t('invite.addGuest')}
            onPress={() => navigation.navigate('GuestEdit', { tripId: tripData.trip.id })}
          />
          {guests.length === 0 && <SectionHint text={t('members.list.guestsHint')} />}
        </>
      )}

      {pastParticipants.length > 0 && (
        <>
          <SectionHeading title={t('members.list.pastTitle')} />
          <ParticipantList participants={pastParticipants} {...listProps} />
          <SectionHint text={t('members.list.pastHint')} />
        </>
      )}

      {selectedId !== undefined && (
        <ParticipantMenu
          key={selectedId}
          {...menuSheet.controls}
          tripData={tripData}
          participantId={selectedId}
        />
      )}
      <GuestClaimSheet {...claimSheet.controls} tripData={tripData} />
    </>
  );
}
