import type { Links } from '@/device/types';

import { showDialog } from './showDialog';
import { showUpiApp } from './upiApp';

export const links: Links = {
  /** Opening `/join/<code>` on the preview acts as tapping an invite link. A reload does not repeat it. */
  getInitialUrl() {
    const url = location.href;
    history.replaceState(null, '', '/');
    return Promise.resolve(url);
  },
  subscribe: () => () => undefined,
  canOpenUrl: () => Promise.resolve(true),
  /** As on a phone, it resolves when the other app opens and not when the user returns. */
  openUrl(url) {
    const isUpiLink = new URL(url).searchParams.has('pa');
    void (isUpiLink ? showUpiApp(url) : showDialog('Another app', url));
    return Promise.resolve();
  },
  openSystemSettings: () =>
    showDialog('System settings', 'A phone opens the app’s permissions here.'),
};
