import { randomInt, timingSafeEqual } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';
import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/actionError';
import { SIGN_IN_CODE_LENGTH } from '@/domain/schemas/callables';
import { normalizeInput } from '@/domain/text';

import { signInCodes, type SignInCode } from '../database';
import { computeKeyedHash } from '../keyedHash';

const CODE_LIFETIME_MS = 10 * millisecondsInMinute;
const MAX_ATTEMPT_COUNT = 5;

function getCodeRef(address: string) {
  return signInCodes.doc(computeKeyedHash('contact', address));
}

function hashCode(address: string, code: string): string {
  return computeKeyedHash('code', address, normalizeInput(code).replace(/\s/g, ''));
}

/** A write finds no document if a parallel request has consumed the code. */
function rethrowWriteError(error: unknown): never {
  const isConsumed =
    error instanceof Error && 'code' in error && error.code === GrpcStatus.NOT_FOUND;
  throw isConsumed ? new ActionError({ reason: 'codeExpired' }) : error;
}

/** Commits one attempt against the code of `address`, and returns the code with its new count. */
async function countAttempt(address: string): Promise<SignInCode> {
  const codeRef = getCodeRef(address);
  const storedCode = (await codeRef.get()).data();
  if (!storedCode || storedCode.expiresAt.toMillis() <= Date.now()) {
    throw new ActionError({ reason: 'codeExpired' });
  }

  await codeRef.update({ attemptCount: FieldValue.increment(1) }).catch(rethrowWriteError);
  const countedCode = (await codeRef.get()).data();
  // A code issued between the two reads starts from zero, so its count may omit this attempt.
  if (countedCode?.codeHash !== storedCode.codeHash) {
    throw new ActionError({ reason: 'codeExpired' });
  }
  return countedCode;
}

/** Returns a new code for `address`. It replaces any earlier one. */
export async function issueCode(address: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await getCodeRef(address).set({
    codeHash: hashCode(address, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(Date.now() + CODE_LIFETIME_MS),
  });
  return code;
}

/** Resolves at most once for each issued code. Any other call throws an `ActionError`. */
export async function consumeCode(address: string, code: string): Promise<void> {
  const { codeHash, attemptCount } = await countAttempt(address);
  const remainingAttemptCount = MAX_ATTEMPT_COUNT - attemptCount;
  if (remainingAttemptCount < 0) throw new ActionError({ reason: 'codeLocked' });

  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(hashCode(address, code)))) {
    throw new ActionError(
      remainingAttemptCount > 0
        ? { reason: 'wrongCode', remainingAttemptCount }
        : { reason: 'codeLocked' },
    );
  }
  await getCodeRef(address).delete({ exists: true }).catch(rethrowWriteError);
}
