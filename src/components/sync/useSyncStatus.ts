import partition from 'lodash/partition';
import { useState } from 'react';

import { useAccountState } from '@/hooks/useAccount';
import { selectNextBatch } from '@/sync/batches';
import { isPendingOp } from '@/sync/outboxOp';

export function useSyncStatus() {
  const outbox = useAccountState((state) => state.outbox);
  const isOnline = useAccountState((state) => state.isOnline);
  const nextRetryAt = useAccountState((state) => state.nextRetryAt);
  const [pendingOps, failedOps] = partition(outbox, isPendingOp);

  // `nextRetryAt` is null during each attempt, so this holds from the first failure to the last op.
  const [wasRetrying, setWasRetrying] = useState(false);
  const canPush = isOnline && selectNextBatch(outbox, 1) !== undefined;
  const isRetrying = canPush && (wasRetrying || nextRetryAt !== null);
  if (isRetrying !== wasRetrying) setWasRetrying(isRetrying);

  return { isOnline, isRetrying, nextRetryAt, pendingOps, failedOps };
}
