import { LOCALES, type Locale } from './schemas/fields';

/** Returns the first of `languageCodes` that the app supports, or English. */
export function selectLocale(languageCodes: readonly string[]): Locale {
  return languageCodes.flatMap((code) => LOCALES.filter((locale) => locale === code))[0] ?? 'en';
}
