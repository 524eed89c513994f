/** Deployment settings. docs/deployment.md describes each one. */
import { defineInt, defineJsonSecret, defineSecret, defineString } from 'firebase-functions/params';

export const HASH_KEY = defineSecret('HASH_KEY');
export const SMTP_URL = defineSecret('SMTP_URL');
export const SMS_GATEWAY = defineJsonSecret('SMS_GATEWAY');
export const CODE_DELIVERY_SECRETS = [HASH_KEY, SMTP_URL, SMS_GATEWAY];

export const MAIL_FROM = defineString('MAIL_FROM');
export const SMS_MESSAGE_TEMPLATE = defineString('SMS_MESSAGE_TEMPLATE');

export const HOURLY_CODES_PER_CONTACT = defineInt('HOURLY_CODES_PER_CONTACT', { default: 5 });
/** The default admits a full trip on one hotel network, with three codes for each person. */
export const HOURLY_CODES_PER_IP = defineInt('HOURLY_CODES_PER_IP', { default: 150 });
export const DAILY_SMS_LIMIT = defineInt('DAILY_SMS_LIMIT', { default: 2000 });
export const HOURLY_JOINS_PER_USER = defineInt('HOURLY_JOINS_PER_USER', { default: 20 });
export const WEB_PROXY_COUNT = defineInt('WEB_PROXY_COUNT', { default: 0 });

export const ANDROID_CERT_FINGERPRINTS = defineString('ANDROID_CERT_FINGERPRINTS');
export const APPLE_TEAM_ID = defineString('APPLE_TEAM_ID');
export const APP_STORE_ID = defineString('APP_STORE_ID');
export const SUPPORT_EMAIL = defineString('SUPPORT_EMAIL');
