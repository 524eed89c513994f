import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createAmountInput } from '@/components/forms/fieldSchemas';
import { showToast } from '@/components/overlays/toast';
import { formatPlainAmount } from '@/domain/money';
import type { Trip } from '@/domain/schemas/documents';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormExit } from '@/hooks/useFormExit';

export function useBudgetForm(trip: Trip) {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const form = useForm({
    resolver: zodResolver(z.object({ budget: createAmountInput(t, trip.currency) })),
    defaultValues: {
      budget: trip.budgetMinor === null ? '' : formatPlainAmount(trip.budgetMinor, trip.currency),
    },
  });
  const saveAndExit = useFormExit(form.formState.isDirty);
  const saveBudget = (budgetMinor: number | null) => actions.updateTrip(trip.id, { budgetMinor });

  const submitAction = useAsyncAction(
    form.handleSubmit(({ budget }) => saveAndExit(() => saveBudget(budget))),
    'inline',
  );
  const restoreAction = useAsyncAction(saveBudget);
  const removeAction = useAsyncAction(() =>
    saveAndExit(async () => {
      await saveBudget(null);
      showToast({
        message: t('spending.budget.removed'),
        action: { label: t('common.undo'), onPress: () => restoreAction.run(trip.budgetMinor) },
      });
    }),
  );

  return { control: form.control, submitAction, removeBudget: removeAction.run };
}
