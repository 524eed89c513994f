import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Typography } from '@/components/common/Typography';
import { BareInput } from '@/components/forms/BareInput';
import { CurrencySheet } from '@/components/forms/CurrencySheet';
import { FieldError } from '@/components/forms/FieldError';
import { getCurrencySymbol, type Currency } from '@/domain/currency';
import { suggestRate } from '@/domain/exchange';
import { useSheet } from '@/hooks/useSheet';

import type { ExpenseForm } from '../hooks/useExpenseForm';

const PLACEHOLDER = '0';
/** A longer amount is set smaller, to fit a 320-point screen. */
const MAX_DISPLAY_LENGTH = 7;

export function AmountInput({ form }: { form: ExpenseForm }) {
  const { t } = useTranslation();
  const currencySheet = useSheet();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'money.amountText' });
  const { currency } = form.values.money;
  const { trip, records } = form.tripData;
  const symbol = getCurrencySymbol(currency);
  const variant = value.length > MAX_DISPLAY_LENGTH ? 'title' : 'display';

  function changeCurrency(nextCurrency: Currency) {
    if (nextCurrency === currency) return;
    form.changeMoney({
      currency: nextCurrency,
      ...suggestRate(records.expenses, nextCurrency, trip.currency),
    });
  }

  return (
    <View className="items-center gap-1">
      <View className="max-w-full flex-row items-center justify-center">
        {symbol !== currency && (
          <Typography aria-hidden variant={variant}>
            {symbol}
          </Typography>
        )}
        <View className="min-h-14 min-w-11 shrink justify-center">
          {/* The hidden text gives the input the width of its content. */}
          <Typography aria-hidden variant={variant} numberOfLines={1} className="pr-3 opacity-0">
            {value || PLACEHOLDER}
          </Typography>
          <BareInput
            ref={ref}
            aria-label={t('common.amount')}
            variant={variant}
            value={value}
            onChangeText={onChange}
            placeholder={PLACEHOLDER}
            inputMode="decimal"
            autoFocus
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('title')}
            className="absolute inset-0 w-full py-0"
          />
        </View>
        <Chip
          kind="menu"
          label={currency}
          aria-label={t('common.fieldValue', { label: t('common.currency'), value: currency })}
          onPress={currencySheet.open}
          className="border-transparent bg-surface-inset px-3"
        />
      </View>
      <FieldError message={fieldState.error?.message} />
      <CurrencySheet
        {...currencySheet.controls}
        selectedValue={currency}
        onSelect={changeCurrency}
      />
    </View>
  );
}
