import { useTranslation } from 'react-i18next';

import { TripSubmitButton } from '@/components/forms/TripSubmitButton';
import { FormScreen } from '@/components/layout/FormScreen';
import { TripFields } from '@/components/trip-form/TripFields';
import { isCurrencyLocked } from '@/domain/currencyLock';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { ExcludedActivitiesSheet } from './components/ExcludedActivitiesSheet';
import { ShiftPlanSheet } from './components/ShiftPlanSheet';
import { useTripEditor } from './hooks/useTripEditor';

export function TripEditScreen({ route }: ScreenProps<'TripEdit'>) {
  const { t } = useTranslation();
  const tripData = useTrip(route.params.tripId);
  const editor = useTripEditor(tripData);

  return (
    <FormScreen
      title={t('itinerary.tripEdit.title')}
      footer={<TripSubmitButton access={tripData.access} action={editor.submitAction} />}
    >
      <TripFields form={editor.form} isCurrencyLocked={isCurrencyLocked(tripData)} />
      <ShiftPlanSheet prompt={editor.shiftPrompt} />
      <ExcludedActivitiesSheet prompt={editor.exclusionPrompt} />
    </FormScreen>
  );
}
