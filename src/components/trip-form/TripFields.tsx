import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';

import { Typography } from '@/components/common/Typography';
import { CurrencySheet } from '@/components/forms/CurrencySheet';
import { FieldError } from '@/components/forms/FieldError';
import { FormTextField } from '@/components/forms/FormTextField';
import { PickerField } from '@/components/forms/PickerField';
import { countDays, type DateRange } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useSheet } from '@/hooks/useSheet';

import { CoverPicker } from './CoverPicker';
import { DateRangeCalendar } from './DateRangeCalendar';
import type { useTripForm } from './useTripForm';

interface TripFieldsProps {
  form: ReturnType<typeof useTripForm>;
  isCurrencyLocked?: boolean;
}

export function TripFields({
  form: { control, getValues },
  isCurrencyLocked = false,
}: TripFieldsProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const currencySheet = useSheet();
  const { field: dateRange, fieldState: dateRangeState } = useController({
    control,
    name: 'dateRange',
  });
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: cover } = useController({ control, name: 'coverId' });

  function changeDateRange(range: DateRange) {
    Keyboard.dismiss();
    dateRange.onChange(range);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('trips.form.nameLabel')}
        placeholder={t('trips.form.namePlaceholder')}
        autoFocus={getValues('name') === ''}
        returnKeyType="done"
      />
      <View className="gap-2">
        <View className="flex-row items-center justify-between gap-3">
          <Typography variant="label">{t('trips.form.datesLabel')}</Typography>
          <Typography
            variant="label"
            color={dateRange.value ? 'accent' : 'foregroundMuted'}
            className="shrink text-right"
          >
            {dateRange.value
              ? `${formatDateRange(dateRange.value)} · ${t('common.dayCount', { count: countDays(dateRange.value) })}`
              : t('trips.form.datesHint')}
          </Typography>
        </View>
        <FieldError message={dateRangeState.error?.message} />
        <DateRangeCalendar value={dateRange.value} onChange={changeDateRange} />
      </View>
      <CoverPicker value={cover.value} onChange={cover.onChange} />
      <PickerField
        label={t('common.currency')}
        valueText={`${t(`common.currencies.${currency.value}`)} · ${currency.value}`}
        icon={BanknotesIcon}
        isLocked={isCurrencyLocked}
        hint={t('trips.form.currencyLocked')}
        onPress={currencySheet.open}
      />
      <CurrencySheet
        {...currencySheet.controls}
        selectedValue={currency.value}
        onSelect={currency.onChange}
      />
    </>
  );
}
