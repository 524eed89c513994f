import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';

import { useConfirm } from '@/components/overlays/ConfirmProvider';
import { showToast } from '@/components/overlays/toast';
import { MAX_RECEIPT_COUNT } from '@/domain/limits';
import type { ReceiptPhoto } from '@/domain/receipts';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useSheet } from '@/hooks/useSheet';
import { PHOTO_TARGET_KEY, type PhotoTarget } from '@/storage/receiptKeys';

interface PhotoCaptureOptions {
  /** Stored before a picker opens. The caller removes it once the photos are attached. */
  target: PhotoTarget;
  photoCount: number;
  /** Receives the stored photos, or none if the picker was cancelled. */
  onCapture: (photos: ReceiptPhoto[]) => Promise<void> | void;
}

/** Takes or picks receipt photos. Spread `menuProps` onto a `MenuSheet`. */
export function usePhotoCapture({ target, photoCount, onCapture }: PhotoCaptureOptions) {
  const { t } = useTranslation();
  const { photoPicker, receiptStore, links } = useServices();
  const { localValues } = useAccount();
  const confirm = useConfirm();
  const sourceSheet = useSheet();
  const freeCount = MAX_RECEIPT_COUNT - photoCount;

  function showLimitError() {
    showToast({ message: t('receipts.limit', { maxCount: MAX_RECEIPT_COUNT }), isError: true });
  }

  /** Saves one photo at a time, to bound memory. A failure keeps the photos saved before it. */
  async function storePhotos(uris: readonly string[]) {
    const photos: ReceiptPhoto[] = [];
    if (uris.length > freeCount) showLimitError();
    try {
      for (const uri of uris.slice(0, freeCount)) photos.push(await receiptStore.save(uri));
    } catch {
      showToast({ message: t('receipts.saveFailed'), isError: true });
    }
    await onCapture(photos);
  }

  async function offerSystemSettings() {
    const isConfirmed = await confirm({
      title: t('receipts.permission.title'),
      message: t('receipts.permission.message'),
      confirmLabel: t('receipts.permission.openSettings'),
    });
    if (isConfirmed) await links.openSystemSettings();
  }

  const captureAction = useAsyncAction(async (pickUris: () => Promise<string[]>) => {
    await localValues.setValue(PHOTO_TARGET_KEY, target);
    await storePhotos(await pickUris());
  });
  const cameraAction = useAsyncAction(async () => {
    if (await photoPicker.requestCameraPermission()) captureAction.run(photoPicker.takePhoto);
    else await offerSystemSettings();
  });

  const resumeCapture = useEffectEvent(() => {
    const isInterrupted = localValues.getValue(PHOTO_TARGET_KEY)?.expenseId === target.expenseId;
    if (isInterrupted) captureAction.run(photoPicker.getPendingPhotos);
  });
  useEffect(() => resumeCapture(), []);

  return {
    isCapturing: captureAction.isPending,
    openMenu: () => (freeCount > 0 ? sourceSheet.open() : showLimitError()),
    menuProps: {
      ...sourceSheet.controls,
      title: t('receipts.add'),
      items: [
        { label: t('receipts.camera'), icon: CameraIcon, onPress: cameraAction.run },
        {
          label: t('receipts.gallery'),
          icon: PhotoIcon,
          onPress: () => captureAction.run(() => photoPicker.pickFromGallery(freeCount)),
        },
      ],
    },
  };
}
