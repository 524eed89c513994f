import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { ReceiptPhoto } from '@/domain/receipts';

import { compressPhoto } from './compressPhoto';

/** Receipt photos in the app's own storage. Nothing here is uploaded. */
export interface ReceiptStore {
  /** Stores a compressed copy of the photo at `uri`. */
  save: (uri: string) => Promise<ReceiptPhoto>;
  /** Returns the photo's local URI, or null if the file is missing. */
  get: (id: string) => string | null;
  remove: (id: string) => void;
}

const DIRECTORY_NAME = 'receipts';

/** The URI is derived on each use because the iOS container path changes on an app update. */
function getReceiptFile(id: string): File {
  return new File(Paths.document, DIRECTORY_NAME, `${id}.jpg`);
}

export const receiptStore: ReceiptStore = {
  async save(uri) {
    const { uri: compressedUri, width, height } = await compressPhoto(uri);
    const id = randomUUID();
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(compressedUri).move(getReceiptFile(id));
    // The picker leaves its full-size copy in the cache directory.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    return { id, width, height };
  },
  get(id) {
    const file = getReceiptFile(id);
    return file.exists ? file.uri : null;
  },
  remove(id) {
    const file = getReceiptFile(id);
    if (file.exists) file.delete();
  },
};
