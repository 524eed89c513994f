import { useTranslation } from 'react-i18next';

import type { Activity } from '@/domain/schemas/records';

import { useDeleteRecord } from './useDeleteRecord';

/** Returns a function that deletes an activity and offers Undo. */
export function useDeleteActivity(tripId: string) {
  const { t } = useTranslation();
  const deleteRecord = useDeleteRecord(tripId);
  return (activity: Activity) =>
    deleteRecord(
      { collection: 'activities', record: activity },
      t('itinerary.activity.deleted', { title: activity.title }),
    );
}
