import * as Linking from 'expo-linking';

import type { Links } from './types';

export const links: Links = {
  getInitialUrl: Linking.getInitialURL,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  canOpenUrl: Linking.canOpenURL,
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: Linking.openSettings,
};
