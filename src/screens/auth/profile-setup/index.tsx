import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/artwork/Logo';
import { Typography } from '@/components/common/Typography';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormScreen } from '@/components/layout/FormScreen';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const form = useProfileForm();
  const submitAction = useAsyncAction(
    form.handleSubmit((changes) => actions.updateProfile(changes)),
    'inline',
  );

  return (
    <FormScreen
      exit="none"
      footer={<SubmitButton action={submitAction} label={t('common.continue')} />}
    >
      <Logo />
      <View className="gap-1 pb-3">
        <Typography role="heading" variant="title">
          {t('auth.profile.title')}
        </Typography>
        <Typography color="foregroundMuted">{t('auth.profile.message')}</Typography>
      </View>
      <ProfileFields form={form} onSubmit={submitAction.run} />
    </FormScreen>
  );
}
