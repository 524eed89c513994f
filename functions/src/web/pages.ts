import type { Request } from 'express';
import Mustache from 'mustache';

import { LOCALES, localeSchema, type Locale } from '@/domain/schemas/fields';

import { MESSAGES } from '../i18n/messages';
import deletionCode from './templates/deletionCode.mustache';
import deletionRequest from './templates/deletionRequest.mustache';
import home from './templates/home.mustache';
import invite from './templates/invite.mustache';
import layout from './templates/layout.mustache';
import notice from './templates/notice.mustache';
import privacy from './templates/privacy.mustache';
import storeLinks from './templates/storeLinks.mustache';

/** Each page has the messages of the same name. */
const PAGES = {
  home: { content: home, hasCover: true },
  invite: { content: invite, hasCover: true },
  invalidInvite: { content: notice, hasCover: true },
  privacy: { content: privacy, hasCover: false },
  deletionRequest: { content: deletionRequest, hasCover: false },
  deletionCode: { content: deletionCode, hasCover: false },
  deletionDone: { content: notice, hasCover: true },
  noAccount: { content: notice, hasCover: true },
  notFound: { content: notice, hasCover: true },
};

/** Prefers the `lang` query parameter to the Accept-Language header. */
export function getLocale(request: Request): Locale {
  const acceptedLocale = localeSchema.catch('en').parse(request.acceptsLanguages(...LOCALES));
  return localeSchema.catch(acceptedLocale).parse(request.query.lang);
}

/** Links are relative, because a host may strip a path prefix before the request arrives. */
function getRootPath(request: Request): string {
  const directoryDepth = request.path.split('/').length - 2;
  return '.' + '/..'.repeat(directoryDepth);
}

/** Returns the page as HTML. The templates escape every message and every one of `values`. */
export function renderPage(
  request: Request,
  name: keyof typeof PAGES,
  values: object = {},
): string {
  const { content, hasCover } = PAGES[name];
  const locale = getLocale(request);
  const view = {
    ...values,
    locale,
    hasCover,
    rootPath: getRootPath(request),
    messages: MESSAGES[locale],
    page: MESSAGES[locale][name],
    // A link cannot repeat a form submission in another language.
    hasLanguageLinks: request.method === 'GET',
    languages: LOCALES.map((id) => ({
      id,
      name: MESSAGES[id].languageName,
      isCurrent: id === locale,
    })),
  };
  return Mustache.render(layout, view, { content, storeLinks });
}
