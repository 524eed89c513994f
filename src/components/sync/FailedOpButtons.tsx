import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { OutboxOp } from '@/sync/outboxOp';

import type { FailedOpActions } from './useFailedOpActions';

interface FailedOpButtonsProps {
  ops: readonly OutboxOp[];
  actions: FailedOpActions;
}

/** Retry and Discard for one failed op, or for all of them. A read-only trip has no Retry. */
export function FailedOpButtons({ ops, actions }: FailedOpButtonsProps) {
  const { t } = useTranslation();
  const retryAction = useAsyncAction(() => actions.retryOps(ops));
  const discardAction = useAsyncAction(() => actions.discardOps(ops));
  const isBulk = ops.length > 1;

  return (
    <View className="flex-row gap-2">
      <Button
        label={t(isBulk ? 'sync.outbox.discardAll' : 'sync.outbox.discard')}
        variant="secondary"
        size="compact"
        className="flex-1"
        isPending={discardAction.isPending}
        onPress={discardAction.run}
      />
      {ops.some(actions.canRetryOp) && (
        <Button
          label={t(isBulk ? 'sync.outbox.retryAll' : 'sync.outbox.retry')}
          size="compact"
          className="flex-1"
          isPending={retryAction.isPending}
          onPress={retryAction.run}
        />
      )}
    </View>
  );
}
