import { useTranslation } from 'react-i18next';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function NoTrips() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration="trips"
      title={t('trips.list.empty.title')}
      message={t('trips.list.empty.message')}
    >
      <Button
        icon={PlusIcon}
        label={t('trips.list.empty.create')}
        onPress={() => navigation.navigate('TripCreate')}
      />
      <Button
        variant="secondary"
        label={t('trips.list.empty.join')}
        onPress={() => navigation.navigate('InviteEntry')}
      />
    </EmptyState>
  );
}
