import { useTranslation } from 'react-i18next';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

import { FormTextField } from '@/components/forms/FormTextField';
import { VpaField } from '@/components/forms/VpaField';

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
      <VpaField
        control={form.control}
        name="upiVpa"
        hint={t('auth.profile.vpaHint')}
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
