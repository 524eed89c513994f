import { useTranslation } from 'react-i18next';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';

import { Banner } from '@/components/common/Banner';
import { TextButton } from '@/components/common/TextButton';
import type { GuestClaim } from '@/domain/membership/guestClaims';
import type { TripData } from '@/domain/tripData';
import { useParticipantNames } from '@/hooks/useParticipantNames';
import { useSheet } from '@/hooks/useSheet';

import { ClaimReviewSheet } from './ClaimReviewSheet';
import { getGuestName } from './getGuestName';
import { useGuestClaims } from './useGuestClaims';

interface ClaimReviewPromptProps {
  tripData: TripData;
  className?: string;
}

/** A banner for the first unanswered claim on one of the user's guests. */
export function ClaimReviewPrompt({ tripData, className }: ClaimReviewPromptProps) {
  const { t } = useTranslation();
  const { getName } = useParticipantNames(tripData.roster);
  const { unansweredClaim } = useGuestClaims(tripData);
  const reviewSheet = useSheet<GuestClaim>();

  return (
    <>
      {unansweredClaim && (
        <Banner
          tone="accent"
          icon={LinkIcon}
          message={t('members.review.prompt', {
            name: getName(unansweredClaim.member.userId),
            guestName: getGuestName(t, unansweredClaim.guest),
          })}
          trailing={
            <TextButton
              label={t('members.review.open')}
              color="foreground"
              onPress={() => reviewSheet.open(unansweredClaim)}
            />
          }
          className={className}
        />
      )}
      {reviewSheet.value && (
        <ClaimReviewSheet {...reviewSheet.controls} tripData={tripData} claim={reviewSheet.value} />
      )}
    </>
  );
}
