import type { TFunction } from 'i18next';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { computeNetBalances } from '../balances';
import { resolveParticipantId } from '../roster';
import type { TripData } from '../tripData';
import { getAmountCell, type Row } from './csv';
import {
  createEntryFormatter,
  ENTRY_COLUMNS,
  type EntryCells,
  type GetName,
} from './statementEntries';

/** Lists the roster in join order, then any id that has a balance but no document. */
export function listParticipantIds({ roster, balances }: TripData): string[] {
  return union(
    roster.participants.map(({ id }) => id),
    [...balances.netBalances.keys()],
  );
}

/**
 * Returns a header and one row per expense and settlement, oldest first. Each participant has a
 * column with the row's effect on their balance, so the column sums to that balance.
 */
export function buildLedgerRows(t: TFunction, tripData: TripData, getName: GetName): Row[] {
  const { trip, roster, records } = tripData;
  const participantIds = listParticipantIds(tripData);
  const { formatExpense, formatSettlement } = createEntryFormatter(t, roster, getName);

  function buildEffectCells(effects: ReadonlyMap<string, number>): Row {
    const mergedEffects = new Map<string, number>();
    for (const [id, effectMinor] of effects) {
      const participantId = resolveParticipantId(roster, id);
      mergedEffects.set(participantId, (mergedEffects.get(participantId) ?? 0) + effectMinor);
    }
    return participantIds.map((id) => {
      const effectMinor = mergedEffects.get(id);
      return effectMinor === undefined ? null : getAmountCell(effectMinor, trip.currency);
    });
  }

  function buildEntry(
    { id, createdAt }: { id: string; createdAt: number },
    cells: EntryCells,
    effects: ReadonlyMap<string, number>,
  ) {
    const row = [
      ...ENTRY_COLUMNS.map((column) => cells[column] ?? null),
      ...buildEffectCells(effects),
    ];
    return { id, createdAt, date: cells.date, row };
  }

  const header = [
    ...ENTRY_COLUMNS.map((column) => t(`exporting.csv.columns.${column}`)),
    ...participantIds.map(getName),
  ];
  const entries = [
    ...records.expenses.map((expense) =>
      buildEntry(expense, formatExpense(expense), computeNetBalances([expense], [])),
    ),
    ...records.settlements.map((settlement) =>
      buildEntry(settlement, formatSettlement(settlement), computeNetBalances([], [settlement])),
    ),
  ];
  return [header, ...sortBy(entries, ['date', 'createdAt', 'id']).map(({ row }) => row)];
}
