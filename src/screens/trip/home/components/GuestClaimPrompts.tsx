import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/IconButton';
import { TextButton } from '@/components/common/TextButton';
import { ClaimReviewPrompt } from '@/components/membership/ClaimReviewPrompt';
import { GuestClaimSheet } from '@/components/membership/GuestClaimSheet';
import { useGuestClaims } from '@/components/membership/useGuestClaims';
import type { TripData } from '@/domain/tripData';
import { useSheet } from '@/hooks/useSheet';

export function GuestClaimPrompts({ tripData }: { tripData: TripData }) {
  const { t } = useTranslation();
  const { isClaimSuggested, isSuggestionDismissed, dismissSuggestion } = useGuestClaims(tripData);
  const claimSheet = useSheet();

  return (
    <>
      {isClaimSuggested && !isSuggestionDismissed && (
        <Banner
          tone="accent"
          icon={IdentificationIcon}
          message={t('members.claim.prompt')}
          trailing={
            <View className="-mr-3 flex-row items-center">
              <TextButton
                label={t('members.claim.seeNames')}
                color="foreground"
                onPress={claimSheet.open}
              />
              <IconButton
                variant="plain"
                color="accent"
                icon={XMarkIcon}
                label={t('common.dismiss')}
                onPress={dismissSuggestion}
              />
            </View>
          }
          className="mx-4 mt-3"
        />
      )}
      <ClaimReviewPrompt tripData={tripData} className="mx-4 mt-3" />
      <GuestClaimSheet {...claimSheet.controls} tripData={tripData} />
    </>
  );
}
