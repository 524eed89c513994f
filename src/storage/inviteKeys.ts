import { createLocalValueKey } from './localValueStorage';

/** Holds the id of the trip that the user joined with `inviteCode`. */
export function getJoinedTripKey(inviteCode: string) {
  return createLocalValueKey<string>(`joinedTrip/${inviteCode}`);
}
