import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { LOCALES } from '@/domain/schemas/fields';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePreferences } from '@/hooks/useStores';
import { LANGUAGE_NAMES } from '@/i18n/createI18n';

export function LanguageChips() {
  const currentLocale = usePreferences((state) => state.locale);
  const localeAction = useAsyncAction(usePreferences((state) => state.setLocale));

  return (
    <View role="radiogroup" className="flex-row gap-2">
      {LOCALES.map((locale) => (
        <Chip
          key={locale}
          kind="choice"
          label={LANGUAGE_NAMES[locale]}
          isSelected={locale === currentLocale}
          onPress={() => localeAction.run(locale)}
          className="grow px-1"
        />
      ))}
    </View>
  );
}
