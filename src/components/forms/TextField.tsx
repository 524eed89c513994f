import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type Glyph } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';

import { BareInput, type BareInputProps } from './BareInput';
import { FieldError } from './FieldError';

export interface TextFieldProps extends BareInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: Glyph;
  prefix?: string;
  trailing?: ReactNode;
  hint?: string;
  errorMessage?: string;
  isCompact?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  prefix,
  trailing,
  hint,
  errorMessage,
  isCompact,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={twMerge('gap-2', className)}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="label">
          {label}
        </Typography>
      )}
      <View
        className={twMerge(
          'flex-row items-center gap-2 rounded-2xl border border-border bg-surface px-[15px] py-px',
          isFocused && 'border-2 border-accent px-3.5 py-0',
          errorMessage && 'border-error',
        )}
      >
        {icon && <Icon glyph={icon} />}
        {prefix !== undefined && <Typography color="foregroundMuted">{prefix}</Typography>}
        <BareInput
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={twMerge(
            'min-h-[50px] flex-1 py-0',
            isCompact && 'min-h-11',
            inputProps.multiline && 'min-h-24 py-3',
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
      {hint !== undefined && !errorMessage && (
        <Typography variant="detail" color="foregroundMuted">
          {hint}
        </Typography>
      )}
    </View>
  );
}
