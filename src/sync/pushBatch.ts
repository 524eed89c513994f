import type { Backend } from '@/api/backend';

import type { AccountReplica } from './accountReplica';
import type { Batch } from './batches';
import { diagnoseDenial } from './diagnoseDenial';
import { getFailureReason } from './failures';
import { isPendingOp, isRevisionOp, type FailureReason } from './outboxOp';
import type { SyncContext } from './syncContext';
import { isCreatedOnServer } from './tripDocuments';

const TRANSIENT_REASONS: readonly FailureReason[] = ['unreachable', 'rateLimited', 'storageFailed'];

async function sendBatch(backend: Backend, account: AccountReplica, batch: Batch): Promise<void> {
  const [op] = batch;
  switch (op.entity) {
    case 'profile':
      return backend.updateProfile(op.entityId, op.payload);
    case 'newTrip': {
      const { updatedAt, ...details } = op.payload;
      const request = { tripId: op.tripId, details, updatedAt };
      const { inviteCode } = await backend.callFunction('createTrip', request);
      return account
        .findTrip(op.tripId)
        ?.updateDocuments((documents) =>
          isCreatedOnServer(documents)
            ? documents
            : { ...documents, trip: { ...documents.trip, inviteCode } },
        );
    }
    case 'trip':
      return backend.updateTrip(op.tripId, op.payload);
    case 'member':
      return backend.updateMember(op.tripId, op.entityId, op.payload);
    case 'newGuest':
      return backend.createGuest(op.tripId, op.payload);
    case 'guest':
      return backend.updateGuest(op.tripId, op.entityId, op.payload);
    default: {
      const writes = batch
        .filter(isRevisionOp)
        .map(({ entity, payload }) => ({ collection: entity, revision: payload }));
      return backend.writeRevisions(op.tripId, writes);
    }
  }
}

async function resolveDenial(context: SyncContext, batch: Batch, reason: FailureReason) {
  const { backend, account } = context;
  const { outbox } = account;
  const [firstOp] = batch;
  const diagnosis = await diagnoseDenial(backend, account, firstOp, reason);
  switch (diagnosis.outcome) {
    case 'alreadyApplied':
      return account.confirmOps(firstOp.tripId, batch);
    case 'superseded':
      return outbox.removeOps(batch);
    case 'accessLost': {
      const tripOps = outbox.ops.filter((op) => op.tripId === firstOp.tripId && isPendingOp(op));
      // A profile edit queues a member op for every trip. It holds no entry worth reporting.
      await outbox.removeOps(tripOps.filter((op) => op.entity === 'member'));
      return outbox.failOps(tripOps, diagnosis.reason);
    }
    case 'rejected':
      if (batch.length === 1) return outbox.failOps(batch, diagnosis.reason);
      for (const op of batch) await pushBatch(context, [op]);
  }
}

/**
 * Sends `batch` and leaves each of its ops confirmed, dropped or failed. Rejects with an
 * `ActionError` if an op is still pending and must be sent again.
 */
export async function pushBatch(context: SyncContext, batch: Batch): Promise<void> {
  const { backend, account, session } = context;
  session.assertActive();
  try {
    await sendBatch(backend, account, batch);
  } catch (error) {
    const reason = getFailureReason(error);
    if (TRANSIENT_REASONS.includes(reason)) throw error;
    await session.verifyWithServer();
    // The session is valid, so the request had a stale token and can be repeated.
    if (reason === 'signedOut') throw error;
    return resolveDenial(context, batch, reason);
  }
  await account.confirmOps(batch[0].tripId, batch);
}
