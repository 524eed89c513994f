import orderBy from 'lodash/orderBy';

import type { Currency } from './currency';
import type { TripSummary } from './tripData';

export const TRIP_SECTIONS = ['current', 'upcoming', 'past', 'archived'] as const;
export type TripSection = (typeof TRIP_SECTIONS)[number];

function getTripSection({ trip, access }: TripSummary, today: string): TripSection {
  if (access !== 'active' || trip.status !== 'active') return 'archived';
  if (trip.startDate > today) return 'upcoming';
  return trip.endDate < today ? 'past' : 'current';
}

/** Returns the trips of `section`, nearest to `today` first. */
export function listSectionTrips(
  summaries: readonly TripSummary[],
  section: TripSection,
  today: string,
): TripSummary[] {
  return orderBy(
    summaries.filter((summary) => getTripSection(summary, today) === section),
    [({ trip }) => trip.startDate, ({ trip }) => trip.id],
    section === 'upcoming' ? 'asc' : 'desc',
  );
}

/** Sums what the user owes or is owed, per currency. A read-only copy may be stale and is skipped. */
export function sumOpenBalances(
  summaries: readonly TripSummary[],
  side: 'debt' | 'credit',
): Map<Currency, number> {
  const totals = new Map<Currency, number>();
  for (const { trip, access, netMinor } of summaries) {
    const amountMinor = (side === 'debt' ? -1 : 1) * (netMinor ?? 0);
    if (access !== 'active' || amountMinor <= 0) continue;
    totals.set(trip.currency, (totals.get(trip.currency) ?? 0) + amountMinor);
  }
  return totals;
}
