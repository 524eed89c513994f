import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createAmountInput } from '@/components/forms/fieldSchemas';
import { showToast } from '@/components/overlays/toast';
import type { Currency } from '@/domain/currency';
import { formatPlainAmount } from '@/domain/money';
import { settlementSchema } from '@/domain/schemas/records';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormExit } from '@/hooks/useFormExit';
import { useServices } from '@/hooks/useServices';
import type { RootStackParams } from '@/navigation/routes';

import { createReferenceInput } from '../../createReferenceInput';
import { useSaveSettlement } from '../../hooks/useSaveSettlement';

export type SettlementForm = ReturnType<typeof useSettlementForm>['form'];

function createSettlementFormSchema(t: TFunction, currency: Currency) {
  return z
    .object({
      fromId: z.string(),
      toId: z.string().min(1, t('payments.form.payeeRequired')),
      amount: createAmountInput(t, currency),
      method: settlementSchema.shape.method,
      upiTxnRef: createReferenceInput(t),
    })
    .refine(({ fromId, toId }) => fromId !== toId, {
      path: ['toId'],
      error: t('payments.form.samePerson'),
    });
}

/** The form state of a new confirmed settlement, prefilled from `params`. */
export function useSettlementForm(params: RootStackParams['SettlementEdit'], currency: Currency) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { createId, getNow } = useServices();
  const [settlementId] = useState(createId);
  const saveSettlement = useSaveSettlement(params.tripId);
  const { fromId = userId, toId = '', amountMinor, method = 'cash' } = params;
  const form = useForm({
    resolver: zodResolver(createSettlementFormSchema(t, currency)),
    defaultValues: {
      fromId,
      toId,
      amount: amountMinor === undefined ? '' : formatPlainAmount(amountMinor, currency),
      method,
      upiTxnRef: '',
    },
  });
  const saveAndExit = useFormExit(form.formState.isDirty);

  const submitAction = useAsyncAction(
    form.handleSubmit(({ amount, ...fields }) =>
      saveAndExit(async () => {
        await saveSettlement({
          ...fields,
          id: settlementId,
          amountMinor: amount,
          currency,
          status: 'confirmed',
          createdBy: userId,
          createdAt: getNow(),
        });
        showToast({ message: t('payments.saved.confirmed') });
      }),
    ),
    'inline',
  );

  return { form, submitAction };
}
