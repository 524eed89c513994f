import type { Profile } from '@/domain/schemas/documents';
import { JsonStorage } from '@/storage/jsonStorage';
import { LocalValueStorage } from '@/storage/localValueStorage';
import { listPhotoIds } from '@/storage/receiptKeys';
import { ACCOUNT_KEY, getUserPrefix, TRIP_PREFIX, USERS_PREFIX } from '@/storage/storageKeys';
import type { StoredAccount } from '@/sync/accountReplica';

import type { DataServices } from './dataServices';

/** Removes the receipt photos and every stored key of `userId`, whose account must be closed. */
export async function eraseUserData({ keyValueStore, receiptStore }: DataServices, userId: string) {
  const storage = new JsonStorage(keyValueStore, getUserPrefix(userId));
  const localValues = await LocalValueStorage.load(storage);
  for (const tripKey of await storage.listKeys(TRIP_PREFIX)) {
    listPhotoIds(localValues, tripKey.slice(TRIP_PREFIX.length)).forEach(receiptStore.remove);
  }
  await storage.removeValues(await storage.listKeys());
}

/**
 * Erases each stored account that has the contact of `profile` under another id. A contact gets a
 * new id only after its account was deleted, which can happen on the web or on another phone.
 */
export async function eraseDeletedAccounts(services: DataServices, profile: Profile) {
  const storage = new JsonStorage(services.keyValueStore, USERS_PREFIX);
  const accountKeys = (await storage.listKeys()).filter((key) => key.split('/')[1] === ACCOUNT_KEY);
  for (const key of accountKeys) {
    const storedProfile = (await storage.readValue<StoredAccount>(key))?.profile;
    if (storedProfile?.phoneOrEmail === profile.phoneOrEmail && storedProfile.id !== profile.id) {
      await eraseUserData(services, storedProfile.id);
    }
  }
}
