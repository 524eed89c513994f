import { Avatar } from '@/components/common/Avatar';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import type { SheetControls } from '@/components/overlays/Sheet';

import type { ExpenseForm } from '../hooks/useExpenseForm';

interface ParticipantSheetProps extends SheetControls {
  form: ExpenseForm;
  title: string;
  participantIds: readonly string[];
  selectedValue: string | undefined;
  onSelect: (participantId: string) => void;
}

export function ParticipantSheet({ form, participantIds, ...sheetProps }: ParticipantSheetProps) {
  const choices = participantIds.map((id) => ({
    value: id,
    label: form.names.getLabel(id),
    leading: <Avatar participant={form.tripData.roster.participantsById.get(id)} />,
  }));
  return <ChoiceSheet choices={choices} {...sheetProps} />;
}
