import { createHmac } from 'node:crypto';

import { HASH_KEY } from './settings';

/** Codes, phone numbers and IP addresses are few enough to enumerate, so a plain hash hides none. */
export function computeKeyedHash(...parts: (string | number)[]): string {
  return createHmac('sha256', HASH_KEY.value()).update(JSON.stringify(parts)).digest('hex');
}
