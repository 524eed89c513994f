import type { TripSummary } from './tripData';

/**
 * True if the user has, or may have, something to settle in a trip that they are a member of.
 * A summary has no balance for a trip that is not downloaded, or for a user with a delegate.
 */
export function isTripUnsettled(summary: TripSummary): boolean {
  const { access, netMinor, hasDelegate, expenseCount } = summary;
  return access === 'active' && (netMinor !== 0 || (hasDelegate && expenseCount > 0));
}
