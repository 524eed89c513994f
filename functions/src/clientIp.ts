/**
 * Reads the client's address from an X-Forwarded-For header. The client controls the leading
 * entries; Google's front end appends the real address, and each of `proxyCount` proxies one more.
 */
export function getClientIp(forwardedFor: string | undefined, proxyCount = 0): string {
  const addresses = forwardedFor?.split(',') ?? [];
  return addresses.at(-1 - proxyCount)?.trim() ?? 'unknown';
}
