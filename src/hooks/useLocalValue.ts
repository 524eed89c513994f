import { useStore } from 'zustand';

import { selectLocalValue, type LocalValueKey } from '@/storage/localValueStorage';

import { useAccount } from './useAccount';

/** Subscribes to a value that is stored on this phone only. Write it through `localValues`. */
export function useLocalValue<T>(key: LocalValueKey<T>): T | undefined {
  return useStore(useAccount().localValues.store, (values) => selectLocalValue(values, key));
}
