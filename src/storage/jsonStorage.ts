import { Mutex } from 'async-mutex';

import { ActionError } from '@/domain/actionError';

import type { KeyValueStore } from './keyValueStore';

function parseJson<T>(text: string | null): T | undefined {
  try {
    return text === null ? undefined : (JSON.parse(text) as T);
  } catch {
    return undefined;
  }
}

function throwStorageError(cause: unknown): never {
  throw new ActionError({ reason: 'storageFailed' }, { cause });
}

/**
 * JSON values under one key prefix. Values are not validated, because only the app writes them.
 * Methods reject with the reason `storageFailed`.
 */
export class JsonStorage {
  private readonly writeMutex = new Mutex();
  private isClosed = false;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly prefix: string,
  ) {}

  async listKeys(keyPrefix = ''): Promise<string[]> {
    const keys = await this.keyValueStore.getAllKeys().catch(throwStorageError);
    return keys
      .filter((key) => key.startsWith(this.prefix + keyPrefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Resolves with undefined if the value is missing or unreadable. */
  async readValue<T>(key: string): Promise<T | undefined> {
    return parseJson<T>(await this.keyValueStore.getItem(this.prefix + key).catch(() => null));
  }

  /** Returns the readable values under `keyPrefix`, by the rest of their key. */
  async readValues<T>(keyPrefix: string): Promise<Map<string, T>> {
    const values = new Map<string, T>();
    const keys = (await this.listKeys(keyPrefix)).map((key) => this.prefix + key);
    if (keys.length === 0) return values;

    for (const [key, text] of await this.keyValueStore.multiGet(keys).catch(throwStorageError)) {
      const value = parseJson<T>(text);
      if (value !== undefined) values.set(key.slice(this.prefix.length + keyPrefix.length), value);
    }
    return values;
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeValues([[key, value]]);
  }

  /** Each entry is written atomically, but the list is not. */
  async writeValues(entries: readonly (readonly [string, unknown])[]): Promise<void> {
    if (entries.length === 0) return;
    await this.runWrite(() =>
      this.keyValueStore.multiSet(
        entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
      ),
    );
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.runWrite(() => this.keyValueStore.multiRemove(keys.map((key) => this.prefix + key)));
  }

  /** Rejects every write that has not started. Resolves when no write is in flight. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.writeMutex.waitForUnlock();
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.writeMutex
      .runExclusive(() => {
        if (this.isClosed) throw new Error(`storage with prefix ${this.prefix} is closed`);
        return write();
      })
      .catch(throwStorageError);
  }
}
