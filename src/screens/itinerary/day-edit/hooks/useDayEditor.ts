import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createOptionalTextInput } from '@/components/forms/fieldSchemas';
import { MAX_TITLE_LENGTH } from '@/domain/limits';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormExit } from '@/hooks/useFormExit';

export function useDayEditor({ trip, records }: TripData, dayId: string) {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const [baseRevision] = useState(() => records.days.find(({ id }) => id === dayId));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ title: createOptionalTextInput(t, MAX_TITLE_LENGTH) })),
    mode: 'onChange',
    defaultValues: { title: baseRevision?.title ?? '' },
  });
  const { isDirty } = formState;
  const saveAndExit = useFormExit(isDirty);

  async function saveTitle(title: string | null) {
    if (!isDirty) return;
    await actions.saveRecords(trip.id, [
      {
        collection: 'days',
        record: { id: dayId, title },
        baseRevisionId: baseRevision?.revisionId ?? null,
      },
    ]);
  }

  const submitAction = useAsyncAction(
    () => handleSubmit(({ title }) => saveAndExit(() => saveTitle(title)))(),
    'inline',
  );

  return { control, submitAction };
}
