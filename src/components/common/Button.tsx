import { cva } from 'class-variance-authority';
import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useColors } from '@/theme/ThemeProvider';

import { Icon, type Glyph } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Typography } from './Typography';

const getButtonClasses = cva('flex-row items-center justify-center gap-2 rounded-2xl py-1.5', {
  variants: {
    appearance: {
      primary: 'bg-primary',
      secondary: 'border border-border bg-surface',
      destructive: 'bg-error-tint',
      disabled: 'bg-divider',
    },
    size: { regular: 'min-h-[54px] px-4', compact: 'min-h-11 px-3' },
  },
});

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'foreground',
  destructive: 'error',
  disabled: 'foregroundMuted',
} as const;

interface ButtonProps extends Pick<PressableScaleProps, 'onPress' | 'className' | 'aria-label'> {
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive';
  size?: 'regular' | 'compact';
  icon?: Glyph;
  isDisabled?: boolean;
  isPending?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isPending = false,
  className,
  ...pressableProps
}: ButtonProps) {
  const colors = useColors();
  const appearance = isDisabled ? 'disabled' : variant;
  const color = CONTENT_COLORS[appearance];

  return (
    <PressableScale
      disabled={isDisabled || isPending}
      aria-busy={isPending}
      className={twMerge(getButtonClasses({ appearance, size }), className)}
      {...pressableProps}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isPending && <Icon glyph={icon} color={color} />}
      <Typography
        variant={size === 'compact' ? 'label' : 'body'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Typography>
    </PressableScale>
  );
}
