import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormScreen } from '@/components/layout/FormScreen';
import { TripFields } from '@/components/trip-form/TripFields';
import { useTripForm } from '@/components/trip-form/useTripForm';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormExit } from '@/hooks/useFormExit';
import { useServices } from '@/hooks/useServices';

export function TripCreateScreen() {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const [tripId] = useState(useServices().createId);
  const form = useTripForm();
  const saveAndExit = useFormExit(form.formState.isDirty);
  const submitAction = useAsyncAction(
    form.handleSubmit((details) =>
      saveAndExit(
        () => actions.createTrip(tripId, { ...details, budgetMinor: null }),
        StackActions.replace('TripHome', { tripId }),
      ),
    ),
    'inline',
  );

  return (
    <FormScreen
      title={t('trips.form.newTitle')}
      footer={<SubmitButton action={submitAction} label={t('trips.form.create')} />}
    >
      <TripFields form={form} />
    </FormScreen>
  );
}
