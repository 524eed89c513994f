import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';

import { AppShell, PhoneDefaultsShell } from '@/components/app/AppShell';
import { ConfirmProvider } from '@/components/overlays/ConfirmProvider';
import { SheetUnderlay } from '@/components/overlays/SheetUnderlay';
import { ToastHost } from '@/components/overlays/toast';
import { AccountContext } from '@/hooks/useAccount';
import { useLaunchedStores } from '@/hooks/useLaunchedStores';
import { ServicesContext } from '@/hooks/useServices';
import { StoresContext, usePreferences, useSession } from '@/hooks/useStores';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/startup/crash';
import type { Services } from '@/services/types';
import { useColors } from '@/theme/ThemeProvider';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ErrorBoundary
        fallbackRender={(fallbackProps) => (
          <PhoneDefaultsShell>
            <CrashScreen {...fallbackProps} />
          </PhoneDefaultsShell>
        )}
      >
        <StoresRoot />
      </ErrorBoundary>
    </ServicesContext>
  );
}

/** Renders nothing, which leaves the splash screen up, until the stored preferences are known. */
function StoresRoot() {
  const stores = useLaunchedStores();
  return (
    stores && (
      <StoresContext value={stores}>
        <PreferencesRoot />
      </StoresContext>
    )
  );
}

function PreferencesRoot() {
  const locale = usePreferences((state) => state.locale);
  const theme = usePreferences((state) => state.theme);
  const account = useSession((state) => state.account);

  return (
    <AppShell locale={locale} theme={theme}>
      {/* The stores are above this boundary, so the outbox keeps syncing after a render error. */}
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AccountContext key={account?.userId} value={account}>
          <NavigationRoot />
        </AccountContext>
      </ErrorBoundary>
      <ToastHost />
    </AppShell>
  );
}

function NavigationRoot() {
  const { background } = useColors();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <ConfirmProvider>
          <SheetUnderlay>
            <RootNavigator />
          </SheetUnderlay>
        </ConfirmProvider>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
