import { getClientIp } from './clientIp';

it.each([
  ['203.0.113.7', 0, '203.0.113.7'],
  ['forged, 203.0.113.7', 0, '203.0.113.7'],
  ['forged, 203.0.113.7, 198.51.100.1', 1, '203.0.113.7'],
  [undefined, 0, 'unknown'],
])('reads header %j behind %i proxies as %s', (header, proxyCount, expectedIp) => {
  expect(getClientIp(header, proxyCount)).toBe(expectedIp);
});
