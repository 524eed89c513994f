import type { ReactNode } from 'react';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import { twMerge } from 'tailwind-merge';

import { playSelectionHaptic } from '@/device/haptics';

import { Icon, type Glyph } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Typography } from './Typography';

interface ChipProps extends Pick<PressableScaleProps, 'onPress' | 'className' | 'aria-label'> {
  label: string;
  /** `choice` is one option of a group, `toggle` is on or off, and `menu` opens a picker. */
  kind: 'choice' | 'toggle' | 'menu' | 'action';
  isSelected?: boolean;
  icon?: Glyph;
  leading?: ReactNode;
}

export function Chip({
  label,
  kind,
  isSelected = false,
  icon,
  leading,
  onPress,
  className,
  ...pressableProps
}: ChipProps) {
  const color = isSelected ? 'accent' : 'foreground';

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <PressableScale
      {...(kind === 'choice' && { role: 'radio', 'aria-checked': isSelected })}
      {...(kind === 'toggle' && { role: 'switch', 'aria-checked': isSelected })}
      onPress={handlePress}
      className={twMerge(
        'min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
        isSelected ? 'border-accent bg-accent-tint' : 'border-border bg-surface',
        leading !== undefined && 'pl-2',
        className,
      )}
      {...pressableProps}
    >
      {leading}
      {icon && <Icon glyph={icon} size={18} color={color} />}
      <Typography variant="label" color={color} numberOfLines={1} className="shrink">
        {label}
      </Typography>
      {kind === 'menu' && <Icon glyph={ChevronDownIcon} size={14} color={color} />}
    </PressableScale>
  );
}
