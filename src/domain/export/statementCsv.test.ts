import Papa from 'papaparse';

import { createI18n } from '@/i18n/createI18n';
import { createParticipantNames } from '@/i18n/participantNames';
import { buildGuest, buildMember, buildTrip } from '@test/factories/documents';
import { buildExportedTrip, type ExportedTripOverrides } from '@test/factories/exportedTrip';
import { buildExpense, buildSettlement } from '@test/factories/records';

import { parseLocalDate } from '../dates';
import type { Locale } from '../schemas/fields';
import { buildExportContent } from './exportContent';
import { buildStatementCsv } from './statementCsv';
import { ENTRY_COLUMNS } from './statementEntries';

function exportRows(trips: ExportedTripOverrides[], locale: Locale = 'en'): string[][] {
  const { t } = createI18n(locale);
  const csv = buildStatementCsv(buildExportContent(trips.map(buildExportedTrip)), {
    t,
    createNames: (roster) => createParticipantNames(t, roster, 'user-a'),
  });
  return Papa.parse<string[]>(csv, { delimiter: ',' }).data;
}

describe('buildStatementCsv', () => {
  it('keeps a Gurmukhi trip name, a name with quotes and a formula title as text', () => {
    const rows = exportRows([
      {
        trip: buildTrip({ name: 'ਮਨਾਲੀ' }),
        guests: [buildGuest({ displayName: 'Chacha, "Sr"' })],
        expenses: [buildExpense({ title: '=1+1' })],
      },
    ]);

    expect(rows.flat()).toEqual(expect.arrayContaining(['ਮਨਾਲੀ', 'Chacha, "Sr"', "'=1+1"]));
  });

  it('has no formula cell when every name, title and note is a formula', () => {
    const formula = '=1+1\n=2+2';
    const rows = exportRows([
      {
        trip: buildTrip({ name: formula }),
        members: ['user-a', 'user-b'].map((userId) =>
          buildMember({ userId, displayName: formula }),
        ),
        expenses: [buildExpense({ title: formula, notes: formula })],
        settlements: [buildSettlement({ upiTxnRef: formula })],
      },
    ]);

    expect(rows.flat().filter((cell) => cell.startsWith('='))).toEqual([]);
  });

  it("puts nothing but ledger entries in a participant's column", () => {
    const settlement = buildSettlement({ createdAt: parseLocalDate('2027-03-15').getTime() });

    const rows = exportRows([{ expenses: [buildExpense()], settlements: [settlement] }]);

    expect(rows.flatMap((row) => row[ENTRY_COLUMNS.length] ?? [])).toEqual(['Asha', '600', '-300']);
  });

  it('subtracts refunds from the trip total and ignores settlements', () => {
    const expenses = [buildExpense(), buildExpense({ expenseType: 'refund', amountMinor: 15_050 })];

    const rows = exportRows([{ expenses, settlements: [buildSettlement()] }]);

    expect(rows).toContainEqual(['Trip total', '749.5']);
  });

  describe('with a guest whom Rohan settles for', () => {
    const trip = {
      guests: [buildGuest({ id: 'guest-a', displayName: 'Dadi', delegateId: 'user-b' })],
      expenses: [buildExpense({ participantIds: ['user-a', 'user-b', 'guest-a'] })],
    };

    it.each([
      ['what the payer paid, shares and is owed', ['Asha', '900', '300', '600', 'Asha', '600']],
      ["the guest's own balance and settler", ['Dadi', '0', '300', '-300', 'Rohan', '']],
      ["the settler's combined balance", ['Rohan', '0', '300', '-300', 'Rohan', '-600']],
      ['one transfer for both', ['Rohan', 'Asha', '600']],
    ])('states %s', (_description, expectedRow) => {
      expect(exportRows([trip])).toContainEqual(expectedRow);
    });
  });

  it('gives each trip its own currency and total', () => {
    const rows = exportRows([
      { expenses: [buildExpense()] },
      {
        trip: buildTrip({ currency: 'JPY' }),
        expenses: [buildExpense({ currency: 'JPY', amountMinor: 1_000 })],
      },
    ]);

    expect(rows.filter(([label]) => label === 'Currency' || label === 'Trip total')).toEqual([
      ['Currency', 'INR'],
      ['Trip total', '900'],
      ['Currency', 'JPY'],
      ['Trip total', '1000'],
    ]);
  });

  it.each<[string, ExportedTripOverrides]>([
    ['Read-only copy. Later changes may be missing.', { access: 'removed' }],
    ['Includes changes that haven’t synced yet.', { unsyncedRecordIds: new Set(['dinner']) }],
    ['Not fully on this phone, so left out of the export: Spiti Valley', { isDownloaded: false }],
  ])('adds the note %j', (expectedNote, trip) => {
    expect(exportRows([trip])).toContainEqual(['Note', expectedNote]);
  });

  it('translates its labels', () => {
    expect(exportRows([{}], 'bn')[0]).toEqual(['ট্রিপ', 'Spiti Valley']);
  });
});
