import './support/serverEnvironment';

import { LOCALES } from '@/domain/schemas/fields';
import { generateEmail, generatePhoneNumber, readLatestMessage } from '@test/emulator';

import { INBOX_URL } from '../../../dev/backend/settings';
import { requestCode } from '../../../functions/src/auth/signIn';
import { sendCodeSms } from '../../../functions/src/auth/sms';
import { MESSAGES } from '../../../functions/src/i18n/messages';
import { callSignedOut } from './support/client';

jest.mock('firebase-functions/logger');

const CLIENT_IP = '203.0.113.7';

it('sends the configured SMS text whatever the locale', async () => {
  const contact = generatePhoneNumber();

  await callSignedOut('requestCode', { contact, locale: 'hi' });

  const { channel, text, code = '' } = await readLatestMessage(contact);
  expect(channel).toBe('sms');
  expect(text).toBe(`${code} is your Kafila code. It works for 10 minutes. Do not share it.`);
});

it.each(LOCALES)('sends the e-mail in %s', async (locale) => {
  const contact = generateEmail();

  await callSignedOut('requestCode', { contact, locale });

  const { subject, text, html, code = '' } = await readLatestMessage(contact);
  expect(subject).toBe(MESSAGES[locale].email.subject.replace('{{code}}', code));
  expect(text).toContain(MESSAGES[locale].email.intro);
  expect(html).toContain(`>${code}<`);
});

it('sends an escaped JSON body with the configured headers', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  process.env.SMS_MESSAGE_TEMPLATE = 'Code "{{code}}"\nKafila';
  process.env.SMS_GATEWAY = JSON.stringify({
    url: INBOX_URL,
    headers: { Authorization: 'Bearer key' },
    bodyFormat: 'json',
    bodyTemplate: '{"sms":{"to":"{{phoneDigits}}","text":"{{message}}"}}',
  });

  await sendCodeSms('+919876543210', '012345');

  expect(fetchSpy.mock.lastCall?.[1]).toMatchObject({
    headers: { 'Content-Type': 'application/json', Authorization: 'Bearer key' },
    body: JSON.stringify({ sms: { to: '919876543210', text: 'Code "012345"\nKafila' } }),
  });
});

it('reports an error status from the SMS gateway', async () => {
  process.env.SMS_GATEWAY = JSON.stringify({
    url: `${INBOX_URL}/missing`,
    bodyFormat: 'form',
    bodyTemplate: '',
  });

  const call = requestCode({ contact: generatePhoneNumber(), locale: 'en' }, CLIENT_IP);

  await expect(call).rejects.toMatchObject({
    failure: { reason: 'deliveryFailed' },
    cause: { message: 'SMS gateway responded with status 404' },
  });
});

it('reports an SMTP server that lacks the required TLS', async () => {
  process.env.SMTP_URL += '?requireTLS=true';

  const call = requestCode({ contact: generateEmail(), locale: 'en' }, CLIENT_IP);

  await expect(call).rejects.toMatchObject({
    failure: { reason: 'deliveryFailed' },
    cause: { code: 'ETLS' },
  });
});
