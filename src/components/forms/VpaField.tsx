import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** An optional UPI ID. Autofill is off, because it would offer e-mail addresses. */
export function VpaField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.profile.vpaLabel')}
      placeholder={t('auth.profile.vpaPlaceholder')}
      icon={BoltIcon}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
