import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import DevicePhoneMobileIcon from 'react-native-heroicons/outline/DevicePhoneMobileIcon';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { MenuSheet } from '@/components/overlays/MenuSheet';
import { ReceiptImage } from '@/components/receipts/ReceiptImage';
import { usePhotoCapture } from '@/components/receipts/usePhotoCapture';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReceipts } from '@/hooks/useReceipts';
import { PHOTO_TARGET_KEY } from '@/storage/receiptKeys';
import { useColors } from '@/theme/ThemeProvider';

export function ExpenseReceipts({
  tripData,
  expenseId,
}: {
  tripData: TripData;
  expenseId: string;
}) {
  const tripId = tripData.trip.id;
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const { localValues } = useAccount();
  const { receipts, remoteCount, saveReceipts } = useReceipts(tripId, expenseId);
  const capture = usePhotoCapture({
    target: { tripId, expenseId, draft: null },
    photoCount: receipts.length,
    async onCapture(photos) {
      await localValues.removeValue(PHOTO_TARGET_KEY);
      await saveReceipts([...receipts, ...photos]);
    },
  });

  const canAdd =
    tripData.access === 'active' && tripData.records.expenses.some(({ id }) => id === expenseId);
  const hasLocal = receipts.length > 0;
  const hasRemote = remoteCount > 0;
  if (!canAdd && !hasLocal && !hasRemote) return null;
  const localStatus = t(hasLocal ? 'receipts.local' : 'receipts.none');

  return (
    <Card className="py-1">
      {hasLocal && (
        <View className="flex-row flex-wrap gap-2 pt-3">
          {receipts.map(({ id }, index) => (
            <PressableScale
              key={id}
              aria-label={t('receipts.position', { number: index + 1, total: receipts.length })}
              onPress={() =>
                navigation.navigate('ReceiptViewer', { tripId, expenseId, initialIndex: index })
              }
            >
              <ReceiptImage photoId={id} />
            </PressableScale>
          ))}
        </View>
      )}
      <View className="min-h-11 flex-row items-center gap-3">
        <Icon
          glyph={hasLocal || hasRemote ? DevicePhoneMobileIcon : CameraIcon}
          size={22}
          color="foregroundMuted"
        />
        <Typography variant="detail" color="foregroundMuted" className="flex-1">
          {hasRemote ? t('receipts.remote', { count: remoteCount }) : localStatus}
        </Typography>
        {capture.isCapturing && <ActivityIndicator color={colors.accent} />}
        {canAdd && !capture.isCapturing && (
          <TextButton
            label={t(hasRemote && !hasLocal ? 'receipts.addYours' : 'receipts.add')}
            onPress={capture.openMenu}
          />
        )}
      </View>
      <MenuSheet {...capture.menuProps} />
    </Card>
  );
}
