/** The storage layout. Changing a key or the shape of a value requires a migration. */

const FORMAT_VERSION = 1;

export const ROOT_PREFIX = `kafila/v${FORMAT_VERSION}/`;

// Keys under ROOT_PREFIX.
export const PREFERENCES_KEY = 'preferences';
export const SESSION_KEY = 'session';
export const PENDING_INVITE_KEY = 'pendingInvite';

export const USERS_PREFIX = `${ROOT_PREFIX}users/`;

export function getUserPrefix(userId: string): string {
  return `${USERS_PREFIX}${userId}/`;
}

// Keys under a user's prefix.
export const ACCOUNT_KEY = 'account';
export const OUTBOX_PREFIX = 'outbox/';
export const TRIP_PREFIX = 'trips/';
export const CHECKPOINT_PREFIX = 'checkpoints/';
export const PAGE_PREFIX = 'pages/';
export const LOCAL_VALUE_PREFIX = 'values/';
