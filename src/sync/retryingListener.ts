import { Mutex } from 'async-mutex';

import type { Observer } from '@/api/backend';
import type { Unsubscribe } from '@/device/types';

import { Backoff } from './backoff';
import { ignoreActionError } from './failures';

interface ListenerOptions<T> {
  subscribe: (observer: Observer<T>) => Unsubscribe;
  storeSnapshot: (snapshot: T) => Promise<void>;
  onFailure: () => void;
}

export interface RetryingListener {
  /** Skips the backoff delay if the listener has failed. */
  retryNow: () => void;
  stop: () => void;
}

/**
 * Stores snapshots one at a time, in order. If the listener or `storeSnapshot` fails, it drops the
 * later snapshots, which would leave a gap, and subscribes again after a backoff.
 */
export function startRetryingListener<T>(options: ListenerOptions<T>): RetryingListener {
  const backoff = new Backoff();
  const mutex = new Mutex();
  let closeSubscription: Unsubscribe;

  function openSubscription() {
    let isOpen = true;

    function handleFailure(error: unknown) {
      if (isOpen) {
        closeSubscription();
        backoff.scheduleRetry(openSubscription);
        options.onFailure();
      }
      ignoreActionError(error);
    }

    async function handleSnapshot(snapshot: T) {
      if (!isOpen) return;
      await options.storeSnapshot(snapshot).then(() => backoff.resetDelay(), handleFailure);
    }

    const unsubscribe = options.subscribe({
      onNext: (snapshot) => void mutex.runExclusive(() => handleSnapshot(snapshot)),
      onError: (error) => void mutex.runExclusive(() => handleFailure(error)),
    });
    closeSubscription = () => {
      if (isOpen) unsubscribe();
      isOpen = false;
    };
  }

  openSubscription();
  return {
    retryNow: () => {
      if (!backoff.isWaiting) return;
      backoff.cancelRetry();
      openSubscription();
    },
    stop: () => {
      backoff.cancelRetry();
      closeSubscription();
    },
  };
}
