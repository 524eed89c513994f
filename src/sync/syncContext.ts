import type { Backend } from '@/api/backend';

import type { AccountReplica } from './accountReplica';
import type { SessionMonitor } from './sessionMonitor';

/** The dependencies that the push loop and the listeners of one account share. */
export interface SyncContext {
  backend: Backend;
  account: AccountReplica;
  session: SessionMonitor;
  createId: () => string;
  getNow: () => number;
}
