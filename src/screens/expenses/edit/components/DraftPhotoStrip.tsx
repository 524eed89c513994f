import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { ReceiptImage, THUMBNAIL_SIZE } from '@/components/receipts/ReceiptImage';
import { useColors } from '@/theme/ThemeProvider';

import type { DraftPhotos } from '../hooks/useDraftPhotos';

export function DraftPhotoStrip({ photos, isCapturing, removePhoto }: DraftPhotos) {
  const { t } = useTranslation();
  const colors = useColors();
  if (photos.length === 0 && !isCapturing) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <ReceiptImage photoId={photo.id} />
          <PressableScale
            aria-label={t('receipts.remove', { number: index + 1 })}
            onPress={() => removePhoto(photo)}
            className="absolute right-0 top-0 h-11 w-11 items-end p-1"
          >
            <View className="rounded-full bg-scrim p-1">
              <Icon glyph={XMarkIcon} size={14} color="white" />
            </View>
          </PressableScale>
        </View>
      ))}
      {isCapturing && (
        <View
          style={THUMBNAIL_SIZE}
          className="items-center justify-center rounded-2xl bg-surface-inset"
        >
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        </View>
      )}
    </View>
  );
}
