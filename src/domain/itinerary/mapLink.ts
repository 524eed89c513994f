const SEARCH_URL_PREFIXES = { android: 'geo:0,0?q=', ios: 'https://maps.apple.com/?q=' };
const WEB_LINK_PATTERN = /https?:\/\/(\S+)/i;

/** Returns the web link that `place` contains, or else a search for it in the phone's maps app. */
export function buildMapLink(place: string, platform: keyof typeof SEARCH_URL_PREFIXES): string {
  const address = WEB_LINK_PATTERN.exec(place)?.[1];
  // Android matches a scheme case-sensitively, and the keyboard may have capitalised it.
  if (address) return `https://${address}`;
  return SEARCH_URL_PREFIXES[platform] + encodeURIComponent(place.trim());
}
