import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/device/types';
import { selectLocale } from '@/domain/locale';
import type { JsonStorage } from '@/storage/jsonStorage';
import { PREFERENCES_KEY } from '@/storage/storageKeys';
import { ignoreActionError } from '@/sync/failures';

import type { DataServices } from './dataServices';
import type { Account, PreferencesState } from './types';

type StoredPreferences = Pick<PreferencesState, 'locale' | 'theme' | 'deviceId'>;
type PreferenceChanges = Partial<Pick<PreferencesState, 'locale' | 'theme'>>;

export interface Preferences {
  store: StoreApi<PreferencesState>;
  /**
   * Saves the choices made while signed out to the account's profile, then mirrors the profile's
   * locale and theme until the result is called.
   */
  linkAccount: (account: Account) => Promise<Unsubscribe>;
}

export async function loadPreferences(
  services: DataServices,
  storage: JsonStorage,
): Promise<Preferences> {
  const storedPreferences = await storage.readValue<StoredPreferences>(PREFERENCES_KEY);
  let linkedAccount: Account | null = null;
  let signedOutChanges: PreferenceChanges = {};

  const store = createStore<PreferencesState>(() => ({
    ...(storedPreferences ?? {
      locale: selectLocale(services.getLanguageCodes()),
      theme: 'system',
      deviceId: services.createId(),
    }),
    setLocale: (locale) => changePreferences({ locale }),
    setTheme: (theme) => changePreferences({ theme }),
  }));

  function savePreferences(changes: PreferenceChanges) {
    store.setState(changes);
    const { locale, theme, deviceId } = store.getState();
    return storage.writeValue(PREFERENCES_KEY, { locale, theme, deviceId });
  }

  function changePreferences(changes: PreferenceChanges): Promise<void> {
    if (linkedAccount) return linkedAccount.actions.updateProfile(changes);
    signedOutChanges = { ...signedOutChanges, ...changes };
    return savePreferences(changes);
  }

  async function linkAccount(account: Account) {
    function mirrorProfile() {
      const { locale, theme } = account.store.getState().profile;
      if (locale === store.getState().locale && theme === store.getState().theme) return;
      savePreferences({ locale, theme }).catch(ignoreActionError);
    }

    await account.actions.updateProfile(signedOutChanges).catch(ignoreActionError);
    signedOutChanges = {};
    linkedAccount = account;
    mirrorProfile();
    const unsubscribe = account.store.subscribe(mirrorProfile);
    return () => {
      linkedAccount = null;
      unsubscribe();
    };
  }

  if (!storedPreferences) await savePreferences({}).catch(ignoreActionError);
  return { store, linkAccount };
}
