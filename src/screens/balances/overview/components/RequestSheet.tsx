import { useTranslation } from 'react-i18next';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';

import { Button } from '@/components/common/Button';
import { QrCode } from '@/components/common/QrCode';
import { Sheet, type SheetControls } from '@/components/overlays/Sheet';
import type { TripData } from '@/domain/tripData';
import { buildUpiLink } from '@/domain/upiLink';

import { CopyField } from '../../components/CopyField';
import { DailyLimitBanner } from '../../components/DailyLimitBanner';
import { useBalanceText } from '../../hooks/useBalanceText';
import { useBalanceSharing } from '../hooks/useBalanceSharing';
import type { UpiTransfer } from '../hooks/useUpiPayment';

export function RequestSheet({
  tripData,
  transfer,
  upiPayment,
  ...controls
}: UpiTransfer & SheetControls & { tripData: TripData }) {
  const { t } = useTranslation();
  const text = useBalanceText(tripData);
  const { shareRequest } = useBalanceSharing(tripData);

  return (
    <Sheet
      {...controls}
      title={t('balances.request.title', {
        amount: text.formatAmount(transfer.amountMinor),
        name: text.getName(transfer.fromId),
      })}
      message={t('balances.request.scanHint', { name: text.getName(transfer.toId) })}
    >
      <QrCode value={buildUpiLink(upiPayment)} label={t('balances.request.qrLabel')} />
      <CopyField field="vpa" value={upiPayment.vpa} />
      <DailyLimitBanner amountMinor={transfer.amountMinor} currency={tripData.trip.currency} />
      <Button
        icon={ShareIcon}
        label={t('balances.request.share')}
        onPress={() => shareRequest(transfer)}
      />
    </Sheet>
  );
}
