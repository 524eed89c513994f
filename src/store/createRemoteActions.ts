import type { Backend } from '@/api/backend';
import { ActionError } from '@/domain/actionError';
import type { CallableName, CallableRequest } from '@/domain/schemas/callables';
import type { AccountReplica } from '@/sync/accountReplica';
import { getFailureReason, ignoreActionError } from '@/sync/failures';
import { isPendingOp, type OutboxOp } from '@/sync/outboxOp';
import type { SyncEngine } from '@/sync/syncEngine';
import { endMembership } from '@/sync/tripDocuments';

import type { RemoteActions } from './types';

type OwnerCallableName = 'regenerateInvite' | 'removeMember' | 'transferOwnership';

export function createRemoteActions(
  backend: Backend,
  account: AccountReplica,
  engine: SyncEngine,
): RemoteActions {
  /** Pushes the outbox if it has a prerequisite of a call, and returns those that remain. */
  async function pushPrerequisites(isPrerequisite: (op: OutboxOp) => boolean) {
    if (!engine.isOnline) throw new ActionError({ reason: 'offline' });
    if (account.outbox.ops.some(isPrerequisite)) await engine.pushLoop.pushNow();
    return account.outbox.ops.filter(isPrerequisite);
  }

  async function callFunction<N extends CallableName>(name: N, request: CallableRequest<N>) {
    try {
      return await backend.callFunction(name, request);
    } catch (error) {
      if (getFailureReason(error) === 'signedOut') await engine.session.verifyWithServer();
      throw error;
    }
  }

  async function refreshTrip(tripId: string) {
    const trip = await backend.fetchTrip(tripId);
    if (trip) await account.storeTrip(trip);
  }

  async function callAsOwner<N extends OwnerCallableName>(
    name: N,
    request: CallableRequest<N> & { tripId: string },
  ) {
    const { tripId } = request;
    const remainingOps = await pushPrerequisites((op) => op.tripId === tripId && isPendingOp(op));
    if (remainingOps.length > 0) throw new ActionError({ reason: 'unreachable' });
    await callFunction(name, request);
    await refreshTrip(tripId).catch(ignoreActionError);
  }

  return {
    joinTrip: async (inviteCode) => {
      // The server copies the name and VPA from the profile to the new member document.
      const remainingOps = await pushPrerequisites(
        (op) => op.entity === 'profile' && isPendingOp(op),
      );
      if (remainingOps.length > 0) throw new ActionError({ reason: 'unreachable' });
      const response = await callFunction('joinTrip', { code: inviteCode });
      await refreshTrip(response.tripId);
      if (!account.findTrip(response.tripId)) throw new ActionError({ reason: 'tripDeleted' });
      return response;
    },
    leaveTrip: async (tripId) => {
      const remainingOps = await pushPrerequisites((op) => op.tripId === tripId);
      if (remainingOps.length > 0) throw new ActionError({ reason: 'unsyncedChanges' });
      await callFunction('leaveTrip', { tripId });
      await account
        .findTrip(tripId)
        ?.updateDocuments((documents) => endMembership(documents, account.userId, 'left'));
    },
    regenerateInvite: (tripId) => callAsOwner('regenerateInvite', { tripId }),
    removeMember: (tripId, userId) => callAsOwner('removeMember', { tripId, userId }),
    transferOwnership: (tripId, userId) => callAsOwner('transferOwnership', { tripId, userId }),
  };
}
