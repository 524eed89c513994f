import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/domain/dates';

import { useDateFormatter } from './useDateFormatter';

/** Returns `12–18 Mar · 4 people`. */
export function useTripSubtitle(dateRange: DateRange, participantCount: number): string {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  // A no-break space keeps the count on the same line as its noun.
  const peopleText = t('common.peopleCount', { count: participantCount }).replace(' ', '\u00A0');
  return `${formatDateRange(dateRange)} · ${peopleText}`;
}
