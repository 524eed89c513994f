import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormScreen } from '@/components/layout/FormScreen';
import { showToast } from '@/components/overlays/toast';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContactLabel } from '@/hooks/useContactLabel';
import { useFormExit } from '@/hooks/useFormExit';

export function ProfileEditScreen() {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const contact = useContactLabel();
  const form = useProfileForm();
  const saveAndExit = useFormExit(form.formState.isDirty);
  const submitAction = useAsyncAction(
    form.handleSubmit((changes) =>
      saveAndExit(async () => {
        await actions.updateProfile(changes);
        showToast({ message: t('settings.profile.saved') });
      }),
    ),
    'inline',
  );

  return (
    <FormScreen title={t('settings.editProfile')} footer={<SubmitButton action={submitAction} />}>
      <ProfileFields form={form} onSubmit={submitAction.run} />
      <Card className="mt-2">
        <Typography variant="label" color="foregroundMuted">
          {t('settings.profile.contactLabel')}
        </Typography>
        <Typography weight="medium">{contact}</Typography>
      </Card>
      <Typography variant="detail" color="foregroundMuted" className="px-1">
        {t('settings.profile.visibility')}
      </Typography>
    </FormScreen>
  );
}
