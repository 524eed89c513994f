import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import type { RecordChange } from '@/store/types';

import { useAccount } from './useAccount';
import { useAsyncAction } from './useAsyncAction';

/** Returns a function that writes a record's tombstone and shows `message` with Undo. */
export function useDeleteRecord(tripId: string) {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const restoreAction = useAsyncAction((change: RecordChange) =>
    actions.saveRecords(tripId, [change]),
  );

  return async function deleteRecord(change: RecordChange, message: string): Promise<void> {
    await actions.saveRecords(tripId, [{ ...change, deleted: true }]);
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => restoreAction.run(change) },
    });
  };
}
