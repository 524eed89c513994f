import { useTranslation } from 'react-i18next';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

import { Avatar } from '@/components/common/Avatar';
import { IconCircle } from '@/components/common/IconCircle';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import type { SheetControls } from '@/components/overlays/Sheet';
import { listDelegateCandidates, listDependants } from '@/domain/membership/delegates';
import type { TripData } from '@/domain/tripData';
import { useParticipantNames } from '@/hooks/useParticipantNames';

interface DelegateSheetProps extends SheetControls {
  tripData: TripData;
  /** The user, or one of their guests. */
  participantId: string;
  selectedValue: string | null;
  onSelect: (delegateId: string | null) => void;
}

export function DelegateSheet({ tripData, participantId, ...choiceProps }: DelegateSheetProps) {
  const { t } = useTranslation();
  const { isUser, getName, getLabel } = useParticipantNames(tripData.roster);
  const subject = isUser(participantId) ? 'user' : 'guest';
  const dependants = listDependants(tripData.roster, participantId);

  const sentences: string[] = [t(`members.delegate.${subject}.message`)];
  if (dependants.length > 0) {
    const names = dependants.map(({ id }) => getName(id)).join(', ');
    sentences.push(t('members.delegate.dependants', { names }));
  }

  return (
    <ChoiceSheet
      {...choiceProps}
      title={t(`members.delegate.${subject}.title`)}
      message={sentences.join(' ')}
      choices={[
        {
          value: null,
          label: t(`members.delegate.${subject}.none`),
          leading: <IconCircle icon={UserIcon} tone="other" diameter={36} />,
        },
        ...listDelegateCandidates(tripData, participantId).map((candidate) => ({
          value: candidate.id,
          label: getLabel(candidate.id),
          leading: <Avatar participant={candidate} />,
        })),
      ]}
    />
  );
}
