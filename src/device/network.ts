import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from './types';

/** Registers one permanent native listener: iOS does not restart its monitor once it is cancelled. */
export function createNetworkMonitor(): NetworkMonitor {
  const isOnlineStore = createStore<boolean>(() => true);
  function updateState({ isConnected, isInternetReachable }: NetworkState) {
    isOnlineStore.setState(isConnected === true && isInternetReachable !== false);
  }
  addNetworkStateListener(updateState);
  void getNetworkStateAsync().then(updateState);

  return {
    subscribe(listener) {
      listener(isOnlineStore.getState());
      return isOnlineStore.subscribe((isOnline) => listener(isOnline));
    },
  };
}
