import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PaperClipIcon from 'react-native-heroicons/outline/PaperClipIcon';

import { Icon } from '@/components/common/Icon';
import { ReceiptImage } from '@/components/receipts/ReceiptImage';
import { useReceipts } from '@/hooks/useReceipts';

const MARKER_SIZE = { width: 20, height: 24 };

/** A thumbnail of the first receipt, or a paper clip if the receipts are on another phone. */
export function ReceiptMarker({ tripId, expenseId }: { tripId: string; expenseId: string }) {
  const { t } = useTranslation();
  const { receipts, remoteCount } = useReceipts(tripId, expenseId);
  const [firstReceipt] = receipts;
  if (!firstReceipt && remoteCount === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={
        firstReceipt ? t('receipts.attached') : t('receipts.remote', { count: remoteCount })
      }
    >
      {firstReceipt ? (
        <ReceiptImage photoId={firstReceipt.id} size={MARKER_SIZE} className="rounded-md" />
      ) : (
        <Icon glyph={PaperClipIcon} size={16} color="foregroundMuted" />
      )}
    </View>
  );
}
