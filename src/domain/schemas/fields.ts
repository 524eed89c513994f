import { z } from 'zod';

import { CURRENCY_CODES } from '../currency';
import { MAX_AMOUNT_MINOR, MAX_DISPLAY_NAME_LENGTH, MAX_VPA_LENGTH } from '../limits';

export const LOCALES = ['en', 'hi', 'bn', 'pa'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const CATEGORIES = ['food', 'transport', 'stay', 'sight', 'other'] as const;
export const COVER_IDS = ['mountains', 'beach', 'desert', 'city', 'backwaters', 'forest'] as const;

export type Locale = (typeof LOCALES)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type Category = (typeof CATEGORIES)[number];
export type CoverId = (typeof COVER_IDS)[number];

export function createTextSchema(maxLength: number) {
  return z.string().min(1).max(maxLength);
}

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
/** Milliseconds since the Unix epoch. */
export const instantSchema = z.int().nonnegative();
export const dateSchema = z.iso.date();
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const amountMinorSchema = z.int().min(1).max(MAX_AMOUNT_MINOR);
export const currencySchema = z.enum(CURRENCY_CODES);
export const categorySchema = z.enum(CATEGORIES);
export const localeSchema = z.enum(LOCALES);
export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH);
export const vpaSchema = z
  .string()
  .max(MAX_VPA_LENGTH)
  .regex(/^[a-z0-9._-]{2,}@[a-z][a-z0-9.]+$/);
