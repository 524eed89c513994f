import { LOCALES } from '@/domain/schemas/fields';

import { FUNCTION_PARAMETERS } from '../../../dev/backend/functionSettings';
import { MESSAGES } from '../../../functions/src/i18n/messages';
import { createGroup } from './support/fixtures';
import { fetchPage, WEB_URL } from './support/web';

const UNUSED_CODE = 'AAAAABBBBB';
const INVITE_PATH = `/join/${UNUSED_CODE}`;

describe.each([
  ['/', 'home', 200],
  [INVITE_PATH, 'invite', 200],
  ['/join/short', 'invalidInvite', 404],
  ['/privacy', 'privacy', 200],
  ['/delete-account/', 'deletionRequest', 200],
  ['/no/such/page', 'notFound', 404],
] as const)('%s', (path, pageName, expectedStatus) => {
  it.each(LOCALES)('is served in %s', async (locale) => {
    const { status, body } = await fetchPage(`${path}?lang=${locale}`);

    expect(status).toBe(expectedStatus);
    expect(body).toContain(`<h1>${MESSAGES[locale][pageName].title}</h1>`);
  });

  it('links its style sheet under the path prefix', async () => {
    const { body } = await fetchPage(path);
    const [, href = ''] = /rel="stylesheet" href="(.*?)"/.exec(body) ?? [];

    const response = await fetch(new URL(href.replaceAll('&#x2F;', '/'), WEB_URL + path), {
      method: 'HEAD',
    });

    expect(response.headers.get('content-type')).toContain('text/css');
  });
});

it.each([
  ['', 'bn-IN,en;q=0.5', 'bn'],
  ['', 'fr', 'en'],
  ['?lang=pa', 'hi', 'pa'],
  ['?lang="><b>', 'hi', 'hi'],
])('with query %j and Accept-Language %j uses %s', async (query, header, expectedLocale) => {
  const { body } = await fetchPage(`/privacy${query}`, { headers: { 'Accept-Language': header } });

  expect(body).toContain(`<html lang="${expectedLocale}">`);
});

describe('the invite page', () => {
  it('opens the app with the normalized code', async () => {
    const { body } = await fetchPage(INVITE_PATH.toLowerCase());

    expect(body).toContain(`href="kafila://join/${UNUSED_CODE}"`);
  });

  it('differs only in the code between a real and an unused code', async () => {
    const { code } = await createGroup();

    const { body } = await fetchPage(`/join/${code}`);

    expect(body.replaceAll(code, UNUSED_CODE)).toBe((await fetchPage(INVITE_PATH)).body);
  });

  it('does not send the code to the app stores as a referrer', async () => {
    expect((await fetchPage(INVITE_PATH)).headers.get('referrer-policy')).toBe('no-referrer');
  });

  it('does not reflect a malformed code', async () => {
    expect((await fetchPage(`/join/${encodeURIComponent('<marquee>')}`)).body).not.toMatch(
      /marquee/i,
    );
  });
});

it('serves the Android app-link file', async () => {
  const { body } = await fetchPage('/.well-known/assetlinks.json');

  expect(JSON.parse(body)).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.kafila',
        sha256_cert_fingerprints: [FUNCTION_PARAMETERS.ANDROID_CERT_FINGERPRINTS],
      },
    },
  ]);
});

it('serves the iOS app-link file', async () => {
  const { body } = await fetchPage('/.well-known/apple-app-site-association');

  const appIDs = [`${FUNCTION_PARAMETERS.APPLE_TEAM_ID}.app.kafila`];
  expect(JSON.parse(body)).toEqual({
    applinks: { details: [{ appIDs, components: [{ '/': '/join/*' }] }] },
  });
});
