import type { AppLifecycle, Unsubscribe } from '@/device/types';

export class FakeLifecycle implements AppLifecycle {
  private readonly listeners = new Set<() => void>();

  subscribeToForeground(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitForeground(): void {
    for (const listener of [...this.listeners]) listener();
  }
}
