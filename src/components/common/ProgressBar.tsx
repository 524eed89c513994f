import clamp from 'lodash/clamp';
import { View } from 'react-native';

import { useColors } from '@/theme/ThemeProvider';
import type { ColorToken } from '@/theme/tokens';

/** Decorative: the text beside it must state the same value. `fraction` is clamped to 0–1. */
export function ProgressBar({ fraction, color }: { fraction: number; color: ColorToken }) {
  const colors = useColors();
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-surface-inset">
      <View
        className="h-full rounded-full"
        style={{ width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
