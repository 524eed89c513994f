import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { TextButton } from '@/components/common/TextButton';
import { Sheet } from '@/components/overlays/Sheet';

import type { ShiftPrompt } from '../hooks/usePlanChanges';

export function ShiftPlanSheet({ prompt }: { prompt: ShiftPrompt }) {
  const { t } = useTranslation();
  const { question, controls, submitAnswer } = prompt;
  if (!question) return null;
  const direction = question.dayOffset > 0 ? 'later' : 'earlier';

  return (
    <Sheet
      {...controls}
      title={t('itinerary.tripEdit.shift.title')}
      message={t(`itinerary.tripEdit.shift.${direction}`, { count: Math.abs(question.dayOffset) })}
    >
      <Button label={t('itinerary.tripEdit.shift.confirm')} onPress={() => submitAnswer('shift')} />
      <Button
        variant="secondary"
        label={t('itinerary.tripEdit.shift.keep')}
        onPress={() => submitAnswer('keep')}
      />
      <TextButton label={t('common.cancel')} onPress={controls.onClose} />
    </Sheet>
  );
}
