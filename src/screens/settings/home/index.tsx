import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SectionHeading } from '@/components/common/SectionHeading';
import { Typography } from '@/components/common/Typography';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { useBottomInsets } from '@/hooks/useBottomInsets';

import { DataRows } from './components/DataRows';
import { LanguagePicker } from './components/LanguagePicker';
import { ProfileCard } from './components/ProfileCard';
import { ThemePicker } from './components/ThemePicker';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { floatingInset } = useBottomInsets();

  return (
    <HeroScreen
      header={
        <>
          <Typography role="heading" variant="title" color="onHeader" className="px-1">
            {t('trips.tabs.Settings')}
          </Typography>
          <ProfileCard />
        </>
      }
    >
      <ScrollView>
        <View className="gap-2 p-4" style={{ paddingBottom: floatingInset }}>
          <SectionHeading title={t('settings.language')} />
          <LanguagePicker />
          <SectionHeading title={t('settings.theme')} className="mt-2" />
          <ThemePicker />
          <SectionHeading title={t('settings.yourData')} className="mt-2" />
          <DataRows />
        </View>
      </ScrollView>
    </HeroScreen>
  );
}
