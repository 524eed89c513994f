import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { TextSharing } from './types';

export const textSharing: TextSharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  readClipboard: () => getStringAsync(),
};
