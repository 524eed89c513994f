import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import type { ColorToken } from '@/theme/tokens';

import { Icon, type Glyph } from './Icon';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';

const ROW_CLASSES = 'min-h-[54px] flex-row items-center gap-3 py-2.5';

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  /** The colour of `icon` and `title`. */
  color?: ColorToken;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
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
    <PressableScale onPress={onPress} className={ROW_CLASSES} {...accessibilityProps}>
      {content}
    </PressableScale>
  ) : (
    <View className={ROW_CLASSES} {...accessibilityProps}>
      {content}
    </View>
  );
}
