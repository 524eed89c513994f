import { buildMapLink } from './mapLink';

describe('buildMapLink', () => {
  it.each([
    ['Key village', 'android', 'geo:0,0?q=Key%20village'],
    ['Sher & Sons #2', 'ios', 'https://maps.apple.com/?q=Sher%20%26%20Sons%20%232'],
    ['Https://maps.example/AbC', 'android', 'https://maps.example/AbC'],
    ['Hotel Deyzor https://maps.example/AbC', 'ios', 'https://maps.example/AbC'],
    ['upi://pay', 'android', 'geo:0,0?q=upi%3A%2F%2Fpay'],
  ] as const)('maps "%s" on %s to %s', (place, platform, expectedLink) => {
    expect(buildMapLink(place, platform)).toBe(expectedLink);
  });
});
