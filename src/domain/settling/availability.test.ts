import { getUnavailableReason } from './availability';

it.each([
  [{ access: 'active', isUpdateRequired: false, isDownloaded: true }, null],
  [{ access: 'active', isUpdateRequired: false, isDownloaded: false }, 'notDownloaded'],
  [{ access: 'active', isUpdateRequired: true, isDownloaded: true }, 'updateRequired'],
  [{ access: 'active', isUpdateRequired: true, isDownloaded: false }, 'updateRequired'],
  [{ access: 'removed', isUpdateRequired: false, isDownloaded: true }, null],
  [{ access: 'removed', isUpdateRequired: false, isDownloaded: false }, 'accessEnded'],
] as const)('maps %j to %s', (tripData, expectedReason) => {
  expect(getUnavailableReason(tripData)).toBe(expectedReason);
});
