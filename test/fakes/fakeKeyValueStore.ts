import type { KeyValueStore } from '@/storage/keyValueStore';

/** An in-memory AsyncStorage. Like the real one on iOS, it writes a list one key at a time. */
export class FakeKeyValueStore implements KeyValueStore {
  readonly readLog: string[] = [];
  readonly writeLog: { key: string; byteCount: number }[] = [];
  /** While true, every write rejects. A removal still succeeds. */
  isFull = false;
  /** Called before each key is written or removed. An error that it throws fails the operation. */
  onBeforeMutation: ((key: string) => void) | undefined;

  constructor(readonly entries = new Map<string, string>()) {}

  getAllKeys() {
    return Promise.resolve([...this.entries.keys()]);
  }

  getItem(key: string) {
    this.readLog.push(key);
    return Promise.resolve(this.entries.get(key) ?? null);
  }

  multiGet(keys: string[]) {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  async setItem(key: string, value: string) {
    await this.beginMutation(key);
    if (this.isFull) throw new Error(`no space left to write key ${key}`);
    this.writeLog.push({ key, byteCount: Buffer.byteLength(value) });
    this.entries.set(key, value);
  }

  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async removeItem(key: string) {
    await this.beginMutation(key);
    this.entries.delete(key);
  }

  async multiRemove(keys: string[]) {
    for (const key of keys) await this.removeItem(key);
  }

  clearLogs(): void {
    this.readLog.length = 0;
    this.writeLog.length = 0;
  }

  private beginMutation(key: string): Promise<void> {
    return Promise.resolve().then(() => this.onBeforeMutation?.(key));
  }
}
