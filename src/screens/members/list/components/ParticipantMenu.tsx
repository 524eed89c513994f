import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import ArrowUturnLeftIcon from 'react-native-heroicons/outline/ArrowUturnLeftIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import ScaleIcon from 'react-native-heroicons/outline/ScaleIcon';
import UserMinusIcon from 'react-native-heroicons/outline/UserMinusIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import { ClaimReviewSheet } from '@/components/membership/ClaimReviewSheet';
import { DelegateSheet } from '@/components/membership/DelegateSheet';
import { GuestClaimSheet } from '@/components/membership/GuestClaimSheet';
import { LeaveTripSheet } from '@/components/membership/LeaveTripSheet';
import { MenuSheet, type MenuItem } from '@/components/overlays/MenuSheet';
import { getDelegateId } from '@/domain/membership/delegates';
import type { ParticipantAction } from '@/domain/membership/permissions';
import { useParticipantNames } from '@/hooks/useParticipantNames';

import { useParticipantMenu } from '../hooks/useParticipantMenu';
import {
  GuestRemovalSheet,
  MemberRemovalSheet,
  OwnershipTransferSheet,
  type ParticipantSheetProps,
} from './ConfirmationSheets';

const ACTION_APPEARANCES: Record<ParticipantAction, Pick<MenuItem, 'icon' | 'isDestructive'>> = {
  viewBalance: { icon: ScaleIcon },
  editProfile: { icon: PencilIcon },
  chooseDelegate: { icon: UsersIcon },
  claimGuest: { icon: IdentificationIcon },
  withdrawClaim: { icon: ArrowUturnLeftIcon },
  reviewClaim: { icon: LinkIcon },
  unlinkGuest: { icon: Unlink },
  editGuest: { icon: PencilIcon },
  restoreGuest: { icon: UserPlusIcon },
  transferOwnership: { icon: KeyIcon },
  removeParticipant: { icon: UserMinusIcon, isDestructive: true },
  leaveTrip: { icon: ArrowRightStartOnRectangleIcon, isDestructive: true },
};

/** A participant's menu and the sheets that its items open. */
export function ParticipantMenu({ tripData, participantId, ...controls }: ParticipantSheetProps) {
  const { t } = useTranslation();
  const { getName } = useParticipantNames(tripData.roster);
  const { menuActions, handlers, sheets, setOwnDelegate } = useParticipantMenu(
    tripData,
    participantId,
  );
  const participantProps = { tripData, participantId };

  return (
    <>
      <MenuSheet
        {...controls}
        title={getName(participantId)}
        items={menuActions.map((action) => ({
          ...ACTION_APPEARANCES[action],
          label: t(`members.actions.${action}`),
          onPress: handlers[action],
        }))}
      />
      <DelegateSheet
        {...sheets.delegate.controls}
        {...participantProps}
        selectedValue={getDelegateId(tripData.roster, participantId)}
        onSelect={setOwnDelegate}
      />
      <GuestClaimSheet {...sheets.claim.controls} tripData={tripData} />
      {sheets.review.value && (
        <ClaimReviewSheet
          {...sheets.review.controls}
          tripData={tripData}
          claim={sheets.review.value}
        />
      )}
      <OwnershipTransferSheet {...sheets.transfer.controls} {...participantProps} />
      <MemberRemovalSheet {...sheets.memberRemoval.controls} {...participantProps} />
      <GuestRemovalSheet {...sheets.guestRemoval.controls} {...participantProps} />
      <LeaveTripSheet {...sheets.leave.controls} tripData={tripData} />
    </>
  );
}
