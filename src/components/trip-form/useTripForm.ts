import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createRequiredTextInput } from '@/components/forms/fieldSchemas';
import { DEFAULT_CURRENCY } from '@/domain/currency';
import { countDays } from '@/domain/dates';
import { MAX_TRIP_DAY_COUNT, MAX_TRIP_NAME_LENGTH } from '@/domain/limits';
import type { TripDetails } from '@/domain/schemas/documents';
import { COVER_IDS, currencySchema, dateSchema } from '@/domain/schemas/fields';

export type TripFormOutput = Omit<TripDetails, 'budgetMinor'>;

function createTripFormSchema(t: TFunction) {
  const rangeSchema = z.object(
    { startDate: dateSchema, endDate: dateSchema },
    t('trips.form.datesRequired'),
  );
  return z
    .object({
      name: createRequiredTextInput(t, MAX_TRIP_NAME_LENGTH, t('trips.form.nameRequired')),
      dateRange: rangeSchema
        .nullable()
        .pipe(
          rangeSchema.refine(
            (range) => countDays(range) <= MAX_TRIP_DAY_COUNT,
            t('trips.form.tooManyDays', { maxCount: MAX_TRIP_DAY_COUNT }),
          ),
        ),
      currency: currencySchema,
      coverId: z.enum(COVER_IDS),
    })
    .transform(({ dateRange, ...fields }): TripFormOutput => ({ ...fields, ...dateRange }));
}

/** The form state of a new trip, or of `trip` if it is given. */
export function useTripForm(trip?: TripDetails) {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(createTripFormSchema(t)),
    mode: 'onChange',
    defaultValues: {
      name: trip?.name ?? '',
      dateRange: trip ? { startDate: trip.startDate, endDate: trip.endDate } : null,
      currency: trip?.currency ?? DEFAULT_CURRENCY,
      coverId: trip?.coverId ?? 'mountains',
    },
  });
}
