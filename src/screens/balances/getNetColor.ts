import type { ColorToken } from '@/theme/tokens';

export function getNetColor(netMinor: number): ColorToken {
  if (netMinor === 0) return 'foregroundMuted';
  return netMinor > 0 ? 'credit' : 'debit';
}
