import type { TFunction } from 'i18next';
import keyBy from 'lodash/keyBy';

import { getSettlerId, type Roster } from '../roster';
import type { Trip } from '../schemas/documents';
import { listPersonTotals, sumSpending } from '../spending/totals';
import type { TripData } from '../tripData';
import { getAmountCell, serializeRows, type Row } from './csv';
import { joinTripNames, type ExportContent } from './exportContent';
import type { GetName } from './statementEntries';
import { buildLedgerRows, listParticipantIds } from './statementLedger';

interface StatementOptions {
  t: TFunction;
  createNames: (roster: Roster) => { getName: GetName };
}

const BLANK_ROW: Row = [];

function buildOmissionRows(t: TFunction, omittedTrips: readonly Trip[]): Row[] {
  if (omittedTrips.length === 0) return [];
  const tripNames = joinTripNames(omittedTrips);
  return [[t('exporting.csv.notice'), t('exporting.warnings.omitted', { tripNames })]];
}

function buildOverviewRows(t: TFunction, tripData: TripData): Row[] {
  const { trip, access, records, unsyncedRecordIds } = tripData;
  const rows: Row[] = [
    [t('exporting.csv.trip'), trip.name],
    [t('trips.form.datesLabel'), trip.startDate, trip.endDate],
    [t('common.currency'), trip.currency],
    [t('exporting.csv.total'), getAmountCell(sumSpending(records.expenses), trip.currency)],
  ];
  const noticeLabel = t('exporting.csv.notice');
  if (access !== 'active') rows.push([noticeLabel, t('exporting.csv.readOnly')]);
  if (unsyncedRecordIds.size > 0) rows.push([noticeLabel, t('exporting.csv.unsynced')]);
  return rows;
}

function buildBalanceRows(t: TFunction, tripData: TripData, getName: GetName): Row[] {
  const { trip, roster, records, balances } = tripData;
  const totalsById = keyBy(listPersonTotals(records.expenses, roster), 'participantId');
  const getCell = (amountMinor = 0) => getAmountCell(amountMinor, trip.currency);
  const header = [
    t('exporting.csv.person'),
    t('exporting.csv.paid'),
    t('exporting.csv.share'),
    t('exporting.csv.balance'),
    t('exporting.csv.settler'),
    t('exporting.csv.combinedBalance'),
  ];
  const rows = listParticipantIds(tripData).map((id): Row => {
    const settlerId = getSettlerId(roster, id);
    return [
      getName(id),
      getCell(totalsById[id]?.paidMinor),
      getCell(totalsById[id]?.shareMinor),
      getCell(balances.netBalances.get(id)),
      getName(settlerId),
      settlerId === id ? getCell(balances.settlerBalances.get(id)) : null,
    ];
  });
  return [header, ...rows];
}

function buildTransferRows(t: TFunction, { trip, balances }: TripData, getName: GetName): Row[] {
  if (balances.transfers.length === 0) return [];
  return [
    [t('exporting.csv.debtor'), t('exporting.csv.creditor'), t('common.amount')],
    ...balances.transfers.map(({ fromId, toId, amountMinor }) => [
      getName(fromId),
      getName(toId),
      getAmountCell(amountMinor, trip.currency),
    ]),
  ];
}

/** Builds a spreadsheet statement of each trip. `docs/exports.md` describes the format. */
export function buildStatementCsv(
  { trips, omittedTrips }: ExportContent,
  { t, createNames }: StatementOptions,
): string {
  const tripTables = trips.flatMap((tripData) => {
    const { getName } = createNames(tripData.roster);
    return [
      buildOverviewRows(t, tripData),
      buildBalanceRows(t, tripData, getName),
      buildTransferRows(t, tripData, getName),
      buildLedgerRows(t, tripData, getName),
    ];
  });
  const tables = [buildOmissionRows(t, omittedTrips), ...tripTables];
  return serializeRows(
    tables.filter((rows) => rows.length > 0).flatMap((rows) => [...rows, BLANK_ROW]),
  );
}
