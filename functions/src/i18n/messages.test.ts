import { MESSAGES } from './messages';

function flattenMessages(value: string | object, key = ''): [key: string, message: string][] {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([childKey, child]: [string, string | object]) =>
    flattenMessages(child, `${key}.${childKey}`),
  );
}

function listPlaceholders(messages: object) {
  return flattenMessages(messages).map(([key, message]) => [
    key,
    message.match(/{{\w+}}/g)?.sort(),
  ]);
}

describe.each([
  ['hi', /\p{Script=Devanagari}/u],
  ['bn', /\p{Script=Bengali}/u],
  ['pa', /\p{Script=Gurmukhi}/u],
] as const)('%s', (locale, scriptPattern) => {
  it('has the keys and placeholders of en', () => {
    expect(listPlaceholders(MESSAGES[locale])).toEqual(listPlaceholders(MESSAGES.en));
  });

  it('has every message in its own script', () => {
    expect(
      flattenMessages(MESSAGES[locale]).filter(([, message]) => !scriptPattern.test(message)),
    ).toEqual([]);
  });
});
