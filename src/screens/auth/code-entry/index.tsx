import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { OtpInputRef } from 'react-native-otp-entry';

import { Button } from '@/components/common/Button';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { FieldError } from '@/components/forms/FieldError';
import { Screen } from '@/components/layout/Screen';
import { formatContactAddress } from '@/domain/contact';
import { SIGN_IN_CODE_LENGTH } from '@/domain/schemas/callables';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useStores';
import type { ScreenProps } from '@/navigation/routes';

import { CodeInput } from './components/CodeInput';
import { ResendControl } from './components/ResendControl';

export function CodeEntryScreen({ navigation, route }: ScreenProps<'CodeEntry'>) {
  const { contact, resendAt } = route.params;
  const { t } = useTranslation();
  const inputRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const verifyAction = useAsyncAction(
    useSession((state) => state.verifyCode),
    'inline',
  );

  function changeCode(text: string) {
    // A seventh digit leaves the code unchanged and must not spend another attempt.
    if (text === code) return;
    setCode(text);
    verifyAction.clearError();
    if (text.length === SIGN_IN_CODE_LENGTH) verifyAction.run(contact, text);
  }

  function handleResent(nextResendAt: number) {
    navigation.setParams({ resendAt: nextResendAt });
    inputRef.current?.setValue('');
  }

  return (
    <Screen>
      <KeyboardAwareScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-5 py-4">
          <View>
            <Typography role="heading" variant="title">
              {t('auth.code.title')}
            </Typography>
            <View className="flex-row items-center gap-2">
              <Typography color="foregroundMuted" className="shrink">
                {t('auth.code.sentTo', { contact: formatContactAddress(contact) })}
              </Typography>
              <TextButton label={t('auth.code.change')} onPress={() => navigation.goBack()} />
            </View>
          </View>
          <CodeInput
            ref={inputRef}
            hasError={verifyAction.errorMessage !== undefined}
            onChange={changeCode}
          />
          <FieldError message={verifyAction.errorMessage} />
          <Button
            label={t('common.continue')}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH}
            isPending={verifyAction.isPending}
            onPress={() => verifyAction.run(contact, code)}
            className="mt-3"
          />
          <ResendControl
            key={resendAt}
            contact={contact}
            resendAt={resendAt}
            onResent={handleResent}
          />
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
