import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';

import { LOCALES, type Locale } from '@/domain/schemas/fields';

import { createI18n, RESOURCES } from './createI18n';

const APP_DIRECTORY = path.join(__dirname, 'locales');
const SERVER_DIRECTORY = path.join(__dirname, '../../functions/src/i18n/locales');
const INDIC_LOCALES = ['hi', 'bn', 'pa'] as const;

const FOREIGN_SCRIPT_PATTERNS: Record<Locale, RegExp> = {
  en: /[\p{Script=Devanagari}\p{Script=Bengali}\p{Script=Gurmukhi}]/u,
  hi: /[\p{Script=Bengali}\p{Script=Gurmukhi}]/u,
  bn: /[\p{Script=Devanagari}\p{Script=Gurmukhi}]/u,
  pa: /[\p{Script=Devanagari}\p{Script=Bengali}]/u,
};

function listAppFileNames(locale: Locale): string[] {
  return readdirSync(path.join(APP_DIRECTORY, locale)).filter((name) => name.endsWith('.json'));
}

function flattenMessages(value: string | object, key: string): [key: string, message: string][] {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([childKey, child]: [string, string | object]) =>
    flattenMessages(child, `${key}.${childKey}`),
  );
}

function readMessageFile(filePath: string, keyPrefix: string) {
  return flattenMessages(JSON.parse(readFileSync(filePath, 'utf8')) as object, keyPrefix);
}

/** Reads the messages of every app file and of the server, keyed like `common.discard.title`. */
function readMessages(locale: Locale): Record<string, string> {
  return Object.fromEntries([
    ...listAppFileNames(locale).flatMap((fileName) =>
      readMessageFile(path.join(APP_DIRECTORY, locale, fileName), path.parse(fileName).name),
    ),
    ...readMessageFile(path.join(SERVER_DIRECTORY, `${locale}.json`), 'server'),
  ]);
}

function listPlaceholders(message: string): string[] {
  return uniq(message.match(/{{.*?}}/g)).sort();
}

describe.each(INDIC_LOCALES)('%s compared with en', (locale) => {
  const messages = readMessages(locale);
  const englishMessages = readMessages('en');

  it('has the same keys', () => {
    expect(Object.keys(messages).sort()).toEqual(Object.keys(englishMessages).sort());
  });

  it('has the same placeholders', () => {
    expect(mapValues(messages, listPlaceholders)).toEqual(
      mapValues(englishMessages, listPlaceholders),
    );
  });

  it('leaves no English phrase untranslated', () => {
    const copiedMessages = pickBy(messages, (message, key) => message === englishMessages[key]);

    expect(pickBy(copiedMessages, (message) => /[a-z] [a-z]/.test(message))).toEqual({});
  });
});

describe.each(LOCALES)('%s', (locale) => {
  const messages = readMessages(locale);

  function listPluralKeys(suffix: string): string[] {
    const keys = Object.keys(messages).filter((key) => key.endsWith(suffix));
    return keys.map((key) => key.slice(0, -suffix.length)).sort();
  }

  it('has no empty message', () => {
    expect(pickBy(messages, (message) => message.trim() === '')).toEqual({});
  });

  it("has no character of another language's script", () => {
    expect(pickBy(messages, (message) => FOREIGN_SCRIPT_PATTERNS[locale].test(message))).toEqual(
      {},
    );
  });

  it('has both forms of every plural', () => {
    expect(listPluralKeys('_one')).toEqual(listPluralKeys('_other'));
  });

  it('loads every file but native.json, which the native build reads', () => {
    const loadedFileNames = Object.keys(RESOURCES[locale].translation).map(
      (name) => `${name}.json`,
    );

    expect([...loadedFileNames, 'native.json'].sort()).toEqual(listAppFileNames(locale).sort());
  });
});

it.each([
  ['en', ['other', 'one', 'other']],
  ['hi', ['one', 'one', 'other']],
  ['bn', ['one', 'one', 'other']],
  ['pa', ['one', 'one', 'other']],
] as const)('%s uses the plural forms %j for 0, 1 and 2', (locale, expectedForms) => {
  const { t } = createI18n(locale);

  const usedKeys = [0, 1, 2].map(
    (count) => t('common.peopleCount', { count, returnDetails: true }).exactUsedKey,
  );

  expect(usedKeys).toEqual(expectedForms.map((form) => `common.peopleCount_${form}`));
});
