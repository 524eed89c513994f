import { View } from 'react-native';

import { useColors } from '@/theme/ThemeProvider';

import { getNetColor } from '../../getNetColor';

/** Decorative. The bar grows from the centre: right for `netFraction` 0 to 1, left for 0 to -1. */
export function NetBar({ netFraction }: { netFraction: number }) {
  const colors = useColors();
  return (
    <View aria-hidden className="mt-1 h-1.5 rounded-full bg-surface-inset">
      <View
        className="absolute h-full min-w-1.5 rounded-full"
        style={{
          ...(netFraction > 0 ? { left: '50%' } : { right: '50%' }),
          width: `${Math.abs(netFraction) * 50}%`,
          backgroundColor: colors[getNetColor(netFraction)],
        }}
      />
    </View>
  );
}
