import type { NetworkMonitor, Unsubscribe } from '@/device/types';

export class FakeNetwork implements NetworkMonitor {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const listener of [...this.listeners]) listener(isOnline);
  }
}
