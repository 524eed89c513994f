import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { playSuccessHaptic } from '@/device/haptics';
import type { Settlement } from '@/domain/schemas/records';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSheet } from '@/hooks/useSheet';

import { AWAITED_PAYMENT_KEY } from '../../awaitedPayment';
import { useSaveSettlement } from '../../hooks/useSaveSettlement';
import type { ReturnedPayment } from './useReturnedPayment';

/** Stores the user's answer as the status of `settlement`. */
export function usePaymentAnswer({ tripData, settlement, isAwaited }: ReturnedPayment) {
  const { t } = useTranslation();
  const { localValues } = useAccount();
  const navigation = useAppNavigation();
  const tripId = tripData.trip.id;
  const saveSettlement = useSaveSettlement(tripId);
  const manualSheet = useSheet();
  const isConfirmed = settlement.status === 'confirmed';
  const isQuestionOpen = isAwaited && !isConfirmed;

  function clearAwaitedPayment() {
    return localValues.removeValue(AWAITED_PAYMENT_KEY);
  }

  function showConfirmation() {
    playSuccessHaptic();
    showToast({
      message: t('payments.saved.confirmed'),
      action: {
        label: t('payments.reference.add'),
        onPress: () =>
          navigation.navigate('PaymentReference', { tripId, settlementId: settlement.id }),
      },
    });
  }

  const answerAction = useAsyncAction(async (status: Settlement['status']) => {
    // Pending changes nothing, so it cannot undo a cancellation from another phone.
    if (status !== 'pending' && status !== settlement.status) {
      await saveSettlement({ ...settlement, status });
    }
    await clearAwaitedPayment();

    if (status === 'confirmed') showConfirmation();
    else if (status === 'cancelled') manualSheet.open();
    else showToast({ message: t('payments.saved.pending') });
  });

  // A confirmation from another phone, usually the payee's, answers the question too.
  const clearAction = useAsyncAction(clearAwaitedPayment);
  const handleConfirmation = useEffectEvent(() => clearAction.run());
  useEffect(() => {
    if (isAwaited && isConfirmed) handleConfirmation();
  }, [isAwaited, isConfirmed]);

  return { isQuestionOpen, submitAnswer: answerAction.run, manualSheet };
}
