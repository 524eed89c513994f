import { getActiveParticipants } from '../roster';
import { normalizeInput } from '../text';
import type { TripData } from '../tripData';

function getComparisonKey(name: string): string {
  return normalizeInput(name).replace(/\s+/g, ' ').toLowerCase();
}

/**
 * False if another active participant has `name`, ignoring case and spacing. A guest may keep
 * their current name, which a member who joined later can share.
 */
export function isGuestNameAvailable(
  { guests, roster }: Pick<TripData, 'guests' | 'roster'>,
  guestId: string,
  name: string,
): boolean {
  const hasName = ({ displayName }: { displayName: string | null }) =>
    displayName !== null && getComparisonKey(displayName) === getComparisonKey(name);
  const isCurrentName = guests.some((guest) => guest.id === guestId && hasName(guest));
  return isCurrentName || !getActiveParticipants(roster).some(hasName);
}
