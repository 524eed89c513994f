import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import DevicePhoneMobileIcon from 'react-native-heroicons/outline/DevicePhoneMobileIcon';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/forms/FieldError';
import { FormTextField } from '@/components/forms/FormTextField';
import { detectChannel, formatContactAddress } from '@/domain/contact';
import { useSession } from '@/hooks/useStores';

import { useContactForm } from '../hooks/useContactForm';

const DEFAULT_CALLING_CODE = '+91';

export function ContactForm() {
  const { t } = useTranslation();
  const expiredContact = useSession((state) => state.expiredContact);
  const hasPendingInvite = useSession((state) => state.pendingInviteCode !== null);
  const { control, submitAction } = useContactForm(formatContactAddress(expiredContact ?? ''));
  const contactText = useWatch({ control, name: 'contact' });
  const isEmail = detectChannel(contactText) === 'email';

  return (
    <View className="gap-3">
      {expiredContact !== null && (
        <Banner icon={ClockIcon} message={t('errors.action.signedOut')} />
      )}
      {hasPendingInvite && (
        <Banner tone="accent" icon={LinkIcon} message={t('auth.pendingInvite')} />
      )}
      <FormTextField
        control={control}
        name="contact"
        label={t('auth.contactLabel')}
        icon={isEmail ? EnvelopeIcon : DevicePhoneMobileIcon}
        prefix={isEmail || contactText.includes('+') ? undefined : DEFAULT_CALLING_CODE}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitAction.run()}
      />
      <FieldError message={submitAction.errorMessage} />
      <Button
        label={t('auth.sendCode')}
        isPending={submitAction.isPending}
        onPress={submitAction.run}
      />
    </View>
  );
}
