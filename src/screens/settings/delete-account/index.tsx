import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import { Banner } from '@/components/common/Banner';
import { BulletCard } from '@/components/common/BulletCard';
import { Button } from '@/components/common/Button';
import { ScrollScreen } from '@/components/layout/Screen';
import { useAccountState } from '@/hooks/useAccount';
import { useSyncOnMount } from '@/hooks/useSyncOnMount';
import type { ScreenProps } from '@/navigation/routes';

import { OpenBalances } from './components/OpenBalances';
import { useAccountDeletion } from './hooks/useAccountDeletion';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const isOnline = useAccountState((state) => state.isOnline);
  const unsyncedCount = useAccountState((state) => state.outbox.length);
  const { requestDeletion, isDeleting } = useAccountDeletion();
  useSyncOnMount();

  return (
    <ScrollScreen title={t('settings.deletion.title')}>
      <OpenBalances />
      <BulletCard
        icon={TrashIcon}
        tone="error"
        title={t('settings.deletion.removed.title')}
        items={Object.values(t('settings.deletion.removed.items', { returnObjects: true }))}
      />
      <BulletCard
        icon={UsersIcon}
        tone="accent"
        title={t('settings.deletion.retained.title')}
        items={Object.values(t('settings.deletion.retained.items', { returnObjects: true }))}
      />
      <View className="mt-auto gap-3">
        {unsyncedCount > 0 && (
          <Banner
            icon={ExclamationTriangleIcon}
            message={t('settings.deletion.unsynced', { count: unsyncedCount })}
          />
        )}
        {!isOnline && <Banner icon={SignalSlashIcon} message={t('settings.deletion.offline')} />}
        <Button
          variant="secondary"
          icon={ArrowDownTrayIcon}
          label={t('settings.deletion.exportFirst')}
          isDisabled={isDeleting}
          onPress={() => navigation.navigate('Export', {})}
        />
        <Button
          variant="destructive"
          label={t(isDeleting ? 'settings.deletion.pending' : 'settings.deletion.label')}
          isDisabled={!isOnline}
          isPending={isDeleting}
          onPress={requestDeletion}
        />
      </View>
    </ScrollScreen>
  );
}
