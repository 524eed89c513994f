import { getAuth } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';

import { ActionError } from '@/domain/actionError';
import { parseContact, type Contact } from '@/domain/contact';
import type { CallableRequest, CallableResponses } from '@/domain/schemas/callables';

import { createProfile, findProfileByAddress } from '../account/profiles';
import { enforceRateLimit } from '../rateLimit';
import { consumeCode, issueCode } from './codes';
import { sendCodeEmail } from './email';
import { sendCodeSms } from './sms';

/** How long the app waits before it offers a new code. The server enforces only the rate limits. */
const RESEND_DELAY_MS = 30_000;

function requireContact(text: string): Contact {
  const result = parseContact(text);
  if (!result.ok) throw new ActionError({ reason: 'invalidContact' });
  return result.contact;
}

/** Reads no profile, so neither the response nor its timing reveals whether an account exists. */
export async function requestCode(
  { contact, locale }: CallableRequest<'requestCode'>,
  clientIp: string,
): Promise<CallableResponses['requestCode']> {
  const { channel, address } = requireContact(contact);
  await enforceRateLimit('codesPerIp', clientIp);
  await enforceRateLimit('codesPerContact', address);
  if (channel === 'sms') await enforceRateLimit('smsTotal');

  const code = await issueCode(address);
  try {
    await (channel === 'sms' ? sendCodeSms(address, code) : sendCodeEmail(address, code, locale));
  } catch (error) {
    logger.error(`code delivery failed on channel ${channel}`, error);
    throw new ActionError({ reason: 'deliveryFailed' }, { cause: error });
  }
  return { resendDelayMs: RESEND_DELAY_MS };
}

export async function verifyCode({
  contact,
  code,
  locale,
}: CallableRequest<'verifyCode'>): Promise<CallableResponses['verifyCode']> {
  const { address } = requireContact(contact);
  await consumeCode(address, code);
  const profile = (await findProfileByAddress(address)) ?? (await createProfile(address, locale));
  return { token: await getAuth().createCustomToken(profile.id), profile };
}
