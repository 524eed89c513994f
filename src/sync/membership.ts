import type { Backend } from '@/api/backend';
import type { Member } from '@/domain/schemas/documents';

import type { AccountReplica } from './accountReplica';
import { endMembership } from './tripDocuments';

/**
 * Fetches the user's member document, which stays readable without access to the trip, and makes
 * the local copy read-only if the membership has ended. Returns null if the trip was purged.
 */
export async function refreshMembership(
  backend: Backend,
  account: AccountReplica,
  tripId: string,
): Promise<Member | null> {
  const trip = account.findTrip(tripId);
  const versionBeforeFetch = trip?.confirmedDocuments.trip.version;
  const member = await backend.fetchMember(tripId, account.userId);
  const membership = member?.status ?? 'deleted';
  if (membership === 'active') return member;

  // A version that arrived during the fetch can be that of a rejoin.
  await trip?.updateDocuments((documents) =>
    documents.trip.version === versionBeforeFetch
      ? endMembership(documents, account.userId, membership)
      : documents,
  );
  return member;
}
