import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripData } from '@/domain/tripData';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useParticipantNames } from '@/hooks/useParticipantNames';

export type HistoryContext = ReturnType<typeof useHistoryContext>;

/** Returns what history rows need from a trip. Its identity survives a change to the expenses. */
export function useHistoryContext({ trip, access, roster, records: { activities } }: TripData) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const names = useParticipantNames(roster);
  return useMemo(
    () => ({ t, dates, names, trip, access, roster, activities }),
    [t, dates, names, trip, access, roster, activities],
  );
}
