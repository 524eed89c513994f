import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import { twJoin } from 'tailwind-merge';

import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { playSelectionHaptic } from '@/device/haptics';
import { LOCALES, type Locale } from '@/domain/schemas/fields';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePreferences } from '@/hooks/useStores';
import { LANGUAGE_NAMES } from '@/i18n/createI18n';

export function LanguagePicker() {
  const { t } = useTranslation();
  const currentLocale = usePreferences((state) => state.locale);
  const localeAction = useAsyncAction(usePreferences((state) => state.setLocale));

  function chooseLocale(locale: Locale) {
    playSelectionHaptic();
    localeAction.run(locale);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('settings.language')}
      className="flex-row flex-wrap gap-2"
    >
      {LOCALES.map((locale) => {
        const isSelected = locale === currentLocale;
        return (
          <PressableScale
            key={locale}
            role="radio"
            aria-checked={isSelected}
            accessibilityLanguage={locale}
            onPress={() => chooseLocale(locale)}
            className={twJoin(
              'min-h-[54px] grow basis-[45%] flex-row items-center gap-2 rounded-2xl border px-4',
              isSelected ? 'border-accent bg-accent-tint' : 'border-border bg-surface',
            )}
          >
            <Typography
              weight="medium"
              color={isSelected ? 'accent' : 'foreground'}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="flex-1"
            >
              {LANGUAGE_NAMES[locale]}
            </Typography>
            {isSelected && <Icon glyph={CheckCircleIcon} color="accent" />}
          </PressableScale>
        );
      })}
    </View>
  );
}
