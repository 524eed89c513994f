import { useTranslation } from 'react-i18next';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

import { FormTextField } from '@/components/forms/FormTextField';

import type { useProfileForm } from './useProfileForm';

interface ProfileFieldsProps {
  form: ReturnType<typeof useProfileForm>;
  onSubmit: () => void;
}

export function ProfileFields({ form, onSubmit }: ProfileFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.profile.nameLabel')}
        icon={UserIcon}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('upiVpa')}
      />
      <FormTextField
        control={form.control}
        name="upiVpa"
        label={t('auth.profile.vpaLabel')}
        placeholder={t('auth.profile.vpaPlaceholder')}
        hint={t('auth.profile.vpaHint')}
        icon={BoltIcon}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
