import { cva } from 'class-variance-authority';

import type { ColorToken } from '@/theme/tokens';

import { Icon, type Glyph } from './Icon';
import { PressableScale } from './PressableScale';

const getIconButtonClasses = cva('h-11 w-11 items-center justify-center rounded-full', {
  variants: {
    variant: { surface: 'border border-divider bg-surface', header: 'bg-header-inset', plain: '' },
  },
});

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'header' | 'plain';
  color?: ColorToken;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = variant === 'header' ? 'onHeader' : 'foreground',
  className,
}: IconButtonProps) {
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      className={getIconButtonClasses({ variant, className })}
    >
      <Icon glyph={icon} size={22} color={color} />
    </PressableScale>
  );
}
