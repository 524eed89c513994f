import { ActionError } from '@/domain/actionError';

import type { FailureReason } from './outboxOp';

/** Returns the reason of an `ActionError`. Rethrows any other error, which is a defect. */
export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof ActionError) return error.failure.reason;
  throw error;
}

/** The rejection handler of background work that a later sync repeats. Rethrows a defect. */
export function ignoreActionError(error: unknown): void {
  if (!(error instanceof ActionError)) throw error;
}
