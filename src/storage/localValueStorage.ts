import { Mutex } from 'async-mutex';
import pickBy from 'lodash/pickBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JsonStorage } from './jsonStorage';
import { LOCAL_VALUE_PREFIX } from './storageKeys';

export interface LocalValueKey<T> {
  readonly path: string;
  /** Never set. It carries the type of the value. */
  readonly valueType?: T;
}

export type LocalValues = Readonly<Record<string, unknown>>;

function getScopePrefix(tripId?: string): string {
  return tripId === undefined ? 'account/' : `trips/${tripId}/`;
}

/** `T` must survive a JSON round trip. A value with a `tripId` is removed with that trip. */
export function createLocalValueKey<T>(name: string, tripId?: string): LocalValueKey<T> {
  return { path: getScopePrefix(tripId) + name };
}

export function selectLocalValue<T>(values: LocalValues, key: LocalValueKey<T>): T | undefined {
  return values[key.path] as T | undefined;
}

/**
 * One user's values that never leave the phone. A write reaches `store` once it is stored, and
 * rejects with the reason `storageFailed` otherwise.
 */
export class LocalValueStorage {
  readonly store: StoreApi<LocalValues>;
  private readonly mutex = new Mutex();

  private constructor(
    private readonly storage: JsonStorage,
    values: LocalValues,
  ) {
    this.store = createStore(() => values);
  }

  static async load(storage: JsonStorage): Promise<LocalValueStorage> {
    const values = await storage.readValues(LOCAL_VALUE_PREFIX);
    return new LocalValueStorage(storage, Object.fromEntries(values));
  }

  getValue<T>(key: LocalValueKey<T>): T | undefined {
    return selectLocalValue(this.store.getState(), key);
  }

  setValue<T>(key: LocalValueKey<T>, value: NoInfer<T>): Promise<void> {
    return this.updateValue(key, () => value);
  }

  /** Calls `getNextValue` after every earlier write, so concurrent updates are not lost. */
  updateValue<T>(
    key: LocalValueKey<T>,
    getNextValue: (value: T | undefined) => NoInfer<T>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const value = getNextValue(this.getValue(key));
      await this.storage.writeValue(LOCAL_VALUE_PREFIX + key.path, value);
      this.store.setState({ [key.path]: value });
    });
  }

  removeValue(key: LocalValueKey<unknown>): Promise<void> {
    return this.removeMatches((path) => path === key.path);
  }

  removeTripValues(tripId: string): Promise<void> {
    return this.removeMatches((path) => path.startsWith(getScopePrefix(tripId)));
  }

  private removeMatches(isMatch: (path: string) => boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const values = this.store.getState();
      const paths = Object.keys(values).filter(isMatch);
      await this.storage.removeValues(paths.map((path) => LOCAL_VALUE_PREFIX + path));
      const remainingValues = pickBy(values, (_value, path) => !isMatch(path));
      this.store.setState(remainingValues, true);
    });
  }
}
