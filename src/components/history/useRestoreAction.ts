import { showToast } from '@/components/overlays/toast';
import { playSuccessHaptic } from '@/device/haptics';
import { selectVersion, type HistoryEntry } from '@/domain/history/entries';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { describeRecord } from './describeRecord';
import type { HistoryContext } from './useHistoryContext';

/** Returns an action that saves the version of an entry as a new revision, and offers Undo. */
export function useRestoreAction(context: HistoryContext) {
  const { t, trip } = context;
  const { actions } = useAccount();

  const undoAction = useAsyncAction((entry: HistoryEntry) =>
    actions.saveRecords(trip.id, [
      { ...selectVersion(entry, 'current'), deleted: entry.current.deleted },
    ]),
  );

  return useAsyncAction(async (entry: HistoryEntry) => {
    const version = selectVersion(entry, 'revision');
    await actions.saveRecords(trip.id, [{ ...version, baseRevisionId: entry.current.revisionId }]);
    playSuccessHaptic();
    showToast({
      message: t('history.restored', { title: describeRecord(context, version).title }),
      action: { label: t('common.undo'), onPress: () => undoAction.run(entry) },
    });
  });
}
