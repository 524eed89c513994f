import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Logo } from '@/components/artwork/Logo';
import { TripCover } from '@/components/artwork/TripCover';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { FocusedStatusBar } from '@/components/layout/FocusedStatusBar';
import { useBottomInsets } from '@/hooks/useBottomInsets';

import { ContactForm } from './components/ContactForm';
import { LanguageChips } from './components/LanguageChips';

/** Keeps the field's error and the Send code button above the keyboard. */
const KEYBOARD_OFFSET = 140;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { edgeInset } = useBottomInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <FocusedStatusBar isOnDarkBackground />
      <View className="grow bg-hero">
        <View className="-mb-4 min-h-40 grow">
          <TripCover coverId="mountains" className="absolute inset-0" />
        </View>
        <View className="gap-2 px-6 pb-5">
          <View className="flex-row items-center gap-3">
            <Logo />
            <Typography variant="title" color="onHeader">
              {t('common.appName')}
            </Typography>
          </View>
          <Typography role="heading" variant="headline" color="onHeader">
            {t('auth.tagline')}
          </Typography>
        </View>
        <View
          className="gap-5 rounded-t-[28px] bg-background px-5 pt-5"
          style={{ paddingBottom: edgeInset + 8 }}
        >
          <LanguageChips />
          <ContactForm />
          <View className="flex-row items-center justify-center gap-1.5">
            <Icon glyph={LockClosedIcon} size={16} color="foregroundMuted" />
            <Typography variant="detail" color="foregroundMuted" className="shrink">
              {t('auth.privacyNote')}
            </Typography>
          </View>
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}
