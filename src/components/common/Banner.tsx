import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useColors } from '@/theme/ThemeProvider';
import type { Tone } from '@/theme/tokens';

import { Icon, type Glyph } from './Icon';
import { Typography } from './Typography';

interface BannerProps {
  message: string;
  icon: Glyph;
  tone?: Tone;
  trailing?: ReactNode;
  className?: string;
}

export function Banner({ message, icon, tone = 'warning', trailing, className }: BannerProps) {
  const colors = useColors();
  return (
    <View
      className={twMerge('min-h-11 flex-row items-center gap-2 rounded-2xl px-3.5', className)}
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      <Icon glyph={icon} size={18} color={tone} />
      <Typography
        accessibilityLiveRegion="polite"
        variant="label"
        color={tone}
        className="flex-1 py-2.5"
      >
        {message}
      </Typography>
      {trailing}
    </View>
  );
}
