import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/domain/dates';

import { useDateFormatter } from './useDateFormatter';

/** Returns `12–18 Mar · 4 people`. */
export function useTripSubtitle(dateRange: DateRange, participantCount: number): string {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  return `${formatDateRange(dateRange)} · ${t('common.peopleCount', { count: participantCount })}`;
}
