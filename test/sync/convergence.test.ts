import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';

import { computeNetBalances } from '@/domain/balances';
import type { Revision } from '@/domain/schemas/revisions';

import type { FakeServer } from '../fakes/fakeServer';
import { installFakeTimers, setOnline, type FakePhone } from './scenario';
import { runSchedule, scheduleArbitrary, TRIP_ID } from './simulation';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 50);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 5_000;

/** Implements last write wins independently of the app's merge. */
function getExpectedRecords<R extends Revision>(revisions: R[]): R[] {
  const orderedRevisions = sortBy(revisions, ['updatedAt', 'revisionId']);
  const newestById = new Map(orderedRevisions.map((revision) => [revision.id, revision]));
  return [...newestById.values()].filter((revision) => !revision.deleted);
}

function expectSameRevisions(actual: readonly Revision[], expected: readonly Revision[]) {
  expect(sortBy(actual, 'revisionId')).toEqual(sortBy(expected, 'revisionId'));
}

function expectEachSaveOnce(server: FakeServer, savedTitles: string[]) {
  const titles = [
    ...server.readRevisions(TRIP_ID, 'expenses'),
    ...server.readRevisions(TRIP_ID, 'activities'),
  ].map((revision) => revision.title);

  expect(titles).toEqual(expect.arrayContaining(savedTitles));
  expect(titles).toEqual(uniq(titles));
}

async function expectServerState(phone: FakePhone, server: FakeServer) {
  const summary = phone.getSummary(TRIP_ID);
  const { records, revisions, balances } = await phone.actions.readTrip(TRIP_ID);

  for (const collection of ['expenses', 'activities'] as const) {
    const serverRevisions = server.readRevisions(TRIP_ID, collection);
    expectSameRevisions(revisions[collection], serverRevisions);
    expectSameRevisions(records[collection], getExpectedRecords(serverRevisions));
  }
  const expectedNetMinor = computeNetBalances(records.expenses, []).get(phone.account.userId) ?? 0;
  expect(summary?.netMinor).toBe(expectedNetMinor);
  expect(sum([...balances.netBalances.values()])).toBe(0);
  expect(phone.state.outbox).toEqual([]);
}

it(
  'delivers every saved revision to every phone exactly once, under any schedule of faults',
  async () => {
    const convergence = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      installFakeTimers();

      const { server, phones, savedTitles } = await runSchedule(schedule);

      expectEachSaveOnce(server, savedTitles);
      for (const phone of phones) {
        await expectServerState(phone, server);
        // The same state must come from storage alone.
        await setOnline(phone, false);
        await phone.restartApp();
        await expectServerState(phone, server);
      }
    });

    await fc.assert(convergence, { numRuns: SCHEDULE_COUNT, seed: SEED });
  },
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
