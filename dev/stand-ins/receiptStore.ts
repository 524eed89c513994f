import { randomUUID } from 'expo-crypto';

import { compressPhoto } from '@/device/compressPhoto';
import type { ReceiptStore } from '@/device/receiptStore';

const KEY_PREFIX = 'receipt-file/';

async function readAsDataUrl(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  const reader = new FileReader();
  reader.readAsDataURL(blob);
  return new Promise((resolve) => {
    reader.onload = () => resolve(reader.result as string);
  });
}

/** Keeps each photo in localStorage as a data URL. */
export const receiptStore: ReceiptStore = {
  async save(uri) {
    const { uri: compressedUri, width, height } = await compressPhoto(uri);
    const id = randomUUID();
    localStorage.setItem(KEY_PREFIX + id, await readAsDataUrl(compressedUri));
    return { id, width, height };
  },
  get: (id) => localStorage.getItem(KEY_PREFIX + id),
  remove: (id) => localStorage.removeItem(KEY_PREFIX + id),
};
