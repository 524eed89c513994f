import Mustache from 'mustache';
import { createTransport } from 'nodemailer';

import type { Locale } from '@/domain/schemas/fields';

import { fillPlaceholders, MESSAGES } from '../i18n/messages';
import { MAIL_FROM, SMTP_URL } from '../settings';

const SMTP_TIMEOUT_MS = 10_000;

/** The styles are inline because mail clients drop style sheets. */
const HTML_TEMPLATE = `<!doctype html>
<html lang="{{locale}}">
  <body style="margin:0;padding:24px 16px;background:#F1F4F8;font:15px/1.6 Poppins,Arial,sans-serif">
    <div style="max-width:440px;margin:auto;border-radius:24px;overflow:hidden;background:#FFFFFF">
      <div style="padding:20px 24px;background:#1E293B;color:#FFFFFF;font-size:22px;font-weight:600">{{appName}}</div>
      <div style="padding:12px 24px;color:#0F172A">
        <p>{{intro}}</p>
        <p style="padding:16px;border-radius:16px;background:#F1F4F8;font-size:34px;font-weight:600;letter-spacing:8px;text-align:center">{{code}}</p>
        <p>{{expiry}}</p>
        <p style="color:#56657A;font-size:13px">{{unrequested}}</p>
      </div>
    </div>
  </body>
</html>`;

export async function sendCodeEmail(address: string, code: string, locale: Locale): Promise<void> {
  const { appName, email } = MESSAGES[locale];
  const transport = createTransport({
    url: SMTP_URL.value(),
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: MAIL_FROM.value(),
    to: address,
    subject: fillPlaceholders(email.subject, { code }),
    text: [email.intro, code, email.expiry, email.unrequested].join('\n\n'),
    html: Mustache.render(HTML_TEMPLATE, { ...email, appName, locale, code }),
  });
}
