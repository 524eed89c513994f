import takeWhile from 'lodash/takeWhile';

import { isPendingOp, isRevisionOp, type OutboxOp } from './outboxOp';

export const MAX_BATCH_SIZE = 50;

/** The ops of one request: a single op, or consecutive revisions of one trip. */
export type Batch = readonly [OutboxOp, ...OutboxOp[]];

/** Returns the oldest ops that can be pushed. Ops of a trip whose creation failed wait for it. */
export function selectNextBatch(ops: readonly OutboxOp[], maxSize: number): Batch | undefined {
  const blockedTripIds = new Set(
    ops.filter((op) => op.entity === 'newTrip' && !isPendingOp(op)).map((op) => op.tripId),
  );
  const [firstOp, ...laterOps] = ops
    .filter((op) => isPendingOp(op) && !blockedTripIds.has(op.tripId))
    .slice(0, maxSize);
  if (!firstOp) return undefined;
  if (!isRevisionOp(firstOp)) return [firstOp];
  return [
    firstOp,
    ...takeWhile(laterOps, (op) => isRevisionOp(op) && op.tripId === firstOp.tripId),
  ];
}
