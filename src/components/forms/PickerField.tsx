import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import { twMerge } from 'tailwind-merge';

import { Icon, type Glyph } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';

import { FieldError } from './FieldError';

interface PickerFieldProps {
  label: string;
  valueText: string;
  /** Shows `valueText` as a placeholder. */
  isEmpty?: boolean;
  isLocked?: boolean;
  icon?: Glyph;
  leading?: ReactNode;
  hint?: string;
  errorMessage?: string;
  onPress: () => void;
}

/** A field that opens a sheet or a native picker instead of the keyboard. */
export function PickerField({
  label,
  valueText,
  isEmpty,
  isLocked,
  icon,
  leading,
  hint,
  errorMessage,
  onPress,
}: PickerFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Typography aria-hidden variant="label">
        {label}
      </Typography>
      <PressableScale
        aria-label={t('common.fieldValue', { label, value: valueText })}
        disabled={isLocked}
        onPress={onPress}
        className={twMerge(
          'min-h-[54px] flex-row items-center gap-2 rounded-2xl border border-border bg-surface px-[15px] py-1',
          errorMessage && 'border-error',
        )}
      >
        {icon && <Icon glyph={icon} />}
        {leading}
        <Typography
          color={isEmpty || isLocked ? 'foregroundMuted' : 'foreground'}
          numberOfLines={2}
          className="flex-1"
        >
          {valueText}
        </Typography>
        <Icon
          glyph={isLocked ? LockClosedIcon : ChevronDownIcon}
          size={16}
          color="foregroundMuted"
        />
      </PressableScale>
      <FieldError message={errorMessage} />
      {hint !== undefined && (
        <Typography variant="detail" color="foregroundMuted">
          {hint}
        </Typography>
      )}
    </View>
  );
}
