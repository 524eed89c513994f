import { buildGuest, buildMember, buildTrip } from '@test/factories/documents';
import {
  buildExportedTrip,
  EMPTY_REVISION_LISTS,
  type ExportedTripOverrides,
} from '@test/factories/exportedTrip';
import {
  buildActivity,
  buildExpense,
  buildOriginalAmount,
  buildRevision,
  buildSettlement,
} from '@test/factories/records';

import { buildReceiptCount } from '../receipts';
import { buildArchiveJson, type Archive } from './archiveJson';
import { buildExportContent } from './exportContent';

function exportArchive(overrides: ExportedTripOverrides = {}): Archive {
  const content = buildExportContent([buildExportedTrip(overrides)]);
  return JSON.parse(buildArchiveJson(content, { exportedAt: 1_000, profile: null })) as Archive;
}

function exportTrip(overrides: ExportedTripOverrides) {
  return exportArchive(overrides).trips[0];
}

describe('buildArchiveJson', () => {
  it('states its format, version and time', () => {
    expect(exportArchive()).toMatchObject({
      format: 'kafila-export',
      formatVersion: 1,
      exportedAt: 1_000,
    });
  });

  it('holds every field of every collection', () => {
    const expense = buildExpense({
      expenseType: 'refund',
      coPayers: [{ userId: 'user-b', paidMinor: 10_000, originalPaidMinor: 16_000 }],
      splitMode: 'shares',
      weights: ['user-a', 'user-b', 'user-c'].map((userId) => ({ userId, weight: 2 })),
      originalAmount: buildOriginalAmount(),
    });
    const records = {
      days: [buildRevision({ id: '2027-03-14', title: 'ਮਨਾਲੀ' })],
      activities: [buildRevision(buildActivity())],
      expenses: [buildRevision(expense)],
      settlements: [buildRevision(buildSettlement())],
      receiptCounts: [buildRevision(buildReceiptCount(expense.id, 'device-a', 2))],
    };

    expect(exportTrip({ records })?.records).toEqual(records);
  });

  it('lists replaced edits and tombstones as history, oldest first', () => {
    const replaced = buildRevision(buildExpense({ id: 'dinner' }), { updatedAt: 1 });
    const current = buildRevision(buildExpense({ id: 'dinner' }), { updatedAt: 2 });
    const tombstone = buildRevision(buildExpense(), { updatedAt: 3, deleted: true });

    const trip = exportTrip({
      records: { ...EMPTY_REVISION_LISTS, expenses: [current] },
      revisions: { ...EMPTY_REVISION_LISTS, expenses: [tombstone, current, replaced] },
    });

    expect(trip?.history.expenses).toEqual([replaced, tombstone]);
  });

  it('keeps both documents of a merged guest', () => {
    const guests = [buildGuest({ id: 'guest-a', linkedUserId: 'user-a' })];
    const members = [buildMember({ claimedGuestId: 'guest-a' })];

    expect(exportTrip({ members, guests })).toMatchObject({ members, guests });
  });

  it('routes the balance of a guest through their delegate', () => {
    const trip = exportTrip({
      guests: [buildGuest({ id: 'guest-a', delegateId: 'user-b' })],
      expenses: [buildExpense({ participantIds: ['guest-a'] })],
    });

    expect(trip).toMatchObject({
      balances: [
        { participantId: 'user-a', netMinor: 90_000, settlerId: 'user-a' },
        { participantId: 'guest-a', netMinor: -90_000, settlerId: 'user-b' },
      ],
      transfers: [{ fromId: 'user-b', toId: 'user-a', amountMinor: 90_000 }],
    });
  });

  it('omits only the invite code from the trip document', () => {
    const trip = buildTrip();

    expect(exportTrip({ trip })?.trip).toEqual({ ...trip, inviteCode: undefined });
  });

  it('lists the unsynced records', () => {
    const trip = exportTrip({ unsyncedRecordIds: new Set(['dinner']) });

    expect(trip?.unsyncedRecordIds).toEqual(['dinner']);
  });

  it.each(['left', 'removed', 'deleted'] as const)('exports a copy with access %s', (access) => {
    expect(exportTrip({ access })?.access).toBe(access);
  });

  it.each([{ isDownloaded: false }, { isUpdateRequired: true }])(
    'only names a trip with %j',
    (state) => {
      const archive = exportArchive({ trip: buildTrip({ id: 'trip-a' }), ...state });

      expect(archive).toMatchObject({
        trips: [],
        omittedTrips: [{ id: 'trip-a', name: 'Spiti Valley' }],
      });
    },
  );
});
