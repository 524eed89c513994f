import { getFunctionUrl } from '../../../../dev/backend/settings';

export const WEB_URL = getFunctionUrl('web');

export async function fetchPage(path: string, init?: RequestInit) {
  const response = await fetch(WEB_URL + path, init);
  return { status: response.status, headers: response.headers, body: await response.text() };
}
