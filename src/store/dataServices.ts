import type { Backend } from '@/api/backend';
import type { ReceiptStore } from '@/device/receiptStore';
import type { AppLifecycle, NetworkMonitor } from '@/device/types';
import type { KeyValueStore } from '@/storage/keyValueStore';

/** The part of `Services` that the stores depend on. */
export interface DataServices {
  backend: Backend;
  keyValueStore: KeyValueStore;
  receiptStore: ReceiptStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  /** Returns a random UUID. */
  createId: () => string;
  /** Returns the phone's clock in milliseconds since the Unix epoch. */
  getNow: () => number;
  /** Returns the phone's language codes, most preferred first. */
  getLanguageCodes: () => string[];
}
