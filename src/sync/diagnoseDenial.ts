import type { Backend } from '@/api/backend';

import type { AccountReplica } from './accountReplica';
import { refreshMembership } from './membership';
import { isTripDeletion, type FailureReason, type OutboxOp } from './outboxOp';

export type Diagnosis =
  /** An earlier attempt succeeded and its acknowledgement was lost. */
  | { outcome: 'alreadyApplied' }
  /** The document has a newer `updatedAt`. */
  | { outcome: 'superseded' }
  /** No op of the trip can succeed. */
  | { outcome: 'accessLost'; reason: FailureReason }
  | { outcome: 'rejected'; reason: FailureReason };

function diagnoseUpdate(
  op: OutboxOp,
  document: { updatedAt: number } | null,
  isOwner = true,
): Diagnosis {
  if (document && !isOwner) return { outcome: 'rejected', reason: 'notOwner' };
  if (document && document.updatedAt > op.payload.updatedAt) return { outcome: 'superseded' };
  return { outcome: 'rejected', reason: 'invalidRequest' };
}

/** Finds out why the server denied `op` to a valid session, since security rules do not say. */
export async function diagnoseDenial(
  backend: Backend,
  account: AccountReplica,
  op: OutboxOp,
  reason: FailureReason,
): Promise<Diagnosis> {
  if (op.entity === 'newTrip') return { outcome: 'rejected', reason };
  if (op.entity === 'profile') return diagnoseUpdate(op, await backend.fetchProfile(op.entityId));

  const member = await refreshMembership(backend, account, op.tripId);
  if (member?.status === 'left') return { outcome: 'accessLost', reason: 'notMember' };
  if (member?.status === 'removed') return { outcome: 'accessLost', reason: 'removedFromTrip' };

  const trip = member && (await backend.fetchTrip(op.tripId));
  if (trip) await account.storeTrip(trip);
  if (!trip || trip.status === 'deleted') {
    return isTripDeletion(op)
      ? { outcome: 'alreadyApplied' }
      : { outcome: 'accessLost', reason: 'tripDeleted' };
  }

  switch (op.entity) {
    case 'trip':
      return diagnoseUpdate(op, trip, trip.ownerId === account.userId);
    case 'member':
      return diagnoseUpdate(op, member);
    case 'guest': {
      const guest = await backend.fetchGuest(op.tripId, op.entityId);
      return diagnoseUpdate(op, guest, guest?.ownerId === account.userId);
    }
    case 'newGuest': {
      const guest = await backend.fetchGuest(op.tripId, op.entityId);
      return guest ? { outcome: 'alreadyApplied' } : { outcome: 'rejected', reason };
    }
    default:
      return { outcome: 'rejected', reason };
  }
}
