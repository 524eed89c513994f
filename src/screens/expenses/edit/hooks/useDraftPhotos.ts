import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import unionBy from 'lodash/unionBy';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { usePhotoCapture } from '@/components/receipts/usePhotoCapture';
import type { ExpenseFormValues } from '@/domain/expense-form/values';
import type { ReceiptPhoto } from '@/domain/receipts';
import { useAccount } from '@/hooks/useAccount';
import { useReceipts } from '@/hooks/useReceipts';
import { useServices } from '@/hooks/useServices';
import { getReceiptsKey, PHOTO_TARGET_KEY } from '@/storage/receiptKeys';
import { ignoreActionError } from '@/sync/failures';

import type { ExpenseSource } from './useExpenseSource';

export type DraftPhotos = ReturnType<typeof useDraftPhotos>;

/**
 * The form's photos. From the first picker on, the form is kept as a stored draft, so it survives
 * a kill. Closing the form removes the draft and every photo that was not saved with the expense.
 */
export function useDraftPhotos(tripId: string, source: ExpenseSource, values: ExpenseFormValues) {
  const { expenseId, original, draftPhotos } = source;
  const { localValues } = useAccount();
  const { receiptStore } = useServices();
  const { receipts, saveReceipts } = useReceipts(tripId, expenseId);
  const [photos, setPhotos] = useState<readonly ReceiptPhoto[]>(draftPhotos ?? receipts);
  const [baseReceipts, setBaseReceipts] = useState(receipts);
  // A capture that was started on the detail screen can finish while the form is open.
  const allPhotos = useMemo(
    () => unionBy(photos, differenceBy(receipts, baseReceipts, 'id'), 'id'),
    [photos, receipts, baseReceipts],
  );
  const isClosedRef = useRef(false);
  const target = useMemo(
    () => ({
      tripId,
      expenseId,
      draft: { baseRevisionId: original?.revisionId ?? null, values, photos: allPhotos },
    }),
    [tripId, expenseId, original, values, allPhotos],
  );

  function removeUnsavedFiles(candidates: readonly ReceiptPhoto[]) {
    const savedReceipts = localValues.getValue(getReceiptsKey(tripId))?.[expenseId] ?? [];
    differenceBy(candidates, savedReceipts, 'id').forEach(({ id }) => receiptStore.remove(id));
  }

  const capture = usePhotoCapture({
    target,
    photoCount: allPhotos.length,
    onCapture(addedPhotos) {
      if (isClosedRef.current) removeUnsavedFiles(addedPhotos);
      else setPhotos((current) => [...current, ...addedPhotos]);
    },
  });

  useEffect(() => {
    if (localValues.getValue(PHOTO_TARGET_KEY)?.expenseId !== target.expenseId) return;
    localValues.setValue(PHOTO_TARGET_KEY, target).catch(ignoreActionError);
  }, [localValues, target]);

  const closeDraft = useEffectEvent(() => {
    isClosedRef.current = true;
    // If the session has expired, storage is closed, and the draft keeps its photos for the next one.
    localValues
      .removeValue(PHOTO_TARGET_KEY)
      .then(() => removeUnsavedFiles(photos), ignoreActionError);
  });
  useEffect(() => () => closeDraft(), []);

  return {
    ...capture,
    photos: allPhotos,
    isDirty: draftPhotos !== undefined || !isEqual(allPhotos, receipts),
    savePhotos: () => saveReceipts(allPhotos),
    removePhoto: (photo: ReceiptPhoto) => {
      setPhotos(allPhotos.filter(({ id }) => id !== photo.id));
      setBaseReceipts(receipts);
      removeUnsavedFiles([photo]);
    },
  };
}
