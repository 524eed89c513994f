import { useState } from 'react';

import { useTripForm, type TripFormOutput } from '@/components/trip-form/useTripForm';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormExit } from '@/hooks/useFormExit';

import { usePlanChanges } from './usePlanChanges';

export function useTripEditor({ trip }: TripData) {
  const { actions } = useAccount();
  const [initialTrip] = useState(trip);
  const form = useTripForm(initialTrip);
  const saveAndExit = useFormExit(form.formState.isDirty);
  const { requestPlanChanges, shiftPrompt, exclusionPrompt } = usePlanChanges(trip.id);

  async function saveTrip(details: TripFormOutput): Promise<boolean> {
    const changes = await requestPlanChanges({ previousRange: initialTrip, nextRange: details });
    if (changes === null) return false;
    await actions.updateTrip(trip.id, details);
    if (changes.length > 0) await actions.saveRecords(trip.id, changes);
    return true;
  }

  const submitAction = useAsyncAction(
    form.handleSubmit((details) => saveAndExit(() => saveTrip(details))),
    'inline',
  );

  return { form, submitAction, shiftPrompt, exclusionPrompt };
}
