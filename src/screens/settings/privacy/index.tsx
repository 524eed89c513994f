import { useTranslation } from 'react-i18next';
import ArrowTopRightOnSquareIcon from 'react-native-heroicons/outline/ArrowTopRightOnSquareIcon';
import CloudIcon from 'react-native-heroicons/outline/CloudIcon';
import DevicePhoneMobileIcon from 'react-native-heroicons/outline/DevicePhoneMobileIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import { BulletCard } from '@/components/common/BulletCard';
import { Button } from '@/components/common/Button';
import { ScrollScreen } from '@/components/layout/Screen';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { usePreferences } from '@/hooks/useStores';

const SECTIONS = [
  { key: 'phone', icon: DevicePhoneMobileIcon, tone: 'accent' },
  { key: 'server', icon: CloudIcon, tone: 'stay' },
  { key: 'access', icon: UsersIcon, tone: 'food' },
  { key: 'tracking', icon: ShieldCheckIcon, tone: 'sight' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { links, linkOrigin } = useServices();
  const locale = usePreferences((state) => state.locale);
  const policyAction = useAsyncAction(() => links.openUrl(`${linkOrigin}/privacy?lang=${locale}`));

  return (
    <ScrollScreen title={t('settings.privacy.title')}>
      {SECTIONS.map(({ key, icon, tone }) => (
        <BulletCard
          key={key}
          icon={icon}
          tone={tone}
          title={t(`settings.privacy.${key}.title`)}
          items={Object.values(t(`settings.privacy.${key}.items`, { returnObjects: true }))}
        />
      ))}
      <Button
        variant="secondary"
        icon={ArrowTopRightOnSquareIcon}
        label={t('settings.privacy.policy')}
        onPress={policyAction.run}
      />
    </ScrollScreen>
  );
}
