import { JsonStorage } from '@/storage/jsonStorage';
import { ROOT_PREFIX } from '@/storage/storageKeys';

import type { DataServices } from './dataServices';
import { loadPreferences } from './loadPreferences';
import { loadSession } from './loadSession';
import type { Stores } from './types';

/** Resolves from local storage only. Sync starts in the background if a user is signed in. */
export async function createStores(services: DataServices): Promise<Stores> {
  const storage = new JsonStorage(services.keyValueStore, ROOT_PREFIX);
  const preferences = await loadPreferences(services, storage);
  const session = await loadSession(services, storage, preferences);
  return { preferences: preferences.store, session: session.store, dispose: session.dispose };
}
