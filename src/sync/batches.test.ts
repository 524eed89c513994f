import { buildExpense, buildRevision } from '@test/factories/records';

import { MAX_BATCH_SIZE, selectNextBatch } from './batches';
import type { OutboxOp } from './outboxOp';

const metadata = { sequence: 1, createdAt: 1, status: 'pending', failureReason: null } as const;

function buildExpenseOp(tripId: string): OutboxOp {
  const payload = buildRevision(buildExpense());
  const { revisionId: id, id: entityId } = payload;
  return { ...metadata, id, entity: 'expenses', tripId, entityId, payload };
}

const firstOp = buildExpenseOp('trip-1');
const secondOp = buildExpenseOp('trip-1');
const failedOp: OutboxOp = { ...buildExpenseOp('trip-1'), status: 'failed' };
const tripOp: OutboxOp = {
  ...metadata,
  id: 'op-1',
  entity: 'trip',
  tripId: 'trip-1',
  entityId: 'trip-1',
  payload: { name: 'Kinnaur', updatedAt: 2 },
};

it.each([
  ['joins consecutive revisions of one trip', [firstOp, secondOp], [firstOp, secondOp]],
  ['ends at a revision of another trip', [firstOp, buildExpenseOp('trip-2'), secondOp], [firstOp]],
  ['ends at a document update', [firstOp, tripOp, secondOp], [firstOp]],
  ['sends a document update alone', [tripOp, firstOp], [tripOp]],
  ['skips a failed op', [firstOp, failedOp, secondOp], [firstOp, secondOp]],
  ['is undefined without a pending op', [failedOp], undefined],
])('%s', (_description, ops, expectedBatch) => {
  expect(selectNextBatch(ops, MAX_BATCH_SIZE)).toEqual(expectedBatch);
});
