import { createStore } from 'zustand/vanilla';

import type { TripData, TripSummary } from '@/domain/tripData';
import type { JsonStorage } from '@/storage/jsonStorage';
import { LocalValueStorage } from '@/storage/localValueStorage';
import { AccountReplica, type StoredAccount } from '@/sync/accountReplica';
import { reuseIfShallowEqual } from '@/sync/identity';
import { SyncEngine } from '@/sync/syncEngine';

import { createLocalActions } from './createLocalActions';
import { createRemoteActions } from './createRemoteActions';
import type { DataServices } from './dataServices';
import type { Account, AccountState } from './types';

export interface LoadedAccount {
  account: Account;
  startSync: () => void;
  /** Stops the sync at once. Resolves when the account can no longer write to storage. */
  close: () => Promise<void>;
}

function buildAccountState(
  replica: AccountReplica,
  engine: SyncEngine,
  previous?: AccountState,
): AccountState {
  const tripSummaries: Record<string, TripSummary> = {};
  const trips: Record<string, TripData> = {};
  for (const { tripId, summary, data } of replica.trips) {
    tripSummaries[tripId] = summary;
    if (data && engine.openedTripIds.has(tripId)) trips[tripId] = data;
  }
  return reuseIfShallowEqual(previous, {
    profile: replica.profile,
    tripSummaries: reuseIfShallowEqual(previous?.tripSummaries, tripSummaries),
    isTripListDownloaded: replica.isTripListDownloaded,
    trips: reuseIfShallowEqual(previous?.trips, trips),
    outbox: replica.outbox.ops,
    isOnline: engine.isOnline,
    nextRetryAt: engine.pushLoop.nextRetryAt,
  });
}

/** Loads one user's data from `storage` without using the network. */
export async function loadAccount(
  services: DataServices,
  storage: JsonStorage,
  storedAccount: StoredAccount,
  onSessionExpire: () => void,
): Promise<LoadedAccount> {
  const { backend, receiptStore, createId, getNow } = services;
  const [replica, localValues] = await Promise.all([
    AccountReplica.load(storage, storedAccount, getNow),
    LocalValueStorage.load(storage),
  ]);
  const engine: SyncEngine = new SyncEngine(services, replica, {
    onChange: () => store.setState((state) => buildAccountState(replica, engine, state), true),
    onSessionExpire,
  });
  const store = createStore(() => buildAccountState(replica, engine));

  const actions: Account['actions'] = {
    ...createLocalActions({ account: replica, localValues, receiptStore, createId, getNow }),
    ...createRemoteActions(backend, replica, engine),
    openTrip: (tripId) => engine.openTrip(tripId),
    readTrip: async (tripId) => replica.getTrip(tripId).loadData(),
    syncNow: () => engine.syncNow(),
  };

  return {
    account: { userId: replica.userId, store, actions, localValues },
    startSync: () => engine.start(),
    close: () => {
      engine.stop();
      return storage.close();
    },
  };
}
