import type { Links } from '@/device/types';

import { showDialog } from './showDialog';

export const links: Links = {
  /** Opening `/join/<code>` on the preview acts as tapping an invite link. A reload does not repeat it. */
  getInitialUrl() {
    const url = location.href;
    history.replaceState(null, '', '/');
    return Promise.resolve(url);
  },
  subscribe: () => () => undefined,
  canOpenUrl: () => Promise.resolve(true),
  openUrl: (url) => showDialog('Another app', url),
  openSystemSettings: () =>
    showDialog('System settings', 'A phone opens the app’s permissions here.'),
};
