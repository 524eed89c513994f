import type { TFunction } from 'i18next';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';

import { CATEGORY_GLYPHS } from '@/components/common/CategoryIcon';
import type { Glyph } from '@/components/common/Icon';
import type { RecordVersion } from '@/domain/history/entries';
import { formatAmountMinor } from '@/domain/money';
import type { DateFormatter } from '@/i18n/dateFormatter';
import type { ParticipantNames } from '@/i18n/participantNames';
import type { Tone } from '@/theme/tokens';

export interface RecordDescription {
  title: string;
  /** What the record is, such as "Refund" or "Plan for 14 Mar". */
  kind: string;
  amount?: string;
  icon: Glyph;
  tone: Tone;
}

export interface RecordTextContext {
  t: TFunction;
  dates: DateFormatter;
  /** Undefined while the record's trip is not loaded. */
  names: ParticipantNames | undefined;
}

export function describeRecord(
  { t, dates, names }: RecordTextContext,
  { collection, record }: RecordVersion,
): RecordDescription {
  switch (collection) {
    case 'expenses':
      return {
        title: record.title,
        kind: t(`history.options.${record.expenseType}`),
        amount: formatAmountMinor(record.amountMinor, record.currency),
        icon: CATEGORY_GLYPHS[record.category],
        tone: record.category,
      };
    case 'settlements': {
      const kind = t(`history.kinds.${record.status}`);
      const parties = names && {
        fromName: names.getName(record.fromId),
        toName: names.getName(record.toId),
      };
      return {
        title: parties ? t('history.paymentTitle', parties) : kind,
        kind,
        amount: formatAmountMinor(record.amountMinor, record.currency),
        icon: BanknotesIcon,
        tone: record.status === 'confirmed' ? 'credit' : 'other',
      };
    }
    case 'activities':
      return {
        title: record.title,
        kind: t('history.kinds.activity', { date: dates.formatShortDate(record.dayId) }),
        icon: CATEGORY_GLYPHS[record.category],
        tone: record.category,
      };
    case 'days':
      return {
        title: record.title ?? dates.formatLongDate(record.id),
        kind: t('history.kinds.day', { date: dates.formatShortDate(record.id) }),
        icon: CalendarDaysIcon,
        tone: 'accent',
      };
  }
}
