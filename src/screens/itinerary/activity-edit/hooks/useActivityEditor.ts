import { StackActions, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { clampDate } from '@/domain/itinerary/reschedule';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteActivity } from '@/hooks/useDeleteActivity';
import { useFormExit } from '@/hooks/useFormExit';
import { useServices } from '@/hooks/useServices';
import type { RootStackParams } from '@/navigation/routes';

import { useActivityForm, type ActivityFormOutput } from './useActivityForm';

export function useActivityEditor(
  { trip, records }: TripData,
  params: RootStackParams['ActivityEdit'],
) {
  const { userId, actions } = useAccount();
  const { createId } = useServices();
  const deleteActivity = useDeleteActivity(trip.id);
  const [activityId] = useState(() => params.activityId ?? createId());
  const currentRevision = records.activities.find(({ id }) => id === activityId);
  const [baseRevision] = useState(currentRevision);
  const form = useActivityForm(baseRevision, clampDate(params.dayId ?? trip.startDate, trip));
  const { isDirty } = form.formState;
  const saveAndExit = useFormExit(isDirty);

  async function saveActivity(fields: ActivityFormOutput) {
    // Saving an unchanged form would overwrite an edit that arrived while it was open.
    if (currentRevision && !isDirty) return;
    const record = { ...fields, id: activityId, createdBy: baseRevision?.createdBy ?? userId };
    await actions.saveRecords(trip.id, [
      { collection: 'activities', record, baseRevisionId: baseRevision?.revisionId },
    ]);
  }

  const submitAction = useAsyncAction(
    (exitAction?: NavigationAction) =>
      form.handleSubmit((fields) => saveAndExit(() => saveActivity(fields), exitAction))(),
    'inline',
  );
  const deleteAction = useAsyncAction(async () => {
    if (currentRevision) await saveAndExit(() => deleteActivity(currentRevision));
  });

  return {
    form,
    activityId,
    isNew: !baseRevision,
    isDeletable: Boolean(baseRevision && currentRevision),
    isDeletedElsewhere: Boolean(baseRevision) && !currentRevision && !deleteAction.isPending,
    submitAction,
    deleteAction,
    saveAndAddExpense: () =>
      submitAction.run(StackActions.replace('ExpenseEdit', { tripId: trip.id, activityId })),
  };
}
