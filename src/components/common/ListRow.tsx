import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { ColorToken } from '@/theme/tokens';

import { Icon, type Glyph } from './Icon';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  /** The colour of `icon` and `title`. */
  color?: ColorToken;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Reduces the vertical padding, for a row whose `trailing` is an input. */
  isDense?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  leading,
  trailing,
  isDense,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const className = twJoin('min-h-[54px] flex-row items-center gap-3', isDense ? 'py-1' : 'py-2.5');
  const content = (
    <>
      {icon && <Icon glyph={icon} size={22} color={color} />}
      {leading}
      <View className="flex-1">
        <Typography weight="medium" color={color} numberOfLines={2}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="detail" color="foregroundMuted">
            {subtitle}
          </Typography>
        )}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <PressableScale onPress={onPress} className={className} {...accessibilityProps}>
      {content}
    </PressableScale>
  ) : (
    <View className={className} {...accessibilityProps}>
      {content}
    </View>
  );
}
