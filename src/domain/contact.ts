import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

import { normalizeInput } from './text';

export interface Contact {
  channel: 'sms' | 'email';
  /** An E.164 phone number or a lower-case e-mail address. One address is one account. */
  address: string;
}

export type ParsedContact =
  | { ok: true; contact: Contact }
  | { ok: false; errorCode: 'empty' | 'invalidPhone' | 'invalidEmail' };

const DEFAULT_COUNTRY = 'IN';
const emailSchema = z.email().max(254);

/** Returns the channel that partly typed `text` is for. */
export function detectChannel(text: string): Contact['channel'] {
  return /[a-z@]/i.test(text) ? 'email' : 'sms';
}

export function parseContact(text: string): ParsedContact {
  const normalizedText = normalizeInput(text).toLowerCase();
  if (normalizedText === '') return { ok: false, errorCode: 'empty' };

  if (detectChannel(normalizedText) === 'email') {
    return emailSchema.safeParse(normalizedText).success
      ? { ok: true, contact: { channel: 'email', address: normalizedText } }
      : { ok: false, errorCode: 'invalidEmail' };
  }
  const phoneNumber = parsePhoneNumberFromString(normalizedText, DEFAULT_COUNTRY);
  return phoneNumber?.isValid()
    ? { ok: true, contact: { channel: 'sms', address: phoneNumber.number } }
    : { ok: false, errorCode: 'invalidPhone' };
}

/** Formats a normalized address for display: `+91 90000 00001`. */
export function formatContactAddress(address: string): string {
  if (detectChannel(address) === 'email') return address;
  return parsePhoneNumberFromString(address)?.formatInternational() ?? address;
}
