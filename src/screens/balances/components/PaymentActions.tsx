import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

import { TextButton } from '@/components/common/TextButton';
import type { Settlement } from '@/domain/schemas/records';

import { usePaymentActions } from '../hooks/usePaymentActions';
import { CardButton } from './CardButton';

interface PaymentActionsProps {
  tripId: string;
  settlement: Settlement;
  isDuplicate: boolean;
}

export function PaymentActions({ tripId, settlement, isDuplicate }: PaymentActionsProps) {
  const { t } = useTranslation();
  const actions = usePaymentActions(tripId, settlement);
  const { status, method, upiTxnRef } = settlement;

  if (isDuplicate) {
    return (
      <View className="flex-row gap-2">
        <CardButton
          variant="primary"
          label={t('payments.duplicate.cancel')}
          onPress={actions.cancelPayment}
        />
        <CardButton label={t('payments.duplicate.keep')} onPress={actions.keepDuplicate} />
      </View>
    );
  }

  if (status === 'pending') {
    return (
      <View className="flex-row gap-2">
        <CardButton
          variant="primary"
          icon={CheckIcon}
          label={t('payments.list.confirm')}
          onPress={actions.confirmPayment}
        />
        <CardButton label={t('payments.list.cancel')} onPress={actions.cancelPayment} />
      </View>
    );
  }

  return (
    <View className="-mb-3.5 flex-row flex-wrap justify-end gap-x-6 border-t border-divider">
      {status === 'confirmed' && method === 'upi' && (
        <TextButton
          label={t(upiTxnRef === null ? 'payments.reference.add' : 'payments.reference.edit')}
          onPress={actions.editReference}
        />
      )}
      {status === 'confirmed' ? (
        <TextButton label={t('payments.undo.label')} onPress={actions.undoPayment} />
      ) : (
        <TextButton label={t('payments.restore.label')} onPress={actions.restorePayment} />
      )}
    </View>
  );
}
