import { TextButton } from '@/components/common/TextButton';
import { selectVersion, type HistoryEntry } from '@/domain/history/entries';
import { canRestoreEntry } from '@/domain/history/restore';

import { describeRecord } from './describeRecord';
import type { HistoryContext } from './useHistoryContext';
import { useRestoreAction } from './useRestoreAction';

interface RestoreButtonProps {
  context: HistoryContext;
  entry: HistoryEntry;
}

/** Renders nothing if `entry` cannot be restored. */
export function RestoreButton({ context, entry }: RestoreButtonProps) {
  const { t, dates } = context;
  const restoreAction = useRestoreAction(context);
  if (!canRestoreEntry(entry, context)) return null;

  return (
    <TextButton
      label={t('history.restore')}
      aria-label={t('history.restoreLabel', {
        title: describeRecord(context, selectVersion(entry, 'revision')).title,
        time: dates.formatInstant(entry.revision.updatedAt),
      })}
      className="max-w-[30%]"
      onPress={() => restoreAction.run(entry)}
    />
  );
}
