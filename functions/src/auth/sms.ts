import Mustache from 'mustache';
import { z } from 'zod';

import { fillPlaceholders } from '../i18n/messages';
import { SMS_GATEWAY, SMS_MESSAGE_TEMPLATE } from '../settings';

const GATEWAY_TIMEOUT_MS = 10_000;

const BODY_FORMATS = {
  json: {
    contentType: 'application/json',
    escape: (value: string) => JSON.stringify(value).slice(1, -1),
  },
  form: { contentType: 'application/x-www-form-urlencoded', escape: encodeURIComponent },
};

/** The whole value is a secret, because gateways take credentials in the URL, headers or body. */
const gatewaySchema = z.object({
  url: z.url(),
  headers: z.record(z.string(), z.string()).default({}),
  bodyFormat: z.enum(['json', 'form']),
  bodyTemplate: z.string(),
});

export async function sendCodeSms(phoneNumber: string, code: string): Promise<void> {
  const { url, headers, bodyFormat, bodyTemplate } = gatewaySchema.parse(SMS_GATEWAY.value());
  const { contentType, escape } = BODY_FORMATS[bodyFormat];
  const message = fillPlaceholders(SMS_MESSAGE_TEMPLATE.value(), { code });
  const values = { phoneNumber, phoneDigits: phoneNumber.slice(1), message, code };

  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': contentType, ...headers },
    body: Mustache.render(bodyTemplate, values, {}, { escape }),
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
}
