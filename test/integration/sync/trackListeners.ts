import { EventEmitter, once } from 'node:events';

import type { Backend, Observer } from '@/api/backend';
import type { Unsubscribe } from '@/device/types';

export interface TrackedBackend extends Backend {
  /** Resolves once every open listener has received its first snapshot. */
  waitForListeners: () => Promise<void>;
}

/**
 * The Firestore emulator can omit a write that commits while a listener is being attached, so a
 * test that expects a live delivery waits for the listeners before it writes.
 */
export function trackListeners(backend: Backend): TrackedBackend {
  const attachingObservers = new Set<object>();
  const emitter = new EventEmitter();

  function wrapListen<Target, T>(listen: (target: Target, observer: Observer<T>) => Unsubscribe) {
    return (target: Target, observer: Observer<T>): Unsubscribe => {
      function stopTracking() {
        attachingObservers.delete(observer);
        emitter.emit('change');
      }
      attachingObservers.add(observer);
      const unsubscribe = listen(target, {
        onError: observer.onError,
        onNext: (snapshot) => {
          observer.onNext(snapshot);
          stopTracking();
        },
      });
      return () => {
        unsubscribe();
        stopTracking();
      };
    };
  }

  return {
    ...backend,
    listenToProfile: wrapListen(backend.listenToProfile),
    listenToTrips: wrapListen(backend.listenToTrips),
    listenToMembers: wrapListen(backend.listenToMembers),
    listenToGuests: wrapListen(backend.listenToGuests),
    listenToRevisions: wrapListen(backend.listenToRevisions),
    waitForListeners: async () => {
      while (attachingObservers.size > 0) await once(emitter, 'change');
    },
  };
}
