import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { getLocalDate, getLocalTime, parseLocalDate } from '@/domain/dates';
import type { DateTimePickerProps } from '@/services/types';
import { useColors, useScheme } from '@/theme/ThemeProvider';

/** The browser's own date or time input, in a sheet. */
export function DateTimePicker({
  isOpen,
  mode,
  title,
  initialValue,
  onPick,
  onClose,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useScheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const initialParts = { date: getLocalDate(initialValue), time: getLocalTime(initialValue) };

  function confirmValue() {
    const parts = { ...initialParts, [mode]: inputRef.current?.value || initialParts[mode] };
    onClose();
    onPick(parseLocalDate(parts.date, parts.time));
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={title}
        defaultValue={initialParts[mode]}
        style={{
          padding: 16,
          borderRadius: 16,
          font: '22px poppins-medium',
          color: colors.foreground,
          background: colors.surfaceInset,
          colorScheme,
        }}
      />
      <Button label={t('common.done')} onPress={confirmValue} />
    </Sheet>
  );
}
