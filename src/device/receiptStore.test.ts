import { File, Paths } from 'expo-file-system';

import { compressPhoto } from './compressPhoto';
import { receiptStore } from './receiptStore';

jest.mock('./compressPhoto', () => ({ compressPhoto: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));

/** Saves a picked photo on the in-memory file system of the Expo preset. */
async function savePickedPhoto() {
  const pickedFile = new File(Paths.cache, 'picked.jpg');
  const compressedFile = new File(Paths.cache, 'compressed.jpg');
  pickedFile.write('full size');
  compressedFile.write('compressed');
  jest
    .mocked(compressPhoto)
    .mockResolvedValue({ uri: compressedFile.uri, width: 1200, height: 1600 });
  return { pickedFile, photo: await receiptStore.save(pickedFile.uri) };
}

describe('receiptStore', () => {
  it('stores the compressed photo in the documents directory', async () => {
    const { photo } = await savePickedPhoto();

    expect(await new File(Paths.document, 'receipts', `${photo.id}.jpg`).text()).toBe('compressed');
  });

  it('derives the URI from the id', async () => {
    const { photo } = await savePickedPhoto();

    expect(receiptStore.get(photo.id)).toMatch(new RegExp(`/receipts/${photo.id}.jpg$`));
  });

  it("deletes the picker's temporary copy", async () => {
    const { pickedFile } = await savePickedPhoto();

    expect(pickedFile.exists).toBe(false);
  });

  it('returns null for a removed photo', async () => {
    const { photo } = await savePickedPhoto();

    receiptStore.remove(photo.id);

    expect(receiptStore.get(photo.id)).toBeNull();
  });

  it('ignores the removal of a missing photo', () => {
    expect(() => receiptStore.remove('missing')).not.toThrow();
  });
});
