import { normalizeInput } from './text';

/** Omits 0, 1, I, L and O, which are misread when a code is typed by hand. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 10;
export const APP_SCHEME = 'kafila';

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/** `linkOrigin` is the base URL of the HTTP function, with no trailing slash. */
export function buildInviteLink(linkOrigin: string, inviteCode: string): string {
  return `${linkOrigin}/join/${inviteCode}`;
}

/** Returns the unvalidated code segment of the first invite link in `text`, or null. */
export function findLinkCode(text: string): string | null {
  return /\/join\/([\w-]+)/i.exec(text)?.[1] ?? null;
}

/** Extracts the code from a typed code, a link or a whole pasted invitation. Null if it has none. */
export function parseInviteCode(text: string): string | null {
  const normalizedText = normalizeInput(text).toUpperCase();
  const code = (findLinkCode(normalizedText) ?? normalizedText).replace(/[\s-]/g, '');
  return INVITE_CODE_PATTERN.test(code) ? code : null;
}
