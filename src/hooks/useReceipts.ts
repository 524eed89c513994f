import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import { useStore } from 'zustand';

import {
  buildReceiptCount,
  countRemoteReceipts,
  type Receipt,
  type ReceiptPhoto,
} from '@/domain/receipts';
import { selectLocalValue } from '@/storage/localValueStorage';
import { getReceiptsKey } from '@/storage/receiptKeys';

import { useAccount, useAccountState } from './useAccount';
import { useServices } from './useServices';
import { usePreferences } from './useStores';

const NO_RECEIPTS: readonly Receipt[] = [];

/** An expense's receipts on this phone, and the number on other phones. */
export function useReceipts(tripId: string, expenseId: string) {
  const { store, actions, localValues } = useAccount();
  const { receiptStore, getNow } = useServices();
  const deviceId = usePreferences((state) => state.deviceId);
  const key = getReceiptsKey(tripId);
  const receipts = useStore(
    localValues.store,
    (values) => selectLocalValue(values, key)?.[expenseId] ?? NO_RECEIPTS,
  );
  const remoteCount = useAccountState((state) =>
    countRemoteReceipts(state.trips[tripId]?.records.receiptCounts ?? [], expenseId, deviceId),
  );

  /** Makes `photos` the expense's receipts, deletes the files of the others and syncs the count. */
  async function saveReceipts(photos: readonly ReceiptPhoto[]): Promise<void> {
    const nextReceipts = photos.map((photo) => ({ expenseId, addedAt: getNow(), ...photo }));
    if (isEqual(nextReceipts, receipts)) return;

    if (store.getState().trips[tripId]?.access === 'active') {
      const record = buildReceiptCount(expenseId, deviceId, photos.length);
      await actions.saveRecords(tripId, [{ collection: 'receiptCounts', record }]);
    }
    await localValues.updateValue(key, (current) => ({ ...current, [expenseId]: nextReceipts }));
    differenceBy(receipts, photos, 'id').forEach(({ id }) => receiptStore.remove(id));
  }

  return { receipts, remoteCount, saveReceipts };
}
