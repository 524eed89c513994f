import { z } from 'zod';

/** Why an action failed. A callable function sends this as the `details` of its error. */
export const actionFailureSchema = z.object({
  reason: z.enum([
    'invalidContact',
    'deliveryFailed',
    'wrongCode',
    'codeExpired',
    'codeLocked',
    'rateLimited',
    'signedOut',
    'invalidInvite',
    'removedFromTrip',
    'tripFull',
    'tripDeleted',
    'notOwner',
    'notMember',
    'ownerMustTransfer',
    'offline',
    'unreachable',
    'storageFailed',
    'unsyncedChanges',
    'readOnly',
    'tooManyExpenses',
    'invalidRequest',
  ]),
  /** Set with `wrongCode`. */
  remainingAttemptCount: z.int().optional(),
  /** Set with `rateLimited`. */
  retryAfterMs: z.number().optional(),
});

export type ActionFailure = z.infer<typeof actionFailureSchema>;

/** An expected failure. The interface has a translated message for each `failure.reason`. */
export class ActionError extends Error {
  readonly failure: ActionFailure;

  constructor(failure: ActionFailure, options?: ErrorOptions) {
    super(`action failed with reason ${failure.reason}`, options);
    this.name = 'ActionError';
    this.failure = failure;
  }
}
