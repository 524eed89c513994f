import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet, type SheetControls } from '@/components/overlays/Sheet';
import type { Transfer } from '@/domain/balances';
import { formatPlainAmount } from '@/domain/money';
import type { Settlement } from '@/domain/schemas/records';
import type { TripData } from '@/domain/tripData';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { useBalanceText } from '../hooks/useBalanceText';
import { CopyField } from './CopyField';
import { DailyLimitBanner } from './DailyLimitBanner';

export interface ManualPayment {
  transfer: Transfer;
  vpa: string;
  reason: 'chosen' | 'declined' | 'noApp';
}

/** The way to pay without a UPI link: copy the VPA and the amount, then record the payment. */
export function ManualPaymentSheet({
  tripData,
  transfer: { fromId, toId, amountMinor },
  vpa,
  reason,
  ...controls
}: ManualPayment & SheetControls & { tripData: TripData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const text = useBalanceText(tripData);
  const { id: tripId, currency } = tripData.trip;

  function recordPayment(method: Settlement['method']) {
    controls.onClose();
    navigation.navigate('SettlementEdit', { tripId, fromId, toId, amountMinor, method });
  }

  return (
    <Sheet
      {...controls}
      title={t(`payments.manual.${reason}.title`)}
      message={t(`payments.manual.${reason}.message`, { name: text.getName(toId) })}
    >
      <CopyField field="vpa" value={vpa} />
      <CopyField
        field="amount"
        value={formatPlainAmount(amountMinor, currency)}
        displayText={text.formatAmount(amountMinor)}
      />
      <DailyLimitBanner amountMinor={amountMinor} currency={currency} />
      {reason === 'noApp' && (
        <Button label={t('payments.manual.recordCash')} onPress={() => recordPayment('cash')} />
      )}
      <Button
        label={t('payments.manual.recordUpi')}
        variant={reason === 'noApp' ? 'secondary' : 'primary'}
        onPress={() => recordPayment('upi')}
      />
    </Sheet>
  );
}
