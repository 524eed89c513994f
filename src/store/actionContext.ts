import type { z } from 'zod';

import type { ReceiptStore } from '@/device/receiptStore';
import { ActionError } from '@/domain/actionError';
import type { LocalValueStorage } from '@/storage/localValueStorage';
import type { AccountReplica } from '@/sync/accountReplica';
import type { TripReplica } from '@/sync/tripReplica';

/** The dependencies of the local actions. */
export interface ActionContext {
  account: AccountReplica;
  localValues: LocalValueStorage;
  receiptStore: ReceiptStore;
  createId: () => string;
  getNow: () => number;
}

/** Returns `input` without unknown fields. Throws `invalidRequest` if it fails `schema`. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) throw new ActionError({ reason: 'invalidRequest' }, { cause: result.error });
  return result.data;
}

/** Throws `readOnly` unless the user is an active member of a trip that is not deleted. */
export function getWritableTrip(account: AccountReplica, tripId: string): TripReplica {
  const trip = account.getTrip(tripId);
  if (trip.header.access !== 'active') throw new ActionError({ reason: 'readOnly' });
  return trip;
}
