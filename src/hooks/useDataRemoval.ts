import { getReceiptsKey } from '@/storage/receiptKeys';
import type { OutboxOp } from '@/sync/outboxOp';

import { useAccount } from './useAccount';
import { useServices } from './useServices';
import { useSession } from './useStores';

/** Actions that remove stored data together with its receipt photos. */
export function useDataRemoval() {
  const { store, actions, localValues } = useAccount();
  const { receiptStore } = useServices();
  const deleteAccount = useSession((state) => state.deleteAccount);

  /** The photos are removed last, so they survive if `removeData` fails. */
  async function removeWithPhotos(tripIds: string[], removeData: () => Promise<void>) {
    const receipts = tripIds.flatMap((tripId) =>
      Object.values(localValues.getValue(getReceiptsKey(tripId)) ?? {}).flat(),
    );
    await removeData();
    receipts.forEach(({ id }) => receiptStore.remove(id));
  }

  return {
    removeLocalTrip: (tripId: string) =>
      removeWithPhotos([tripId], () => actions.removeLocalTrip(tripId)),
    /** Discarding the creation of a trip removes the trip. */
    discardOp: (op: OutboxOp) =>
      removeWithPhotos(op.entity === 'newTrip' ? [op.tripId] : [], () => actions.discardOp(op.id)),
    deleteAccount: () =>
      removeWithPhotos(Object.keys(store.getState().tripSummaries), deleteAccount),
  };
}
