import isEqual from 'lodash/isEqual';

import { shiftDate } from '../dates';
import { resolveParticipantId, type Roster } from '../roster';
import type { Activity, Settlement } from '../schemas/records';
import type { RecordByCollection } from '../schemas/revisions';
import type { HistoryCollection, HistoryEntry } from './entries';
import { listExpenseFields } from './expenseFields';
import { buildAmountValue, buildTextField, type Field, type FieldValue } from './fields';

/** A field that differs between two versions. An empty list means that the field has no value. */
export interface FieldChange extends Omit<Field, 'value'> {
  before: FieldValue[];
  after: FieldValue[];
}

function listSettlementFields(settlement: Settlement, roster: Roster): Field[] {
  const fromId = resolveParticipantId(roster, settlement.fromId);
  const toId = resolveParticipantId(roster, settlement.toId);
  return [
    { name: 'status', value: { type: 'option', option: settlement.status } },
    { name: 'amount', value: buildAmountValue(settlement.amountMinor, settlement.currency) },
    { name: 'payer', value: { type: 'participant', participantId: fromId } },
    { name: 'recipient', value: { type: 'participant', participantId: toId } },
    { name: 'method', value: { type: 'option', option: settlement.method } },
    buildTextField('upiReference', settlement.upiTxnRef),
  ];
}

function listActivityFields(activity: Activity): Field[] {
  const endDate = shiftDate(activity.dayId, activity.endDayOffset);
  return [
    buildTextField('title', activity.title),
    { name: 'date', value: { type: 'date', date: activity.dayId } },
    buildTextField('startTime', activity.startTime),
    buildTextField('endTime', activity.endTime),
    { name: 'endDate', value: activity.endDayOffset > 0 ? { type: 'date', date: endDate } : null },
    buildTextField('place', activity.place),
    { name: 'category', value: { type: 'category', category: activity.category } },
    buildTextField('notes', activity.notes),
  ];
}

const FIELD_LISTERS: {
  [C in HistoryCollection]: (record: RecordByCollection[C], roster: Roster) => Field[];
} = {
  expenses: listExpenseFields,
  settlements: listSettlementFields,
  activities: listActivityFields,
  days: (day) => [buildTextField('title', day.title)],
};

function diffRecords<C extends HistoryCollection>(
  collection: C,
  records: Record<'before' | 'after', RecordByCollection[C]>,
  roster: Roster,
): FieldChange[] {
  const changesByKey = new Map<string, FieldChange>();
  for (const side of ['before', 'after'] as const) {
    for (const { value, ...field } of FIELD_LISTERS[collection](records[side], roster)) {
      const key = [field.name, field.participantId].join('/');
      const change = changesByKey.get(key) ?? { ...field, before: [], after: [] };
      if (value) change[side].push(value);
      changesByKey.set(key, change);
    }
  }
  return [...changesByKey.values()].filter(({ before, after }) => !isEqual(before, after));
}

/** Returns what the author of `entry` changed. Empty for a new record and for a deletion. */
export function listEntryChanges<C extends HistoryCollection>(
  { collection, revision, base }: HistoryEntry<C>,
  roster: Roster,
): FieldChange[] {
  if (!base || revision.deleted) return [];
  return diffRecords<C>(collection, { before: base, after: revision }, roster);
}

/** Returns how the current version of the record differs from the version of `entry`. */
export function listChangesSince<C extends HistoryCollection>(
  { collection, revision, current }: HistoryEntry<C>,
  roster: Roster,
): FieldChange[] {
  return diffRecords<C>(collection, { before: revision, after: current }, roster);
}
