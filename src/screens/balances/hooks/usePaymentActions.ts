import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlays/ConfirmProvider';
import { showToast } from '@/components/overlays/toast';
import { playSuccessHaptic } from '@/device/haptics';
import { formatAmountMinor } from '@/domain/money';
import type { Settlement } from '@/domain/schemas/records';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { getKeptDuplicatesKey } from './useDuplicateIds';
import { useSaveSettlement } from './useSaveSettlement';

/** The press handlers of one recorded payment. Each change of status offers Undo. */
export function usePaymentActions(tripId: string, settlement: Settlement) {
  const { t } = useTranslation();
  const { localValues } = useAccount();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const saveSettlement = useSaveSettlement(tripId);
  const revertAction = useAsyncAction(saveSettlement);

  const statusAction = useAsyncAction(async (status: 'confirmed' | 'cancelled') => {
    await saveSettlement({ ...settlement, status });
    playSuccessHaptic();
    showToast({
      message: t(`payments.saved.${status}`),
      action: { label: t('common.undo'), onPress: () => revertAction.run(settlement) },
    });
  });

  const reversalAction = useAsyncAction(async (reversal: 'undo' | 'restore') => {
    const isConfirmed = await confirm({
      title: t(`payments.${reversal}.title`),
      message: t(`payments.${reversal}.message`, {
        amount: formatAmountMinor(settlement.amountMinor, settlement.currency),
      }),
      confirmLabel: t(`payments.${reversal}.confirm`),
      cancelLabel: t(`payments.${reversal}.keep`),
      isDestructive: reversal === 'undo',
    });
    if (isConfirmed) statusAction.run(reversal === 'undo' ? 'cancelled' : 'confirmed');
  });

  const keepAction = useAsyncAction(() =>
    localValues.updateValue(getKeptDuplicatesKey(tripId), (ids = []) => [...ids, settlement.id]),
  );

  return {
    confirmPayment: () => statusAction.run('confirmed'),
    cancelPayment: () => statusAction.run('cancelled'),
    undoPayment: () => reversalAction.run('undo'),
    restorePayment: () => reversalAction.run('restore'),
    keepDuplicate: keepAction.run,
    editReference: () =>
      navigation.navigate('PaymentReference', { tripId, settlementId: settlement.id }),
  };
}
