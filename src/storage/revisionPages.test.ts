import times from 'lodash/times';

import { buildExpense, buildRevision } from '@test/factories/records';
import { FakeKeyValueStore } from '@test/fakes/fakeKeyValueStore';

import { JsonStorage } from './jsonStorage';
import { listPageKeys, PAGE_SIZE, RevisionPages } from './revisionPages';

const revisions = times(2 * PAGE_SIZE + 1, () => buildRevision(buildExpense()));

async function setUpPages() {
  const keyValueStore = new FakeKeyValueStore();
  const storage = new JsonStorage(keyValueStore, '');
  const pages = new RevisionPages(storage, 'trip-1', 'expenses');
  await pages.appendRevisions(revisions);

  async function readStoredRevisions() {
    const pageKeys = await listPageKeys(storage, 'trip-1');
    return new RevisionPages(storage, 'trip-1', 'expenses').readRevisions(pageKeys);
  }
  return { keyValueStore, pages, readStoredRevisions };
}

it('reads back every appended revision', async () => {
  const { readStoredRevisions } = await setUpPages();

  expect(await readStoredRevisions()).toEqual({ revisions, isComplete: true });
});

it('writes only the last page on an append', async () => {
  const { keyValueStore, pages } = await setUpPages();
  keyValueStore.clearLogs();

  await pages.appendRevisions([buildRevision(buildExpense())]);

  expect(keyValueStore.writeLog).toMatchObject([{ key: 'pages/trip-1/expenses/2' }]);
});

it('returns the other pages if one is unreadable', async () => {
  const { keyValueStore, readStoredRevisions } = await setUpPages();

  keyValueStore.entries.set('pages/trip-1/expenses/0', '[{');

  const expected = { revisions: revisions.slice(PAGE_SIZE), isComplete: false };
  expect(await readStoredRevisions()).toEqual(expected);
});
