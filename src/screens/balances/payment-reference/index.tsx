import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { FormTextField } from '@/components/forms/FormTextField';
import { TripSubmitButton } from '@/components/forms/TripSubmitButton';
import { FormScreen } from '@/components/layout/FormScreen';
import { ScrollScreen } from '@/components/layout/Screen';
import type { Settlement } from '@/domain/schemas/records';
import type { TripData } from '@/domain/tripData';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormExit } from '@/hooks/useFormExit';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { TransferHeading } from '../components/TransferHeading';
import { createReferenceInput } from '../createReferenceInput';
import { useBalanceText } from '../hooks/useBalanceText';
import { useSaveSettlement } from '../hooks/useSaveSettlement';

export function PaymentReferenceScreen({ route }: ScreenProps<'PaymentReference'>) {
  const { tripId, settlementId } = route.params;
  const { t } = useTranslation();
  const tripData = useTrip(tripId);
  const settlement = tripData.records.settlements.find(({ id }) => id === settlementId);

  return settlement ? (
    <ReferenceForm tripData={tripData} settlement={settlement} />
  ) : (
    <ScrollScreen title={t('payments.reference.title')} exit="close">
      <EmptyState
        illustration="problem"
        title={t('payments.reference.missingTitle')}
        message={t('payments.reference.missingMessage')}
      />
    </ScrollScreen>
  );
}

function ReferenceForm({ tripData, settlement }: { tripData: TripData; settlement: Settlement }) {
  const { t } = useTranslation();
  const text = useBalanceText(tripData);
  const saveSettlement = useSaveSettlement(tripData.trip.id);
  const form = useForm({
    resolver: zodResolver(z.object({ upiTxnRef: createReferenceInput(t) })),
    defaultValues: { upiTxnRef: settlement.upiTxnRef ?? '' },
  });
  const saveAndExit = useFormExit(form.formState.isDirty);
  const submitAction = useAsyncAction(
    form.handleSubmit((fields) => saveAndExit(() => saveSettlement({ ...settlement, ...fields }))),
    'inline',
  );

  return (
    <FormScreen
      title={t('payments.reference.title')}
      footer={<TripSubmitButton access={tripData.access} action={submitAction} />}
    >
      <Card>
        <TransferHeading
          tripData={tripData}
          transfer={settlement}
          title={text.describeTransfer(settlement, 'paid')}
        />
      </Card>
      <FormTextField
        control={form.control}
        name="upiTxnRef"
        label={t('payments.reference.label')}
        hint={t('payments.reference.hint')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitAction.run()}
      />
    </FormScreen>
  );
}
