import { createContext } from 'react';
import { useStore } from 'zustand';

import type { PreferencesState, SessionState, Stores } from '@/store/types';

import { useRequiredContext } from './useRequiredContext';

export const StoresContext = createContext<Stores | null>(null);

export function usePreferences<T>(selector: (state: PreferencesState) => T): T {
  return useStore(useRequiredContext(StoresContext, 'StoresContext').preferences, selector);
}

export function useSession<T>(selector: (state: SessionState) => T): T {
  return useStore(useRequiredContext(StoresContext, 'StoresContext').session, selector);
}
