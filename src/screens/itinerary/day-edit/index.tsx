import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { TripSubmitButton } from '@/components/forms/TripSubmitButton';
import { FormScreen } from '@/components/layout/FormScreen';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { useDayEditor } from './hooks/useDayEditor';

export function DayEditScreen({ route }: ScreenProps<'DayEdit'>) {
  const { tripId, dayId } = route.params;
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormatter();
  const tripData = useTrip(tripId);
  const { control, submitAction } = useDayEditor(tripData, dayId);

  return (
    <FormScreen
      title={formatLongDate(dayId)}
      footer={<TripSubmitButton access={tripData.access} action={submitAction} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('itinerary.day.titleLabel')}
        placeholder={t('itinerary.day.titlePlaceholder')}
        hint={t('itinerary.day.titleHint')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitAction.run}
      />
    </FormScreen>
  );
}
