import Mustache from 'mustache';

import type { Locale } from '@/domain/schemas/fields';

import bn from './locales/bn.json';
import en from './locales/en.json';
import hi from './locales/hi.json';
import pa from './locales/pa.json';

export type Messages = typeof en;

export const MESSAGES: Record<Locale, Messages> = { en, hi, bn, pa };

/** Returns plain text. An HTML template escapes it on insertion. */
export function fillPlaceholders(message: string, values: object): string {
  return Mustache.render(message, values, {}, { escape: String });
}
