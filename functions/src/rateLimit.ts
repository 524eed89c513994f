import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/actionError';

import { rateLimits } from './database';
import { computeKeyedHash } from './keyedHash';
import {
  DAILY_SMS_LIMIT,
  HOURLY_CODES_PER_CONTACT,
  HOURLY_CODES_PER_IP,
  HOURLY_JOINS_PER_USER,
} from './settings';

const RATE_LIMITS = {
  codesPerContact: { maxCount: HOURLY_CODES_PER_CONTACT, windowMs: millisecondsInHour },
  codesPerIp: { maxCount: HOURLY_CODES_PER_IP, windowMs: millisecondsInHour },
  smsTotal: { maxCount: DAILY_SMS_LIMIT, windowMs: millisecondsInDay },
  joinsPerUser: { maxCount: HOURLY_JOINS_PER_USER, windowMs: millisecondsInHour },
};

/**
 * Counts one request by `subject` in the current fixed window, and throws `rateLimited` above the
 * limit. The increment precedes the read, so parallel requests cannot exceed the limit.
 */
export async function enforceRateLimit(
  name: keyof typeof RATE_LIMITS,
  subject = 'all',
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const now = Date.now();
  const windowEnd = now - (now % windowMs) + windowMs;
  const counterRef = rateLimits.doc(computeKeyedHash(name, subject, windowEnd));

  await counterRef.set(
    { requestCount: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(windowEnd) },
    { merge: true },
  );
  const counter = (await counterRef.get()).data();
  if (counter && counter.requestCount > maxCount.value()) {
    throw new ActionError({ reason: 'rateLimited', retryAfterMs: windowEnd - now });
  }
}
