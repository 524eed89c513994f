import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { SIGN_IN_CODE_LENGTH } from '@/domain/schemas/callables';
import { normalizeInput } from '@/domain/text';
import { useColors } from '@/theme/ThemeProvider';
import { getFontStyle, MAX_FONT_SCALE } from '@/theme/typography';

interface CodeInputProps {
  ref: RefObject<OtpInputRef | null>;
  hasError: boolean;
  onChange: (code: string) => void;
}

export function CodeInput({ ref, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const colors = useColors();

  /** Accepts Indic digits and a pasted "482 917", both of which the library would drop. */
  function changeText(text: string) {
    ref.current?.setValue(normalizeInput(text).replace(/\D/g, ''));
  }

  return (
    <OtpInput
      ref={ref}
      numberOfDigits={SIGN_IN_CODE_LENGTH}
      focusColor={hasError ? colors.error : colors.accent}
      hideStick
      onTextChange={onChange}
      textInputProps={{
        'aria-label': t('auth.code.label'),
        maxLength: undefined,
        onChangeText: changeText,
      }}
      textProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
      theme={{
        containerStyle: { gap: 8 },
        pinCodeContainerStyle: {
          flex: 1,
          height: 62,
          borderRadius: 16,
          borderWidth: hasError ? 2 : 1,
          borderColor: hasError ? colors.error : colors.border,
          backgroundColor: colors.surface,
        },
        focusedPinCodeContainerStyle: { borderWidth: 2 },
        pinCodeTextStyle: { ...getFontStyle('', 'title'), color: colors.foreground },
      }}
    />
  );
}
