import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import MoonIcon from 'react-native-heroicons/outline/MoonIcon';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { PickerField } from '@/components/forms/PickerField';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import { shiftDate } from '@/domain/dates';
import { listEndDayOffsets } from '@/domain/itinerary/activityTimes';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useSheet } from '@/hooks/useSheet';
import { useColors } from '@/theme/ThemeProvider';

import type { ActivityFormControl } from '../hooks/useActivityForm';

interface EndDayFieldsProps {
  control: ActivityFormControl;
  tripEndDate: string;
}

export function EndDayFields({ control, tripEndDate }: EndDayFieldsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatLongDate } = useDateFormatter();
  const sheet = useSheet();
  const dayId = useWatch({ control, name: 'dayId' });
  const { field } = useController({ control, name: 'endDayOffset', rules: { deps: 'endTime' } });
  const endDayOffset = field.value;
  const endsLater = endDayOffset > 0;
  const choices = listEndDayOffsets({ dayId, endDayOffset }, tripEndDate).map((dayOffset) => ({
    value: dayOffset,
    label: formatLongDate(shiftDate(dayId, dayOffset)),
    subtitle: t('itinerary.form.nightCount', { count: dayOffset }),
  }));

  return (
    <>
      <Card className="rounded-2xl border-border py-0">
        <ListRow
          title={t('itinerary.form.endsLater')}
          subtitle={t('itinerary.form.endsLaterHint')}
          role="switch"
          aria-checked={endsLater}
          onPress={() => field.onChange(endsLater ? 0 : 1)}
          trailing={
            <View aria-hidden className="pointer-events-none">
              <Switch
                value={endsLater}
                trackColor={{ false: colors.border, true: colors.accent }}
                thumbColor={colors.white}
              />
            </View>
          }
        />
      </Card>
      {endsLater && (
        <PickerField
          label={t('itinerary.form.endDayLabel')}
          valueText={formatLongDate(shiftDate(dayId, endDayOffset))}
          icon={MoonIcon}
          onPress={sheet.open}
        />
      )}
      <ChoiceSheet
        {...sheet.controls}
        title={t('itinerary.form.endDayLabel')}
        choices={choices}
        selectedValue={endDayOffset}
        onSelect={field.onChange}
      />
    </>
  );
}
