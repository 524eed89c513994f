import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';
import { z } from 'zod';

import { Illustration } from '@/components/artwork/Illustration';
import { TextButton } from '@/components/common/TextButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormScreen } from '@/components/layout/FormScreen';
import { parseInviteCode } from '@/domain/invite';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

export function InviteEntryScreen({ navigation }: ScreenProps<'InviteEntry'>) {
  const { t } = useTranslation();
  const { textSharing } = useServices();
  const schema = z.object({
    inviteCode: z
      .string()
      .transform(parseInviteCode)
      .pipe(z.string(t('invite.join.invalidCode'))),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { inviteCode: '' } });
  const submitAction = useAsyncAction(
    form.handleSubmit(({ inviteCode }) => navigation.navigate('Join', { inviteCode })),
    'inline',
  );
  const pasteAction = useAsyncAction(async () =>
    form.setValue('inviteCode', await textSharing.readClipboard(), { shouldValidate: true }),
  );

  return (
    <FormScreen
      title={t('invite.join.title')}
      footer={<SubmitButton action={submitAction} label={t('invite.join.submit')} />}
    >
      <View className="items-center py-4">
        <Illustration name="invite" />
      </View>
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t('invite.join.codeLabel')}
        hint={t('invite.join.codeHint')}
        icon={LinkIcon}
        trailing={<TextButton label={t('invite.join.paste')} onPress={pasteAction.run} />}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitAction.run()}
      />
    </FormScreen>
  );
}
