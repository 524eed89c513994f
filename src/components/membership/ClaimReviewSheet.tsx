import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowRightIcon from 'react-native-heroicons/outline/ArrowRightIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';

import { Avatar } from '@/components/common/Avatar';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { Sheet, type SheetControls } from '@/components/overlays/Sheet';
import { countDoubleShares, findClaim, type GuestClaim } from '@/domain/membership/guestClaims';
import type { TripData } from '@/domain/tripData';
import { useParticipantNames } from '@/hooks/useParticipantNames';

import { getGuestName } from './getGuestName';
import { useGuestClaims } from './useGuestClaims';

interface IdentityProps {
  avatar: ReactNode;
  name: string;
  caption: string;
}

function Identity({ avatar, name, caption }: IdentityProps) {
  return (
    <View className="flex-1 items-center">
      {avatar}
      <Typography variant="label" numberOfLines={2} className="mt-2 self-stretch text-center">
        {name}
      </Typography>
      <Typography variant="caption" color="foregroundMuted" className="text-center">
        {caption}
      </Typography>
    </View>
  );
}

interface ClaimReviewSheetProps extends SheetControls {
  tripData: TripData;
  claim: GuestClaim;
}

/** Lets a guest's owner confirm or decline `claim`. It hides if the claim ends while it is open. */
export function ClaimReviewSheet({ tripData, claim, isOpen, onClose }: ClaimReviewSheetProps) {
  const { t } = useTranslation();
  const { confirmClaim, declineClaim } = useGuestClaims(tripData);
  const { member, guest } = claim;
  const name = useParticipantNames(tripData.roster).getName(member.userId);
  const guestName = getGuestName(t, guest);
  const isClaimCurrent = findClaim(tripData, member.userId)?.guest.id === guest.id;
  const doubleShareCount = countDoubleShares(tripData.records.expenses, claim);

  function submitAnswer(answerClaim: (claim: GuestClaim) => void) {
    onClose();
    answerClaim(claim);
  }

  return (
    <Sheet
      isOpen={isOpen && isClaimCurrent}
      onClose={onClose}
      title={t('members.review.title')}
      message={t('members.review.message', { name, guestName })}
    >
      <View className="flex-row gap-2 rounded-2xl bg-surface-inset p-4">
        <Identity
          avatar={<Avatar participant={{ ...guest, kind: 'guest', joinIndex: 0 }} size="large" />}
          name={guestName}
          caption={t('members.review.guestCaption')}
        />
        <View className="pt-4">
          <Icon glyph={ArrowRightIcon} color="foregroundMuted" />
        </View>
        <Identity
          avatar={
            <Avatar
              participant={tripData.roster.participantsById.get(member.userId)}
              size="large"
            />
          }
          name={name}
          caption={t('members.review.memberCaption')}
        />
      </View>
      {doubleShareCount > 0 && (
        <Banner
          icon={ExclamationTriangleIcon}
          message={t('members.review.doubleCount', { count: doubleShareCount })}
        />
      )}
      <Button label={t('members.review.confirm')} onPress={() => submitAnswer(confirmClaim)} />
      <Button
        variant="secondary"
        label={t('members.review.decline')}
        onPress={() => submitAnswer(declineClaim)}
      />
    </Sheet>
  );
}
