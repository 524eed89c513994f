import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';
import BuildingLibraryIcon from 'react-native-heroicons/outline/BuildingLibraryIcon';

import { Chip } from '@/components/common/Chip';
import { Typography } from '@/components/common/Typography';
import { FormTextField } from '@/components/forms/FormTextField';
import type { Currency } from '@/domain/currency';
import type { Settlement } from '@/domain/schemas/records';
import { isUpiCurrency } from '@/domain/settling/upi';

import type { SettlementForm } from '../hooks/useSettlementForm';

const METHOD_OPTIONS = [
  { method: 'cash', icon: BanknotesIcon },
  { method: 'upi', icon: BoltIcon },
  { method: 'other', icon: BuildingLibraryIcon },
] as const;

interface MethodFieldsProps {
  form: SettlementForm;
  currency: Currency;
  onSubmit: () => void;
}

/** The method, and the optional reference of a UPI payment. */
export function MethodFields({ form, currency, onSubmit }: MethodFieldsProps) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'method' });
  const options = METHOD_OPTIONS.filter(
    ({ method }) => method !== 'upi' || isUpiCurrency(currency),
  );

  function selectMethod(method: Settlement['method']) {
    field.onChange(method);
    if (method !== 'upi') form.resetField('upiTxnRef');
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('payments.form.method')} className="gap-2">
        <Typography variant="label">{t('payments.form.method')}</Typography>
        <View className="flex-row flex-wrap gap-2">
          {options.map(({ method, icon }) => (
            <Chip
              key={method}
              kind="choice"
              icon={icon}
              label={t(`payments.methods.${method}`)}
              isSelected={method === field.value}
              onPress={() => selectMethod(method)}
              className="grow"
            />
          ))}
        </View>
      </View>
      {field.value === 'upi' && (
        <FormTextField
          control={form.control}
          name="upiTxnRef"
          label={t('payments.reference.label')}
          hint={t('payments.reference.hint')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => onSubmit()}
        />
      )}
    </>
  );
}
