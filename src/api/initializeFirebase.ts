import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

import type { KeyValueStore } from '@/storage/keyValueStore';

// The package's React Native build exports this function, but its type declarations omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Creates the Firebase app, with an Auth instance that persists its user in `storage`. */
export function initializeFirebase(options: FirebaseOptions, storage: KeyValueStore): FirebaseApp {
  const app = initializeApp(options);
  initializeAuth(app, { persistence: getReactNativePersistence(storage) });
  return app;
}
