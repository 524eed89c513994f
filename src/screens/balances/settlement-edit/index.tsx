import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TripSubmitButton } from '@/components/forms/TripSubmitButton';
import { FormScreen } from '@/components/layout/FormScreen';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { AmountField } from './components/AmountField';
import { MethodFields } from './components/MethodFields';
import { ParticipantField } from './components/ParticipantField';
import { useSettlementForm } from './hooks/useSettlementForm';

export function SettlementEditScreen({ route }: ScreenProps<'SettlementEdit'>) {
  const { t } = useTranslation();
  const tripData = useTrip(route.params.tripId);
  const { currency } = tripData.trip;
  const { form, submitAction } = useSettlementForm(route.params, currency);

  return (
    <FormScreen
      title={t('payments.add')}
      footer={
        <TripSubmitButton
          access={tripData.access}
          action={submitAction}
          label={t('payments.form.submit')}
        />
      }
    >
      <View className="gap-4">
        <ParticipantField
          tripData={tripData}
          form={form}
          name="fromId"
          label={t('payments.form.from')}
        />
        <ParticipantField
          tripData={tripData}
          form={form}
          name="toId"
          label={t('payments.form.to')}
        />

        <AmountField tripData={tripData} form={form} />
        <MethodFields form={form} currency={currency} onSubmit={submitAction.run} />
      </View>
    </FormScreen>
  );
}
