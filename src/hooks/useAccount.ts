import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Account, AccountState } from '@/store/types';

import { useRequiredContext } from './useRequiredContext';

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in user's account. Only signed-in screens may call it. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useAccountState<T>(selector: (state: AccountState) => T): T {
  return useStore(useAccount().store, selector);
}
