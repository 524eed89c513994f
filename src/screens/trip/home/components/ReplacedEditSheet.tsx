import { View } from 'react-native';
import ArrowUturnLeftIcon from 'react-native-heroicons/outline/ArrowUturnLeftIcon';

import { Button } from '@/components/common/Button';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Typography } from '@/components/common/Typography';
import { describeChangesSince } from '@/components/history/describeChanges';
import { describeRecord } from '@/components/history/describeRecord';
import type { HistoryContext } from '@/components/history/useHistoryContext';
import { useRestoreAction } from '@/components/history/useRestoreAction';
import { Sheet, type SheetControls } from '@/components/overlays/Sheet';
import { selectVersion } from '@/domain/history/entries';
import type { ReplacedEdit } from '@/domain/history/replacedEdits';

interface ReplacedEditSheetProps extends SheetControls {
  context: HistoryContext;
  edit: ReplacedEdit;
  onKeepCurrent: (edit: ReplacedEdit) => void;
}

/** Compares the user's replaced version with the current one, and lets them choose either. */
export function ReplacedEditSheet({
  context,
  edit,
  onKeepCurrent,
  ...controls
}: ReplacedEditSheetProps) {
  const { t, names } = context;
  const restoreAction = useRestoreAction(context);

  function restoreEdit() {
    controls.onClose();
    restoreAction.run(edit);
  }

  function keepCurrentVersion() {
    controls.onClose();
    onKeepCurrent(edit);
  }

  return (
    <Sheet
      {...controls}
      title={t('history.replaced.title')}
      message={t('history.replaced.message', {
        name: names.getName(edit.replacedBy.authorId),
        title: describeRecord(context, selectVersion(edit, 'revision')).title,
      })}
    >
      {describeChangesSince(context, edit).map(({ label, before, after }, index) => (
        <View key={index} className="gap-1.5">
          <SectionHeading title={label} />
          <View className="flex-row gap-2">
            <VersionValue label={t('history.replaced.userVersion')} value={before} />
            <VersionValue label={t('history.replaced.currentVersion')} value={after} />
          </View>
        </View>
      ))}
      <Button
        label={t('history.replaced.restore')}
        icon={ArrowUturnLeftIcon}
        className="mt-2"
        onPress={restoreEdit}
      />
      <Button label={t('history.replaced.keep')} variant="secondary" onPress={keepCurrentVersion} />
    </Sheet>
  );
}

function VersionValue({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-1 rounded-2xl bg-surface-inset px-3 py-2.5">
      <Typography variant="caption" color="foregroundMuted">
        {label}
      </Typography>
      <Typography weight="medium">{value}</Typography>
    </View>
  );
}
