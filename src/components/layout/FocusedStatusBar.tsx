import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { useScheme } from '@/theme/ThemeProvider';

/** Sets the status bar's text colour while its screen is focused. */
export function FocusedStatusBar({ isOnDarkBackground = false }: { isOnDarkBackground?: boolean }) {
  const isDarkScheme = useScheme() === 'dark';
  return (
    useIsFocused() && <StatusBar style={isOnDarkBackground || isDarkScheme ? 'light' : 'dark'} />
  );
}
