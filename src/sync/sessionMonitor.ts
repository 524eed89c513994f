import type { AuthApi } from '@/api/backend';
import type { Unsubscribe } from '@/device/types';
import { ActionError } from '@/domain/actionError';

import { ignoreActionError } from './failures';

interface SessionHandlers {
  onRestore: () => void;
  onExpire: () => void;
}

/** Tracks whether the backend is signed in as the user whose data is loaded. */
export class SessionMonitor {
  private status: 'restoring' | 'active' | 'ended' = 'restoring';
  private unsubscribe: Unsubscribe | undefined;
  private pendingCheck: Promise<boolean> | undefined;

  constructor(
    private readonly auth: AuthApi,
    private readonly userId: string,
    private readonly handlers: SessionHandlers,
  ) {}

  get isActive(): boolean {
    return this.status === 'active';
  }

  start(): void {
    this.unsubscribe = this.auth.subscribeToUserId((userId) => {
      if (userId !== this.userId) {
        this.expireSession();
      } else if (this.status === 'restoring') {
        this.status = 'active';
        this.handlers.onRestore();
      }
    });
  }

  stop(): void {
    this.status = 'ended';
    this.unsubscribe?.();
  }

  assertActive(): void {
    if (!this.isActive) throw new ActionError({ reason: 'signedOut' });
  }

  /** Ends the session and rejects with `signedOut` if the server no longer accepts it. */
  async verifyWithServer(): Promise<void> {
    this.assertActive();
    this.pendingCheck ??= this.auth.checkSession().finally(() => {
      this.pendingCheck = undefined;
    });
    if (!(await this.pendingCheck)) this.expireSession();
    this.assertActive();
  }

  verifyInBackground(): void {
    this.verifyWithServer().catch(ignoreActionError);
  }

  private expireSession(): void {
    if (this.status === 'ended') return;
    this.stop();
    this.handlers.onExpire();
  }
}
