import { View } from 'react-native';

import { useColors } from '@/theme/ThemeProvider';
import type { Tone } from '@/theme/tokens';

import { Icon, type Glyph } from './Icon';

interface IconCircleProps {
  icon: Glyph;
  tone: Tone;
  diameter?: number;
}

export function IconCircle({ icon, tone, diameter = 44 }: IconCircleProps) {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: diameter, height: diameter, backgroundColor: colors[`${tone}Tint`] }}
    >
      <Icon glyph={icon} size={diameter / 2} color={tone} />
    </View>
  );
}
