import { FirebaseError, type FirebaseApp } from 'firebase/app';
import {
  AuthErrorCodes,
  getAuth,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';

import type { AuthApi } from './backend';
import { awaitResponse } from './requests';

const TRANSIENT_ERROR_CODES: readonly string[] = [
  AuthErrorCodes.NETWORK_REQUEST_FAILED,
  AuthErrorCodes.TIMEOUT,
  AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER,
  AuthErrorCodes.QUOTA_EXCEEDED,
  AuthErrorCodes.INTERNAL_ERROR,
];

export function createAuthApi(app: FirebaseApp): AuthApi {
  const auth = getAuth(app);

  async function refreshToken(): Promise<boolean> {
    await auth.authStateReady();
    if (!auth.currentUser) return false;
    try {
      await auth.currentUser.getIdToken(true);
      return true;
    } catch (error) {
      if (error instanceof FirebaseError && !TRANSIENT_ERROR_CODES.includes(error.code)) {
        return false;
      }
      throw error;
    }
  }

  return {
    signIn: async (token) => {
      await awaitResponse(signInWithCustomToken(auth, token));
    },
    signOut: () => awaitResponse(signOut(auth)),
    subscribeToUserId: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    checkSession: () => awaitResponse(refreshToken()),
  };
}
