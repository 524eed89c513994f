/** Development values of the settings in functions/src/settings.ts. */
import { INBOX_PORTS, INBOX_URL, LOOPBACK_HOST } from './settings';

export const FUNCTION_PARAMETERS = {
  MAIL_FROM: 'Kafila <no-reply@kafila.example>',
  SMS_MESSAGE_TEMPLATE: '{{code}} is your Kafila code. It works for 10 minutes. Do not share it.',
  HOURLY_CODES_PER_CONTACT: '1000',
  HOURLY_CODES_PER_IP: '100000',
  DAILY_SMS_LIMIT: '100000',
  HOURLY_JOINS_PER_USER: '40',
  WEB_PROXY_COUNT: '0',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('00').join(':'),
  APPLE_TEAM_ID: 'DEVTEAM000',
  APP_STORE_ID: '0000000000',
  SUPPORT_EMAIL: 'privacy@kafila.example',
};

export const FUNCTION_SECRETS = {
  HASH_KEY: 'development-hash-key',
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${INBOX_PORTS.smtp}`,
  SMS_GATEWAY: JSON.stringify({
    url: `${INBOX_URL}/sms`,
    bodyFormat: 'form',
    bodyTemplate: 'to={{phoneNumber}}&text={{message}}',
  }),
};
