import { buildRoster } from '@/domain/roster';
import type { TripData } from '@/domain/tripData';

import { reuseIfEqual, reuseItems } from './identity';
import type { OutboxOp } from './outboxOp';
import { isDownloaded, isUpdateRequired, type SyncProgress } from './syncProgress';
import { applyOp, type TripDocuments } from './tripDocuments';

/** The part of `TripData` that needs no revisions. */
export type TripHeader = Omit<TripData, 'records' | 'revisions' | 'balances' | 'unsyncedRecordIds'>;

/** Applies `pendingOps` to `confirmed`, reusing every part of `previous` that has not changed. */
export function buildTripHeader(
  confirmed: TripDocuments,
  progress: SyncProgress,
  pendingOps: readonly OutboxOp[],
  previous?: TripHeader,
): TripHeader {
  const documents = pendingOps.reduce(applyOp, confirmed);
  const members = reuseItems(previous?.members, documents.members);
  const guests = reuseItems(previous?.guests, documents.guests);
  const isRosterUnchanged = members === previous?.members && guests === previous.guests;
  return {
    trip: reuseIfEqual(previous?.trip, documents.trip),
    access: documents.trip.status === 'deleted' ? 'deleted' : documents.membership,
    members,
    guests,
    roster: isRosterUnchanged ? previous.roster : buildRoster(members, guests),
    isDownloaded: isDownloaded(progress),
    isUpdateRequired: isUpdateRequired(progress),
  };
}
