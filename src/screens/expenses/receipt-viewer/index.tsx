import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { FocusedStatusBar } from '@/components/layout/FocusedStatusBar';
import { useConfirm } from '@/components/overlays/ConfirmProvider';
import { ReceiptImage } from '@/components/receipts/ReceiptImage';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useReceipts } from '@/hooks/useReceipts';
import type { ScreenProps } from '@/navigation/routes';

const BAR_HEIGHT = 64;

export function ReceiptViewerScreen({ navigation, route }: ScreenProps<'ReceiptViewer'>) {
  const { tripId, expenseId, initialIndex } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { receipts, saveReceipts } = useReceipts(tripId, expenseId);
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const gallerySize = { width, height: height - top - bottom - 2 * BAR_HEIGHT };

  function moveIndex(offset: number) {
    const nextIndex = (index + offset + receipts.length) % receipts.length;
    galleryRef.current?.setIndex(nextIndex);
    setIndex(nextIndex);
  }

  const deleteAction = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('receipts.delete.title'),
      message: t('receipts.delete.message'),
      confirmLabel: t('receipts.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveReceipts(receipts.filter((_, receiptIndex) => receiptIndex !== index));
    if (receipts.length === 1) navigation.goBack();
  });

  if (index > 0 && index >= receipts.length) setIndex(index - 1);

  return (
    <View className="flex-1 bg-photo-backdrop" style={{ paddingTop: top, paddingBottom: bottom }}>
      <FocusedStatusBar isOnDarkBackground />
      <View className="flex-row items-center gap-3 px-4" style={{ height: BAR_HEIGHT }}>
        <IconButton
          variant="header"
          icon={XMarkIcon}
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <Typography
          role="heading"
          variant="heading"
          color="onHeader"
          className="flex-1 text-center"
        >
          {t('receipts.position', { number: index + 1, total: receipts.length })}
        </Typography>
        <IconButton
          variant="header"
          icon={TrashIcon}
          label={t('common.delete')}
          onPress={deleteAction.run}
        />
      </View>
      <View className="flex-1 overflow-hidden">
        {/* The gallery keeps its scroll offset when `data` shrinks, so a delete remounts it. */}
        <Gallery
          key={receipts.length}
          ref={galleryRef}
          data={[...receipts]}
          initialIndex={index}
          onIndexChange={setIndex}
          keyExtractor={({ id }) => id}
          renderItem={(receipt) => (
            <ReceiptImage
              photoId={receipt.id}
              size={fitContainer(receipt.width / receipt.height, gallerySize)}
              className="rounded-none"
            />
          )}
        />
      </View>
      <View className="flex-row items-center gap-3 px-4" style={{ height: BAR_HEIGHT }}>
        {receipts.length > 1 && (
          <IconButton
            variant="header"
            icon={ChevronLeftIcon}
            label={t('receipts.previous')}
            onPress={() => moveIndex(-1)}
          />
        )}
        <Typography variant="detail" color="onHeaderMuted" className="flex-1 text-center">
          {t('receipts.zoomHint')}
        </Typography>
        {receipts.length > 1 && (
          <IconButton
            variant="header"
            icon={ChevronRightIcon}
            label={t('receipts.next')}
            onPress={() => moveIndex(1)}
          />
        )}
      </View>
    </View>
  );
}
