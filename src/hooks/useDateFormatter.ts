import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/domain/dates';
import { createDateFormatter, type DateFormatter } from '@/i18n/dateFormatter';

import { useServices } from './useServices';

export function useDateFormatter(): DateFormatter {
  const { t } = useTranslation();
  const today = getLocalDate(useServices().getNow());
  return useMemo(() => createDateFormatter(t, today), [t, today]);
}
