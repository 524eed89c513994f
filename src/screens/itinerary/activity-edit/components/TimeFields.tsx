import { addHours } from 'date-fns/addHours';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { TextButton } from '@/components/common/TextButton';
import { FieldError } from '@/components/forms/FieldError';
import { PickerField } from '@/components/forms/PickerField';
import { getLocalTime, parseLocalDate } from '@/domain/dates';
import { useServices } from '@/hooks/useServices';
import { useSheet } from '@/hooks/useSheet';

import type { ActivityFormControl } from '../hooks/useActivityForm';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_DURATION_HOURS = 1;

export function TimeFields({ control }: { control: ActivityFormControl }) {
  const dayId = useWatch({ control, name: 'dayId' });
  const { field: start } = useController({
    control,
    name: 'startTime',
    rules: { deps: 'endTime' },
  });
  const { field: end, fieldState: endState } = useController({ control, name: 'endTime' });
  const initialStart = parseLocalDate(dayId, start.value ?? DEFAULT_START_TIME);
  const initialEnd =
    end.value === null
      ? addHours(initialStart, DEFAULT_DURATION_HOURS)
      : parseLocalDate(dayId, end.value);

  return (
    <View>
      <View className="flex-row gap-3">
        <TimeField
          name="startTime"
          value={start.value}
          initialPickerValue={initialStart}
          onChange={start.onChange}
        />
        <TimeField
          name="endTime"
          value={end.value}
          initialPickerValue={initialEnd}
          onChange={end.onChange}
        />
      </View>
      <FieldError message={endState.error?.message} />
    </View>
  );
}

interface TimeFieldProps {
  name: 'startTime' | 'endTime';
  value: string | null;
  initialPickerValue: Date;
  onChange: (time: string | null) => void;
}

function TimeField({ name, value, initialPickerValue, onChange }: TimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const picker = useSheet();
  const label = t(`itinerary.form.${name}.label`);

  return (
    <View className="flex-1">
      <PickerField
        label={label}
        valueText={value ?? t('itinerary.form.noTime')}
        isEmpty={value === null}
        onPress={picker.open}
      />
      {value !== null && (
        <TextButton
          label={t('itinerary.form.clear')}
          aria-label={t(`itinerary.form.${name}.clear`)}
          icon={XMarkIcon}
          onPress={() => onChange(null)}
          className="self-start px-1"
        />
      )}
      <DateTimePicker
        {...picker.controls}
        mode="time"
        title={label}
        initialValue={initialPickerValue}
        onPick={(instant) => onChange(getLocalTime(instant))}
      />
    </View>
  );
}
