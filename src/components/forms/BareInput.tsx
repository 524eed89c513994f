import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/theme/ThemeProvider';
import { getFontStyle, MAX_FONT_SCALE, type TextVariant } from '@/theme/typography';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** A text input with the app's font and colours, and no frame. */
export function BareInput({ variant = 'body', style, ...inputProps }: BareInputProps) {
  const colors = useColors();
  // A lineHeight shifts the text of a single-line input off centre on iOS.
  const { fontFamily, fontSize } = getFontStyle(
    inputProps.value || inputProps.placeholder || '',
    variant,
  );

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.foregroundMuted}
      cursorColor={colors.accent}
      selectionColor={Platform.select({ ios: colors.accent })}
      style={[
        {
          fontFamily,
          fontSize,
          color: colors.foreground,
          includeFontPadding: false,
          minWidth: 0,
          paddingHorizontal: 0,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}
