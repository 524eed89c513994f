import { useTranslation } from 'react-i18next';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { useSignOut } from '../hooks/useSignOut';

export function DataRows() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  const chevron = <Icon glyph={ChevronRightIcon} size={16} color="foregroundMuted" />;

  return (
    <ListCard>
      <ListRow
        icon={ArrowDownTrayIcon}
        title={t('exporting.title')}
        trailing={chevron}
        onPress={() => navigation.navigate('Export', {})}
      />
      <ListRow
        icon={ShieldCheckIcon}
        title={t('settings.privacy.title')}
        trailing={chevron}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={ArrowRightStartOnRectangleIcon}
        title={t('settings.signOut.label')}
        trailing={chevron}
        onPress={signOut}
      />
      <ListRow
        icon={TrashIcon}
        color="error"
        title={t('settings.deletion.label')}
        trailing={chevron}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListCard>
  );
}
