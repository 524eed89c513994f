import type { Backend } from '@/api/backend';
import type { AppLifecycle, NetworkMonitor, Unsubscribe } from '@/device/types';

import { startAccountListeners } from './accountListeners';
import type { AccountReplica } from './accountReplica';
import type { OutboxOp } from './outboxOp';
import { PushLoop } from './pushLoop';
import type { RetryingListener } from './retryingListener';
import { SessionMonitor } from './sessionMonitor';
import type { SyncContext } from './syncContext';
import type { TripReplica } from './tripReplica';
import { TripSubscriptions } from './tripSubscriptions';

/** How long `syncNow` waits. The sync itself continues afterwards. */
const SYNC_TIMEOUT_MS = 15_000;

interface SyncServices {
  backend: Backend;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  createId: () => string;
  getNow: () => number;
}

interface SyncHandlers {
  /** Called after a change to the account, `isOnline`, `nextRetryAt` or `openedTripIds`. */
  onChange: () => void;
  onSessionExpire: () => void;
}

/** Decides when one account pushes and listens, from the session, network and app state. */
export class SyncEngine {
  /** True until the network monitor reports otherwise. */
  isOnline = true;
  /** A trip stays in memory once it has been opened, so that reopening it is instant. */
  readonly openedTripIds = new Set<string>();
  readonly session: SessionMonitor;
  readonly pushLoop: PushLoop;

  private readonly context: SyncContext;
  private readonly subscriptions: TripSubscriptions;
  private readonly handledVersionsByTrip = new WeakMap<TripReplica, number>();
  private handledOps: readonly OutboxOp[] = [];
  private accountListeners: RetryingListener[] = [];
  private unsubscribes: Unsubscribe[] = [];

  constructor(
    private readonly services: SyncServices,
    private readonly account: AccountReplica,
    private readonly handlers: SyncHandlers,
  ) {
    const { backend, createId, getNow } = services;
    this.session = new SessionMonitor(backend, account.userId, {
      onRestore: () => this.handleSessionRestore(),
      onExpire: () => {
        this.stop();
        handlers.onSessionExpire();
      },
    });
    this.context = { backend, account, session: this.session, createId, getNow };
    this.pushLoop = new PushLoop(this.context, handlers.onChange);
    this.subscriptions = new TripSubscriptions(this.context);
  }

  start(): void {
    for (const trip of this.account.trips) {
      this.handledVersionsByTrip.set(trip, trip.header.trip.version);
    }
    this.unsubscribes = [
      this.account.subscribe(() => this.handleAccountChange()),
      this.services.network.subscribe((isOnline) => this.handleNetworkChange(isOnline)),
      this.services.lifecycle.subscribeToForeground(() => void this.runSync()),
    ];
    this.handleAccountChange();
    this.session.start();
  }

  stop(): void {
    this.session.stop();
    for (const unsubscribe of this.unsubscribes.splice(0)) unsubscribe();
    for (const listener of this.accountListeners) listener.stop();
    this.pushLoop.setEnabled(false);
    this.subscriptions.reconcileSubscriptions();
  }

  openTrip(tripId: string): Unsubscribe {
    this.openedTripIds.add(tripId);
    this.handleAccountChange();
    return this.subscriptions.retainTrip(tripId);
  }

  syncNow(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, SYNC_TIMEOUT_MS);
      void this.runSync().finally(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  private handleSessionRestore(): void {
    this.accountListeners = startAccountListeners(this.context);
    this.subscriptions.reconcileSubscriptions();
    this.pushLoop.setEnabled(this.isOnline);
    void this.catchUpTrips();
  }

  private handleNetworkChange(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.pushLoop.setEnabled(isOnline && this.session.isActive);
    this.handlers.onChange();
    void this.runSync();
  }

  private handleAccountChange(): void {
    for (const tripId of this.openedTripIds) this.account.findTrip(tripId)?.pinLedger();
    this.subscriptions.reconcileSubscriptions();
    for (const trip of this.account.trips) {
      // A new version can mean a new trip, a change of members, or a deletion with a final ledger.
      const { version } = trip.header.trip;
      if (version === this.handledVersionsByTrip.get(trip)) continue;
      this.handledVersionsByTrip.set(trip, version);
      void this.subscriptions.catchUpTrip(trip);
    }
    if (this.account.outbox.ops !== this.handledOps) {
      this.handledOps = this.account.outbox.ops;
      this.pushLoop.handleOutboxChange();
    }
    this.handlers.onChange();
  }

  private async runSync(): Promise<void> {
    if (!this.isOnline || !this.session.isActive) return;
    this.session.verifyInBackground();
    for (const listener of this.accountListeners) listener.retryNow();
    this.subscriptions.retryNow();
    await Promise.all([
      this.pushLoop.pushNow(),
      this.services.backend.reconnect().then(() => this.catchUpTrips()),
    ]);
  }

  private async catchUpTrips(): Promise<void> {
    const trips = this.account.trips.filter(
      ({ header }) => header.trip.status !== 'archived' || !header.isDownloaded,
    );
    await Promise.all(trips.map((trip) => this.subscriptions.catchUpTrip(trip)));
  }
}
