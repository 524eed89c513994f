import './tailwind.css';

import kebabCase from 'lodash/kebabCase';
import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { createContext, use, useEffect, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';

import type { ThemePreference } from '@/domain/schemas/fields';

import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from './tokens';

const CSS_VARIABLES = mapValues(COLORS_BY_SCHEME, (colors) =>
  vars(mapKeys(colors, (_, token) => `--${kebabCase(token)}`)),
);

const SchemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({ theme, children }: PropsWithChildren<{ theme: ThemePreference }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  // Applies the choice to native views too: the keyboard, the pickers and the share sheet.
  useEffect(() => nativeColorScheme.set(theme), [theme]);

  return (
    <SchemeContext value={scheme}>
      <View style={CSS_VARIABLES[scheme]} className="flex-1 bg-background">
        {children}
      </View>
    </SchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

/** Returns the token values, for props that take a colour instead of a class name. */
export function useColors(): Colors {
  return COLORS_BY_SCHEME[useScheme()];
}
