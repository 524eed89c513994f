import './support/serverEnvironment';

import { randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';
import times from 'lodash/times';

import { generateEmail, generatePhoneNumber, readLatestCode } from '@test/emulator';

import { requestCode, verifyCode } from '../../../functions/src/auth/signIn';
import { joinTrip } from '../../../functions/src/trips/invites';
import { getFailure } from './support/client';
import { createGroup } from './support/fixtures';

const RATE_LIMITED = { reason: 'rateLimited' };

let now: number;

beforeEach(() => {
  // Counter ids are keyed hashes, so a new key gives the test its own counters.
  process.env.HASH_KEY = randomUUID();
  // The clock starts in the past, because a future Date.now() expires gRPC deadlines.
  now = Date.now() - millisecondsInHour;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
});

function tryRequestCode(contact: string, clientIp = 'ip-a') {
  return getFailure(requestCode({ contact, locale: 'en' }, clientIp));
}

describe('a contact at its hourly limit', () => {
  const contact = generateEmail();

  beforeEach(async () => {
    process.env.HOURLY_CODES_PER_CONTACT = '2';
    await requestCode({ contact, locale: 'en' }, 'ip-a');
    await requestCode({ contact, locale: 'en' }, 'ip-a');
  });

  it('is refused from any IP address, with the time until the window ends', async () => {
    expect(await tryRequestCode(contact, 'ip-b')).toEqual({
      reason: 'rateLimited',
      retryAfterMs: millisecondsInHour - (now % millisecondsInHour),
    });
  });

  it('is refused in another spelling', async () => {
    expect(await tryRequestCode(contact.toUpperCase())).toMatchObject(RATE_LIMITED);
  });

  it('is admitted in the next window', async () => {
    now += millisecondsInHour;

    expect(await tryRequestCode(contact)).toBeNull();
  });

  it('keeps its last code valid after a refused request', async () => {
    await tryRequestCode(contact);

    const code = await readLatestCode(contact);
    expect(await getFailure(verifyCode({ contact, code, locale: 'en' }))).toBeNull();
  });

  it('does not affect another contact', async () => {
    expect(await tryRequestCode(generateEmail())).toBeNull();
  });
});

it('admits no more parallel requests than the limit', async () => {
  process.env.HOURLY_CODES_PER_CONTACT = '2';
  const contact = generateEmail();

  const failures = await Promise.all(times(8, () => tryRequestCode(contact)));

  expect(
    failures.filter((failure) => failure?.reason === 'rateLimited').length,
  ).toBeGreaterThanOrEqual(6);
});

describe('an IP address at its hourly limit', () => {
  beforeEach(async () => {
    process.env.HOURLY_CODES_PER_IP = '1';
    await tryRequestCode(generateEmail(), 'ip-a');
  });

  it('is refused for any contact', async () => {
    expect(await tryRequestCode(generateEmail(), 'ip-a')).toMatchObject(RATE_LIMITED);
  });

  it('does not affect another IP address', async () => {
    expect(await tryRequestCode(generateEmail(), 'ip-b')).toBeNull();
  });

  it('does not consume the daily SMS limit', async () => {
    process.env.DAILY_SMS_LIMIT = '1';
    await tryRequestCode(generatePhoneNumber(), 'ip-a');

    expect(await tryRequestCode(generatePhoneNumber(), 'ip-b')).toBeNull();
  });
});

describe('at the daily SMS limit', () => {
  beforeEach(async () => {
    process.env.DAILY_SMS_LIMIT = '1';
    await tryRequestCode(generatePhoneNumber());
  });

  it('refuses any phone number', async () => {
    expect(await tryRequestCode(generatePhoneNumber(), 'ip-b')).toMatchObject(RATE_LIMITED);
  });

  it('still sends e-mail', async () => {
    expect(await tryRequestCode(generateEmail())).toBeNull();
  });
});

it('refuses a valid invite after too many wrong ones', async () => {
  process.env.HOURLY_JOINS_PER_USER = '1';
  const { nonMember, code } = await createGroup();
  await getFailure(joinTrip(nonMember.id, { code: 'AAAAAAAAAA' }));

  expect(await getFailure(joinTrip(nonMember.id, { code }))).toMatchObject(RATE_LIMITED);
});
