import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlays/ConfirmProvider';
import { useAccount, useAccountState } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { OutboxOp } from '@/sync/outboxOp';

export type FailedOpActions = ReturnType<typeof useFailedOpActions>;

export function useFailedOpActions() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { actions } = useAccount();
  const tripSummaries = useAccountState((state) => state.tripSummaries);

  function canRetryOp({ tripId }: OutboxOp): boolean {
    return tripId === null || tripSummaries[tripId]?.access === 'active';
  }

  const retryAction = useAsyncAction(async (ops: readonly OutboxOp[]) => {
    for (const op of ops.filter(canRetryOp)) await actions.retryOp(op.id);
  });

  const discardAction = useAsyncAction(async (ops: readonly OutboxOp[]) => {
    const hasNewTrip = ops.some((op) => op.entity === 'newTrip');
    const isConfirmed = await confirm({
      title: t('sync.outbox.discardTitle', { count: ops.length }),
      message: t(hasNewTrip ? 'sync.outbox.discardTripMessage' : 'sync.outbox.discardMessage'),
      confirmLabel: t('sync.outbox.confirmDiscard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const op of ops) await actions.discardOp(op.id);
  });

  return {
    canRetryOp,
    retryOps: retryAction.run,
    isRetrying: retryAction.isPending,
    discardOps: discardAction.run,
  };
}
