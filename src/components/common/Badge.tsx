import { View } from 'react-native';

import { useColors } from '@/theme/ThemeProvider';
import type { Tone } from '@/theme/tokens';

import { Icon, type Glyph } from './Icon';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  /** Neutral if omitted. */
  tone?: Tone;
  icon?: Glyph;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const colors = useColors();
  const color = tone ?? 'foregroundMuted';
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: tone ? colors[`${tone}Tint`] : colors.surfaceInset }}
    >
      {icon && <Icon glyph={icon} size={14} color={color} />}
      <Typography variant="caption" color={color} className="shrink">
        {label}
      </Typography>
    </View>
  );
}
