import { ActionError } from '@/domain/actionError';
import { IOS_UPI_APPS } from '@/domain/settling/upi';
import type { Services } from '@/services/types';

import { links } from './links';

/** Stand-ins for states that a browser would not reach, keyed by the URL parameter `scenario`. */
export const STAND_INS_BY_SCENARIO: Record<string, Partial<Services>> = {
  'ios-upi-apps': { upiApps: IOS_UPI_APPS },
  'no-other-apps': {
    links: { ...links, openUrl: (url) => Promise.reject(new Error(`no app handles url ${url}`)) },
  },
  'pending-export': { fileExporter: { exportFile: () => new Promise(() => undefined) } },
  'failed-export': {
    fileExporter: {
      exportFile: () => Promise.reject(new ActionError({ reason: 'storageFailed' })),
    },
  },
};
