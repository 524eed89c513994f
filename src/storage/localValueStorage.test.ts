import { FakeKeyValueStore } from '@test/fakes/fakeKeyValueStore';

import { JsonStorage } from './jsonStorage';
import { createLocalValueKey, LocalValueStorage } from './localValueStorage';

const accountKey = createLocalValueKey<number>('count');
const tripKey = createLocalValueKey<number>('count', 'trip-1');
const otherTripKey = createLocalValueKey<number>('count', 'trip-10');

async function setUpValues() {
  const keyValueStore = new FakeKeyValueStore();
  const storage = new JsonStorage(keyValueStore, 'user/');
  return { keyValueStore, storage, values: await LocalValueStorage.load(storage) };
}

it('loads a stored value', async () => {
  const { storage, values } = await setUpValues();

  await values.setValue(tripKey, 3);

  expect((await LocalValueStorage.load(storage)).getValue(tripKey)).toBe(3);
});

it('applies concurrent updates one after the other', async () => {
  const { values } = await setUpValues();
  const incrementCount = () => values.updateValue(accountKey, (count = 0) => count + 1);

  await Promise.all([incrementCount(), incrementCount()]);

  expect(values.getValue(accountKey)).toBe(2);
});

it('keeps the previous value if a write fails', async () => {
  const { keyValueStore, values } = await setUpValues();
  await values.setValue(accountKey, 1);
  keyValueStore.isFull = true;

  await expect(values.setValue(accountKey, 2)).rejects.toThrow('storageFailed');

  expect(values.getValue(accountKey)).toBe(1);
});

it('writes nothing once its storage is closed', async () => {
  const { keyValueStore, storage, values } = await setUpValues();
  await storage.close();

  await expect(values.setValue(accountKey, 1)).rejects.toThrow('storageFailed');

  expect(keyValueStore.entries.size).toBe(0);
});

it('removes the values of one trip only', async () => {
  const { values } = await setUpValues();
  const keys = [accountKey, tripKey, otherTripKey];
  for (const key of keys) await values.setValue(key, 1);

  await values.removeTripValues('trip-1');

  expect(keys.map((key) => values.getValue(key))).toEqual([1, undefined, 1]);
});
