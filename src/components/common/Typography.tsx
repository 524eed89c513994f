import { Children } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from '@/theme/ThemeProvider';
import type { ColorToken } from '@/theme/tokens';
import {
  getFontStyle,
  MAX_FONT_SCALE,
  type FontWeight,
  type TextVariant,
} from '@/theme/typography';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to the weight of `variant`. */
  weight?: FontWeight;
  color?: ColorToken;
}

export function Typography({
  variant = 'body',
  weight,
  color = 'foreground',
  style,
  ...textProps
}: TypographyProps) {
  const colors = useColors();
  const text = Children.toArray(textProps.children)
    .filter((child) => typeof child === 'string')
    .join('');

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[getFontStyle(text, variant, weight), { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
