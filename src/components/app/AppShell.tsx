import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { getLanguageCodes } from '@/device/languages';
import { selectLocale } from '@/domain/locale';
import type { Locale, ThemePreference } from '@/domain/schemas/fields';
import { createI18n } from '@/i18n/createI18n';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { FONT_ASSETS } from '@/theme/typography';

void SplashScreen.preventAutoHideAsync();

/** Provides fonts, language and theme, and hides the splash screen once they are ready. */
export function AppShell({
  locale,
  theme,
  children,
}: PropsWithChildren<{ locale: Locale; theme: ThemePreference }>) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;
  const i18n = useMemo(() => createI18n(locale), [locale]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider theme={theme}>{isReady && children}</ThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The shell for a failure that occurs before the stored preferences can be read. */
export function PhoneDefaultsShell({ children }: PropsWithChildren) {
  return (
    <AppShell locale={selectLocale(getLanguageCodes())} theme="system">
      {children}
    </AppShell>
  );
}
