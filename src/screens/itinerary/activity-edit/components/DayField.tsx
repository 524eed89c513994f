import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';

import { PickerField } from '@/components/forms/PickerField';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import { isDateInRange } from '@/domain/dates';
import { buildItineraryDays } from '@/domain/itinerary/itineraryDays';
import type { TripData } from '@/domain/tripData';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useSheet } from '@/hooks/useSheet';
import { formatDayHeading } from '@/i18n/planText';

import type { ActivityFormControl } from '../hooks/useActivityForm';

interface DayFieldProps {
  control: ActivityFormControl;
  tripData: TripData;
}

export function DayField({ control, tripData: { trip, records } }: DayFieldProps) {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormatter();
  const sheet = useSheet();
  const { field } = useController({ control, name: 'dayId' });
  const choices = buildItineraryDays(trip, { days: records.days, activities: [] }).map((day) => ({
    value: day.date,
    label: formatLongDate(day.date),
    subtitle: formatDayHeading(t, day),
  }));

  return (
    <>
      <PickerField
        label={t('itinerary.form.dayLabel')}
        valueText={formatLongDate(field.value)}
        icon={CalendarIcon}
        hint={isDateInRange(field.value, trip) ? undefined : t('itinerary.day.outside')}
        onPress={sheet.open}
      />
      <ChoiceSheet
        {...sheet.controls}
        title={t('itinerary.form.dayLabel')}
        choices={choices}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
