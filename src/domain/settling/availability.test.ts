import { getUnavailableReason } from './availability';

it.each([
  [{ isUpdateRequired: false, isDownloaded: true }, null],
  [{ isUpdateRequired: false, isDownloaded: false }, 'notDownloaded'],
  [{ isUpdateRequired: true, isDownloaded: true }, 'updateRequired'],
  [{ isUpdateRequired: true, isDownloaded: false }, 'updateRequired'],
])('maps %j to %s', (tripData, expectedReason) => {
  expect(getUnavailableReason(tripData)).toBe(expectedReason);
});
