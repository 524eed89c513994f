import type { ComponentType } from 'react';
import { View } from 'react-native';

import { useColors } from '@/theme/ThemeProvider';
import type { ColorToken } from '@/theme/tokens';

/** A Heroicons or Lucide component. */
export type Glyph = ComponentType<{ size: number; color: string; strokeWidth: number }>;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorToken;
}

export function Icon({ glyph: GlyphComponent, size = 20, color = 'foreground' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <GlyphComponent size={size} color={colors[color]} strokeWidth={1.7} />
    </View>
  );
}
