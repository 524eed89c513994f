import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

import { Button } from '@/components/common/Button';
import { Typography } from '@/components/common/Typography';
import { Sheet } from '@/components/overlays/Sheet';
import type { Settlement } from '@/domain/schemas/records';

import { TransferAvatars } from '../../components/TransferAvatars';
import { useBalanceText } from '../../hooks/useBalanceText';
import type { ReturnedPayment } from '../hooks/useReturnedPayment';

interface QuestionSheetProps {
  payment: ReturnedPayment;
  isOpen: boolean;
  /** Dismissing the sheet answers `pending`. */
  onAnswer: (status: Settlement['status']) => void;
}

export function QuestionSheet({
  payment: { tripData, settlement, vpa },
  isOpen,
  onAnswer,
}: QuestionSheetProps) {
  const { t } = useTranslation();
  const text = useBalanceText(tripData);

  return (
    <Sheet isOpen={isOpen} onClose={() => onAnswer('pending')}>
      <TransferAvatars roster={tripData.roster} transfer={settlement} size="large" />
      <View>
        <Typography
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="text-center"
        >
          {text.formatAmount(settlement.amountMinor)}
        </Typography>
        <Typography variant="detail" color="foregroundMuted" className="text-center">
          {t('payments.question.payee', { name: text.getName(settlement.toId), vpa })}
        </Typography>
      </View>
      <View className="gap-1 py-2">
        <Typography role="heading" variant="title" className="text-center">
          {t('payments.question.title')}
        </Typography>
        <Typography variant="detail" color="foregroundMuted" className="text-center">
          {t('payments.question.hint')}
        </Typography>
      </View>
      <Button
        icon={CheckIcon}
        label={t('payments.question.yes')}
        onPress={() => onAnswer('confirmed')}
      />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={t('payments.question.no')}
          onPress={() => onAnswer('cancelled')}
          className="flex-1"
        />
        <Button
          variant="secondary"
          label={t('payments.status.pending')}
          onPress={() => onAnswer('pending')}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
