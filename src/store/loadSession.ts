import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ActionError } from '@/domain/actionError';
import type { Profile } from '@/domain/schemas/documents';
import { JsonStorage } from '@/storage/jsonStorage';
import { ACCOUNT_KEY, getUserPrefix, PENDING_INVITE_KEY, SESSION_KEY } from '@/storage/storageKeys';
import type { StoredAccount } from '@/sync/accountReplica';
import { mergeDocument } from '@/sync/documentMerge';
import { ignoreActionError } from '@/sync/failures';

import type { DataServices } from './dataServices';
import { eraseDeletedAccounts, eraseUserData } from './eraseUserData';
import { loadAccount } from './loadAccount';
import type { Preferences } from './loadPreferences';
import type { Account, SessionState } from './types';

interface StoredSession {
  userId: string;
  contact: string;
  isExpired: boolean;
}

interface Session {
  store: StoreApi<SessionState>;
  dispose: () => void;
}

/** Restores the stored session without waiting for Firebase Auth, which can block while offline. */
export async function loadSession(
  services: DataServices,
  storage: JsonStorage,
  preferences: Preferences,
): Promise<Session> {
  const { backend, keyValueStore, network } = services;
  /** Serializes sign-in, sign-out, expiry and deletion. */
  const mutex = new Mutex();
  let closeAccount: (() => Promise<void>) | undefined;
  let isOnline = true;

  const store = createStore<SessionState>(() => ({
    account: null,
    expiredContact: null,
    pendingInviteCode: null,
    requestCode,
    setPendingInviteCode,
    verifyCode: (contact, code) => mutex.runExclusive(() => verifyCode(contact, code)),
    signOut: () => mutex.runExclusive(signOut),
    deleteAccount: () => mutex.runExclusive(deleteAccount),
  }));

  function assertOnline() {
    if (!isOnline) throw new ActionError({ reason: 'offline' });
  }

  function createUserStorage(userId: string) {
    return new JsonStorage(keyValueStore, getUserPrefix(userId));
  }

  function saveSession({ id, phoneOrEmail }: Profile, { isExpired }: { isExpired: boolean }) {
    const session: StoredSession = { userId: id, contact: phoneOrEmail, isExpired };
    return storage.writeValue(SESSION_KEY, session);
  }

  async function startSession(storedAccount: StoredAccount): Promise<void> {
    const { account, startSync, close } = await loadAccount(
      services,
      createUserStorage(storedAccount.profile.id),
      storedAccount,
      () => void mutex.runExclusive(() => expireSession(account)),
    );
    startSync();
    const unlinkPreferences = await preferences.linkAccount(account);
    closeAccount = () => {
      closeAccount = undefined;
      unlinkPreferences();
      return close();
    };
    store.setState({ account, expiredContact: null });
  }

  async function endSession(expiredContact: string | null): Promise<void> {
    await closeAccount?.();
    backend.signOut().catch(ignoreActionError);
    store.setState({ account: null, expiredContact });
  }

  async function restoreSession(): Promise<void> {
    const session = await storage.readValue<StoredSession>(SESSION_KEY);
    if (!session) return;
    const stored = await createUserStorage(session.userId).readValue<StoredAccount>(ACCOUNT_KEY);
    if (stored && !session.isExpired) await startSession(stored);
    else store.setState({ expiredContact: session.contact });
  }

  async function expireSession(account: Account): Promise<void> {
    if (account !== store.getState().account) return;
    const { profile } = account.store.getState();
    await endSession(profile.phoneOrEmail);
    await saveSession(profile, { isExpired: true }).catch(ignoreActionError);
  }

  async function requestCode(contact: string) {
    assertOnline();
    const { locale } = preferences.store.getState();
    return backend.callFunction('requestCode', { contact, locale });
  }

  async function verifyCode(contact: string, code: string): Promise<void> {
    assertOnline();
    const { locale } = preferences.store.getState();
    const { token, profile } = await backend.callFunction('verifyCode', { contact, code, locale });
    await closeAccount?.();
    await backend.signIn(token);
    await eraseDeletedAccounts(services, profile);

    const userStorage = createUserStorage(profile.id);
    const previous = await userStorage.readValue<StoredAccount>(ACCOUNT_KEY);
    const storedAccount: StoredAccount = {
      profile: mergeDocument(previous?.profile, profile),
      isTripListDownloaded: previous?.isTripListDownloaded ?? false,
    };
    await userStorage.writeValue(ACCOUNT_KEY, storedAccount);
    await saveSession(profile, { isExpired: false });
    await startSession(storedAccount);
  }

  async function setPendingInviteCode(pendingInviteCode: string | null): Promise<void> {
    store.setState({ pendingInviteCode });
    if (pendingInviteCode === null) await storage.removeValues([PENDING_INVITE_KEY]);
    else await storage.writeValue(PENDING_INVITE_KEY, pendingInviteCode);
  }

  async function signOut(): Promise<void> {
    await storage.removeValues([SESSION_KEY]);
    await endSession(null);
  }

  async function deleteServerAccount(account: Account): Promise<void> {
    if (!(await backend.checkSession())) {
      await expireSession(account);
      throw new ActionError({ reason: 'signedOut' });
    }
    try {
      await backend.callFunction('deleteAccount', {});
    } catch (error) {
      // A session that ended during the call means that only the response was lost.
      if (await backend.checkSession()) throw error;
    }
  }

  async function deleteAccount(): Promise<void> {
    const { account } = store.getState();
    if (!account) throw new ActionError({ reason: 'signedOut' });
    assertOnline();
    await deleteServerAccount(account);
    await closeAccount?.();
    try {
      await eraseUserData(services, account.userId);
      await storage.removeValues([SESSION_KEY]);
    } finally {
      await endSession(null);
    }
  }

  const pendingInviteCode = await storage.readValue<string>(PENDING_INVITE_KEY);
  store.setState({ pendingInviteCode: pendingInviteCode ?? null });
  await mutex.runExclusive(restoreSession);
  const unsubscribeFromNetwork = network.subscribe((isConnected) => {
    isOnline = isConnected;
  });

  return {
    store,
    dispose: () => {
      unsubscribeFromNetwork();
      void closeAccount?.();
    },
  };
}
