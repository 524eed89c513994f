import { getEntryAction, type HistoryEntry } from '@/domain/history/entries';
import {
  listChangesSince,
  listEntryChanges,
  type FieldChange,
} from '@/domain/history/fieldChanges';
import type { FieldValue } from '@/domain/history/fields';
import { formatAmountMinor } from '@/domain/money';
import { formatPercent } from '@/domain/percent';

import type { HistoryContext } from './useHistoryContext';

export type ChangeText = Record<'label' | 'before' | 'after', string>;

function formatValue({ t, dates, names, activities }: HistoryContext, value: FieldValue): string {
  switch (value.type) {
    case 'text':
      return value.text;
    case 'amount':
      return formatAmountMinor(value.amountMinor, value.currency);
    case 'rate':
      return `1 ${value.baseCurrency} = ${value.rate} ${value.quoteCurrency}`;
    case 'participant':
      return names.getLabel(value.participantId);
    case 'contribution':
      return `${names.getLabel(value.participantId)} ${formatAmountMinor(value.amountMinor, value.currency)}`;
    case 'date':
      return dates.formatMediumDate(value.date);
    case 'category':
      return t(`common.categories.${value.category}`);
    case 'activity':
      return (
        activities.find(({ id }) => id === value.activityId)?.title ?? t('history.values.deleted')
      );
    case 'shareCount':
      return t('history.values.shareCount', { count: value.count });
    case 'percent':
      return formatPercent(value.basisPoints);
    case 'option':
      return t(`history.options.${value.option}`);
  }
}

function formatValues(context: HistoryContext, values: readonly FieldValue[]): string {
  if (values.length === 0) return context.t('history.values.none');
  return values.map((value) => formatValue(context, value)).join(' + ');
}

function getFieldLabel({ t, names }: HistoryContext, { name, participantId = '' }: FieldChange) {
  if (name !== 'share') return t(`history.fields.${name}`);
  return names.isUser(participantId)
    ? t('history.fields.userShare')
    : t('history.fields.share', { name: names.getName(participantId) });
}

function formatChange(context: HistoryContext, change: FieldChange): ChangeText {
  return {
    label: getFieldLabel(context, change),
    before: formatValues(context, change.before),
    after: formatValues(context, change.after),
  };
}

/** Returns who did what as a sentence, and one detail for each field that the sentence omits. */
export function describeEntry(context: HistoryContext, entry: HistoryEntry) {
  const { t, names, roster } = context;
  const author = names.isUser(entry.revision.authorId) ? 'byUser' : 'byOther';
  const name = names.getName(entry.revision.authorId);
  const action = getEntryAction(entry);
  const changes = listEntryChanges(entry, roster);
  const amountChange = action === 'edited' && changes.find((change) => change.name === 'amount');

  const headline: string = amountChange
    ? t(`history.${author}.changedAmount`, { name, ...formatChange(context, amountChange) })
    : t(`history.${author}.${action}`, { name });
  const details: string[] = changes
    .filter((change) => change !== amountChange)
    .map((change) => t('history.fieldChange', formatChange(context, change)));
  return { headline, details };
}

/** Returns the differences between the version of `entry` (before) and the current one (after). */
export function describeChangesSince(context: HistoryContext, entry: HistoryEntry): ChangeText[] {
  const { t, roster } = context;
  const { revision, current } = entry;
  const changes = listChangesSince(entry, roster).map((change) => formatChange(context, change));
  if (revision.deleted === current.deleted) return changes;

  const deletionChange = {
    label: t('history.fields.status'),
    before: t(`history.values.${revision.deleted ? 'deleted' : 'kept'}`),
    after: t(`history.values.${current.deleted ? 'deleted' : 'kept'}`),
  };
  return [deletionChange, ...changes];
}
