import { useTranslation } from 'react-i18next';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { TextButton } from '@/components/common/TextButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { TripSubmitButton } from '@/components/forms/TripSubmitButton';
import { FormScreen } from '@/components/layout/FormScreen';
import { getCurrencySymbol } from '@/domain/currency';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { useBudgetForm } from './hooks/useBudgetForm';

export function BudgetEditScreen({ route }: ScreenProps<'BudgetEdit'>) {
  const { t } = useTranslation();
  const { trip, access } = useTrip(route.params.tripId);
  const { control, submitAction, removeBudget } = useBudgetForm(trip);

  return (
    <FormScreen
      title={t('spending.budget.title')}
      footer={<TripSubmitButton access={access} action={submitAction} />}
    >
      <FormTextField
        autoFocus
        control={control}
        name="budget"
        label={t('spending.budget.label')}
        hint={t('spending.budget.hint')}
        prefix={getCurrencySymbol(trip.currency)}
        inputMode="decimal"
        onSubmitEditing={() => submitAction.run()}
      />
      {trip.budgetMinor !== null && (
        <TextButton
          icon={TrashIcon}
          color="error"
          label={t('spending.budget.remove')}
          onPress={removeBudget}
          className="self-start"
        />
      )}
    </FormScreen>
  );
}
