import { MAX_UPCOMING_ACTIVITY_COUNT, sortByStart } from '@/domain/itinerary/nextActivity';
import { countParticipants, getSettlerId } from '@/domain/roster';
import type { Activity } from '@/domain/schemas/records';
import type { ActivityPreview, TripSummary } from '@/domain/tripData';

import { isRevisionOp, type OutboxOp } from './outboxOp';
import type { TripHeader } from './tripHeader';

/** The part of a `TripSummary` that is computed from revisions. */
export interface LedgerTotals {
  expenseCount: number;
  netMinor: number;
  upcomingActivities: ActivityPreview[];
}

export const EMPTY_TOTALS: LedgerTotals = { expenseCount: 0, netMinor: 0, upcomingActivities: [] };

export function listUpcomingActivities(
  activities: readonly Activity[],
  today: string,
): ActivityPreview[] {
  const upcomingActivities = activities.filter((activity) => activity.dayId >= today);
  return sortByStart(upcomingActivities)
    .slice(0, MAX_UPCOMING_ACTIVITY_COUNT)
    .map(({ id, title, dayId, startTime, category }) => ({
      id,
      title,
      dayId,
      startTime,
      category,
    }));
}

/**
 * Identifies the inputs of `LedgerTotals` other than confirmed revisions: the pending revisions and
 * the participants that the user settles for. Totals with another fingerprint are stale.
 */
export function getTotalsFingerprint(
  { roster }: TripHeader,
  pendingOps: readonly OutboxOp[],
  userId: string,
): string {
  const revisionOps = pendingOps.filter(isRevisionOp);
  const settledIds = [...roster.participantsById]
    .filter(([, participant]) => participant.settlerId === userId)
    .map(([participantId]) => participantId);
  return [revisionOps.length, revisionOps.at(-1)?.id, ...settledIds.sort()].join();
}

export function buildTripSummary(
  { trip, access, roster, isDownloaded, isUpdateRequired }: TripHeader,
  totals: LedgerTotals,
  userId: string,
): TripSummary {
  const settlerId = getSettlerId(roster, userId);
  return {
    ...totals,
    trip,
    access,
    participantCount: countParticipants({ trip, roster }),
    netMinor: isDownloaded && !isUpdateRequired ? totals.netMinor : null,
    hasDelegate: settlerId !== userId,
  };
}
