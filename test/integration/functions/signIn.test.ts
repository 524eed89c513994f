import './support/serverEnvironment';

import { millisecondsInMinute } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import { signInWithCustomToken } from 'firebase/auth';
import times from 'lodash/times';

import { createUser, generateEmail, generatePhoneNumber, readLatestCode } from '@test/emulator';

import { signInCodes } from '../../../functions/src/database';
import { computeKeyedHash } from '../../../functions/src/keyedHash';
import { callSignedOut, createClient, getFailure } from './support/client';
import { getWrongCode, obtainCode } from './support/fixtures';

function verifyCode(contact: string, code: string, locale = 'en') {
  return callSignedOut('verifyCode', { contact, code, locale });
}

describe('a requested code', () => {
  let contact: string;
  let code: string;
  let requestedAt: number;

  const getCodeRef = () => signInCodes.doc(computeKeyedHash('contact', contact));

  async function submitWrongCodes(attemptCount: number) {
    const failures = [];
    for (let index = 0; index < attemptCount; index++) {
      failures.push(await getFailure(verifyCode(contact, getWrongCode(code))));
    }
    return failures;
  }

  function submitWrongCodesInParallel(attemptCount: number) {
    return Promise.all(
      times(attemptCount, () => getFailure(verifyCode(contact, getWrongCode(code)))),
    );
  }

  beforeEach(async () => {
    contact = generateEmail();
    requestedAt = Date.now();
    code = await obtainCode(contact);
  });

  it("gives a token that signs in as the profile's user", async () => {
    const { token, profile } = await verifyCode(contact, code);

    const { user } = await signInWithCustomToken(createClient().auth, token);

    expect(user.uid).toBe(profile.id);
  });

  it('creates an empty profile for a new contact', async () => {
    const { profile } = await verifyCode(contact, code, 'bn');

    expect(profile).toMatchObject({
      displayName: null,
      phoneOrEmail: contact,
      upiVpa: null,
      locale: 'bn',
      theme: 'system',
      updatedAt: 0,
    });
  });

  it('returns an existing profile unchanged', async () => {
    const user = await createUser({ phoneOrEmail: contact, locale: 'hi' });

    expect((await verifyCode(contact, code, 'en')).profile).toEqual(user);
  });

  it('is stored with neither the code nor the contact', async () => {
    const storedCode = (await getCodeRef().get()).data();

    expect(Object.keys(storedCode ?? {}).sort()).toEqual(['attemptCount', 'codeHash', 'expiresAt']);
    expect(storedCode?.codeHash).toMatch(/^[0-9a-f]{64}$/);
  });

  it('is accepted in Devanagari digits', async () => {
    const devanagariCode = code.replace(/\d/g, (digit) => '०१२३४५६७८९'.charAt(Number(digit)));

    expect(await getFailure(verifyCode(contact, devanagariCode))).toBeNull();
  });

  it('counts wrong attempts down and locks on the fifth', async () => {
    expect(await submitWrongCodes(5)).toEqual([
      ...[4, 3, 2, 1].map((remainingAttemptCount) => ({
        reason: 'wrongCode',
        remainingAttemptCount,
      })),
      { reason: 'codeLocked' },
    ]);
  });

  it('is accepted on the fifth attempt', async () => {
    await submitWrongCodes(4);

    expect(await getFailure(verifyCode(contact, code))).toBeNull();
  });

  it('is refused once locked', async () => {
    await submitWrongCodes(5);

    expect(await getFailure(verifyCode(contact, code))).toEqual({ reason: 'codeLocked' });
  });

  it('can be replaced once locked', async () => {
    await submitWrongCodes(5);

    expect(await getFailure(verifyCode(contact, await obtainCode(contact)))).toBeNull();
  });

  it('counts every one of 20 parallel wrong attempts', async () => {
    await submitWrongCodesInParallel(20);

    expect((await getCodeRef().get()).data()?.attemptCount).toBe(20);
  });

  it('is locked for all but at most 4 of 20 parallel wrong attempts', async () => {
    const failures = await submitWrongCodesInParallel(20);

    const lockedCount = failures.filter((failure) => failure?.reason === 'codeLocked').length;
    expect(lockedCount).toBeGreaterThanOrEqual(16);
  });

  it('has a lifetime of 10 minutes', async () => {
    const expiresAt = (await getCodeRef().get()).data()?.expiresAt.toMillis();

    expect(expiresAt).toBeGreaterThanOrEqual(requestedAt + 10 * millisecondsInMinute);
    expect(expiresAt).toBeLessThanOrEqual(Date.now() + 10 * millisecondsInMinute);
  });

  it('is refused after its lifetime', async () => {
    await getCodeRef().update({ expiresAt: Timestamp.now() });

    expect(await getFailure(verifyCode(contact, code))).toEqual({ reason: 'codeExpired' });
  });

  it('is refused the second time', async () => {
    await verifyCode(contact, code);

    expect(await getFailure(verifyCode(contact, code))).toEqual({ reason: 'codeExpired' });
  });

  it('is accepted for only one of several parallel requests', async () => {
    const failures = await Promise.all(times(4, () => getFailure(verifyCode(contact, code))));

    expect(failures.filter((failure) => failure === null)).toHaveLength(1);
  });

  it('is refused for a contact that requested no code', async () => {
    expect(await getFailure(verifyCode(generateEmail(), code))).toEqual({ reason: 'codeExpired' });
  });
});

describe('contacts', () => {
  async function collectUserIds(address: string, spellings: string[]): Promise<Set<string>> {
    const userIds = new Set<string>();
    for (const contact of spellings) {
      await callSignedOut('requestCode', { contact });
      userIds.add((await verifyCode(contact, await readLatestCode(address))).profile.id);
    }
    return userIds;
  }

  it('gives one account to every spelling of a phone number', async () => {
    const address = generatePhoneNumber();
    const [prefix, suffix] = [address.slice(3, 8), address.slice(8)];
    const spellings = [`${prefix} ${suffix}`, `0${prefix}-${suffix}`, `+91 ${prefix}${suffix}`];

    expect((await collectUserIds(address, spellings)).size).toBe(1);
  });

  it('gives one account to every spelling of an e-mail address', async () => {
    const address = generateEmail();

    expect((await collectUserIds(address, [` ${address.toUpperCase()} `, address])).size).toBe(1);
  });

  it.each(['', '12345', 'user@', 'a@example.com,b@example.com'])('refuses %j', async (contact) => {
    expect(await getFailure(callSignedOut('requestCode', { contact }))).toEqual({
      reason: 'invalidContact',
    });
  });

  it('responds identically with and without an account', async () => {
    const user = await createUser();

    expect(await callSignedOut('requestCode', { contact: user.phoneOrEmail })).toEqual(
      await callSignedOut('requestCode', { contact: generateEmail() }),
    );
  });
});
