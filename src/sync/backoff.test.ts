import { getRetryDelayMs } from './backoff';

it.each([
  [1, 2_000],
  [2, 4_000],
  [5, 32_000],
  [6, 60_000],
  [2_000, 60_000],
])('delays the retry after %i failed attempts by %i ms', (attemptCount, expectedDelayMs) => {
  expect(getRetryDelayMs(attemptCount)).toBe(expectedDelayMs);
});
