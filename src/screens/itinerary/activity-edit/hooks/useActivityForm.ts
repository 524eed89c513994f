import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createOptionalTextInput, createRequiredTextInput } from '@/components/forms/fieldSchemas';
import { checkActivityTimes } from '@/domain/itinerary/activityTimes';
import { MAX_NOTES_LENGTH, MAX_PLACE_LENGTH, MAX_TITLE_LENGTH } from '@/domain/limits';
import { activitySchema, type Activity } from '@/domain/schemas/records';

export type ActivityFormControl = ReturnType<typeof useActivityForm>['control'];
export type ActivityFormOutput = Omit<Activity, 'id' | 'createdBy'>;

function createActivityFormSchema(t: TFunction) {
  const { category, dayId, startTime, endTime, endDayOffset } = activitySchema.shape;
  return z
    .object({
      title: createRequiredTextInput(t, MAX_TITLE_LENGTH, t('itinerary.form.titleRequired')),
      category,
      dayId,
      startTime,
      endTime,
      endDayOffset,
      place: createOptionalTextInput(t, MAX_PLACE_LENGTH),
      notes: createOptionalTextInput(t, MAX_NOTES_LENGTH),
    })
    .superRefine((fields, context) => {
      const errorCode = checkActivityTimes(fields);
      if (errorCode === null) return;
      const message = t(`itinerary.form.timeErrors.${errorCode}`);
      context.addIssue({ code: 'custom', path: ['endTime'], message });
    });
}

/** The form state of `activity`, or of a new activity on `defaultDayId`. */
export function useActivityForm(activity: Activity | undefined, defaultDayId: string) {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(createActivityFormSchema(t)),
    mode: 'onChange',
    defaultValues: {
      title: activity?.title ?? '',
      category: activity?.category ?? 'sight',
      dayId: activity?.dayId ?? defaultDayId,
      startTime: activity?.startTime ?? null,
      endTime: activity?.endTime ?? null,
      endDayOffset: activity?.endDayOffset ?? 0,
      place: activity?.place ?? '',
      notes: activity?.notes ?? '',
    },
  });
}
