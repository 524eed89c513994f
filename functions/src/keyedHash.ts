import { createHmac } from 'node:crypto';

import { HASH_KEY } from './settings';

/** An unkeyed hash of a code, a phone number or an IP address is reversible by enumeration. */
export function computeKeyedHash(...parts: (string | number)[]): string {
  return createHmac('sha256', HASH_KEY.value()).update(JSON.stringify(parts)).digest('hex');
}
