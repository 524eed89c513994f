// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Locale } from '@/domain/schemas/fields';

import bn from './locales/bn';
import en from './locales/en';
import hi from './locales/hi';
import pa from './locales/pa';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const RESOURCES: Record<Locale, { translation: typeof en }> = {
  en: { translation: en },
  hi: { translation: hi },
  bn: { translation: bn },
  pa: { translation: pa },
};

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  pa: 'ਪੰਜਾਬੀ',
};

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  // React Native renders strings as text, so HTML escaping would show as entities.
  void instance.init({
    lng: locale,
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
