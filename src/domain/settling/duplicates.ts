import { millisecondsInDay } from 'date-fns/constants';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { getSettlerId, type Roster } from '../roster';
import type { Settlement } from '../schemas/records';

export const DUPLICATE_WINDOW_MS = 3 * millisecondsInDay;

/** `settlements` have the same payer, payee and amount. */
function listRepeatedIds(settlements: readonly Settlement[]): string[] {
  const originals: { createdAt: number; recorderIds: Set<string> }[] = [];
  const repeatedIds: string[] = [];
  const candidates = sortBy(settlements, [({ status }) => status === 'pending', 'createdAt', 'id']);

  for (const { id, status, createdAt, createdBy } of candidates) {
    const original = originals.find(
      (entry) =>
        Math.abs(entry.createdAt - createdAt) <= DUPLICATE_WINDOW_MS &&
        (status === 'pending' || !entry.recorderIds.has(createdBy)),
    );
    if (original) {
      original.recorderIds.add(createdBy);
      repeatedIds.push(id);
    } else {
      originals.push({ createdAt, recorderIds: new Set([createdBy]) });
    }
  }
  return repeatedIds;
}

/**
 * Finds the settlements that repeat another's payer, payee and amount within
 * `DUPLICATE_WINDOW_MS`. Confirmed settlements with one `createdBy` are instalments, not repeats.
 * Of each pair it returns the pending one, or else the later one, so that every phone offers to
 * cancel the same record.
 */
export function findDuplicateIds(roster: Roster, settlements: readonly Settlement[]): string[] {
  const groups = groupBy(
    settlements.filter(({ status }) => status !== 'cancelled'),
    ({ fromId, toId, amountMinor }) =>
      `${getSettlerId(roster, fromId)}/${getSettlerId(roster, toId)}/${amountMinor}`,
  );
  return Object.values(groups).flatMap(listRepeatedIds);
}
