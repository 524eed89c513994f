import { useTranslation } from 'react-i18next';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import { Avatar } from '@/components/common/Avatar';
import { Chip } from '@/components/common/Chip';
import { IconCircle } from '@/components/common/IconCircle';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import type { Roster } from '@/domain/roster';
import { useParticipantNames } from '@/hooks/useParticipantNames';
import { useSheet } from '@/hooks/useSheet';

interface PersonFilterProps {
  roster: Roster;
  participantId: string | null;
  onChange: (participantId: string | null) => void;
}

export function PersonFilter({ roster, participantId, onChange }: PersonFilterProps) {
  const { t } = useTranslation();
  const { getLabel } = useParticipantNames(roster);
  const sheet = useSheet();
  const everyoneLabel = t('expenses.filter.everyone');

  return (
    <>
      <Chip
        kind="menu"
        label={participantId === null ? everyoneLabel : getLabel(participantId)}
        isSelected={participantId !== null}
        onPress={sheet.open}
        className="max-w-40"
      />
      <ChoiceSheet
        {...sheet.controls}
        title={t('expenses.filter.person')}
        choices={[
          {
            value: null,
            label: everyoneLabel,
            leading: <IconCircle icon={UsersIcon} tone="accent" diameter={36} />,
          },
          ...roster.participants.map((participant) => ({
            value: participant.id,
            label: getLabel(participant.id),
            subtitle: participant.isActive ? undefined : t('expenses.inactivePerson'),
            leading: <Avatar participant={participant} />,
          })),
        ]}
        selectedValue={participantId}
        onSelect={onChange}
      />
    </>
  );
}
