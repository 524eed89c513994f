import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { Button } from '@/components/common/Button';
import { TextButton } from '@/components/common/TextButton';
import type { OutboxOp } from '@/sync/outboxOp';

import type { FailedOpActions } from './useFailedOpActions';

export function FailedOpButtons({ op, actions }: { op: OutboxOp; actions: FailedOpActions }) {
  const { t } = useTranslation();
  return (
    <View className="-mb-2 flex-row flex-wrap gap-x-6">
      {actions.canRetryOp(op) && (
        <TextButton
          label={t('sync.outbox.retry')}
          icon={ArrowPathIcon}
          onPress={() => actions.retryOps([op])}
        />
      )}
      <TextButton
        label={t('sync.outbox.discard')}
        icon={TrashIcon}
        color="foregroundMuted"
        onPress={() => actions.discardOps([op])}
      />
    </View>
  );
}

interface BulkOpButtonsProps {
  ops: readonly OutboxOp[];
  actions: FailedOpActions;
}

export function BulkOpButtons({ ops, actions }: BulkOpButtonsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {ops.some(actions.canRetryOp) && (
        <Button
          label={t('sync.outbox.retryAll')}
          size="compact"
          className="flex-1"
          isPending={actions.isRetrying}
          onPress={() => actions.retryOps(ops)}
        />
      )}
      <Button
        label={t('sync.outbox.discardAll')}
        variant="secondary"
        size="compact"
        className="flex-1"
        onPress={() => actions.discardOps(ops)}
      />
    </View>
  );
}
