import { Mutex } from 'async-mutex';

import { ActionError } from '@/domain/actionError';
import { listPhotoIds } from '@/storage/receiptKeys';
import type { OutboxOp } from '@/sync/outboxOp';

import type { ActionContext } from './actionContext';
import {
  createTrip,
  saveGuest,
  updateOwnMember,
  updateProfile,
  updateTrip,
} from './documentActions';
import { saveRecords } from './saveRecords';
import type { LocalActions } from './types';

function findFailedOp({ account }: ActionContext, opId: string): OutboxOp | undefined {
  return account.outbox.ops.find((op) => op.id === opId && op.status === 'failed');
}

function repeatChange(context: ActionContext, op: Exclude<OutboxOp, { entity: 'newTrip' }>) {
  switch (op.entity) {
    case 'profile':
      return updateProfile(context, op.payload);
    case 'trip':
      return updateTrip(context, op.tripId, op.payload);
    case 'member':
      return updateOwnMember(context, op.tripId, op.payload);
    case 'newGuest':
    case 'guest':
      return saveGuest(context, op.tripId, op.entityId, op.payload);
    default:
      return saveRecords(context, op.tripId, [
        {
          collection: op.entity,
          record: op.payload,
          deleted: op.payload.deleted,
          baseRevisionId: op.payload.baseRevisionId,
        },
      ]);
  }
}

async function retryOp(context: ActionContext, opId: string): Promise<void> {
  const { outbox } = context.account;
  const op = findFailedOp(context, opId);
  if (op?.entity === 'newTrip') {
    // The op keeps its sequence, ahead of the ops that depend on it.
    const payload = { ...op.payload, updatedAt: Math.min(op.payload.updatedAt, context.getNow()) };
    await context.account.findTrip(op.tripId)?.updateDocuments((documents) => ({
      ...documents,
      trip: { ...documents.trip, updatedAt: payload.updatedAt },
    }));
    await outbox.replaceOps([{ ...op, payload, status: 'pending', failureReason: null }]);
  } else if (op) {
    await repeatChange(context, op);
    await outbox.removeOps([op]);
  }
}

async function removeTripData(
  { account, localValues, receiptStore }: ActionContext,
  tripId: string,
) {
  listPhotoIds(localValues, tripId).forEach(receiptStore.remove);
  await localValues.removeTripValues(tripId);
  await account.removeTrip(tripId);
}

/** Discarding the creation of a trip also discards the trip and the ops that depend on it. */
async function discardOp(context: ActionContext, opId: string): Promise<void> {
  const op = findFailedOp(context, opId);
  if (op?.entity === 'newTrip') await removeTripData(context, op.tripId);
  else if (op) await context.account.outbox.removeOps([op]);
}

async function removeLocalTrip(context: ActionContext, tripId: string): Promise<void> {
  if (context.account.findTrip(tripId)?.header.access === 'active') {
    throw new ActionError({ reason: 'invalidRequest' });
  }
  await removeTripData(context, tripId);
}

/** The actions run one at a time, so that each one sees the result of the previous one. */
export function createLocalActions(context: ActionContext): LocalActions {
  const mutex = new Mutex();

  function bindAction<Arguments extends unknown[]>(
    action: (context: ActionContext, ...args: Arguments) => Promise<void>,
  ) {
    return (...args: Arguments) => mutex.runExclusive(() => action(context, ...args));
  }

  return {
    updateProfile: bindAction(updateProfile),
    createTrip: bindAction(createTrip),
    updateTrip: bindAction(updateTrip),
    updateOwnMember: bindAction(updateOwnMember),
    saveGuest: bindAction(saveGuest),
    saveRecords: bindAction(saveRecords),
    retryOp: bindAction(retryOp),
    discardOp: bindAction(discardOp),
    removeLocalTrip: bindAction(removeLocalTrip),
  };
}
