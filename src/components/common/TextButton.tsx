import { twMerge } from 'tailwind-merge';

import type { ColorToken } from '@/theme/tokens';

import { Icon, type Glyph } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Typography } from './Typography';

interface TextButtonProps extends Pick<
  PressableScaleProps,
  'onPress' | 'className' | 'aria-label' | 'cancelable'
> {
  label: string;
  icon?: Glyph;
  color?: ColorToken;
}

export function TextButton({
  label,
  icon,
  color = 'accent',
  className,
  ...pressableProps
}: TextButtonProps) {
  return (
    <PressableScale
      className={twMerge(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5',
        className,
      )}
      {...pressableProps}
    >
      {icon && <Icon glyph={icon} size={18} color={color} />}
      <Typography variant="label" color={color} className="shrink">
        {label}
      </Typography>
    </PressableScale>
  );
}
