import { useTranslation } from 'react-i18next';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import PlusCircleIcon from 'react-native-heroicons/outline/PlusCircleIcon';

import { ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import type { TripData } from '@/domain/tripData';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function PaymentLinks({ tripData, className }: { tripData: TripData; className?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { trip, access, records } = tripData;
  const pendingCount = records.settlements.filter(({ status }) => status === 'pending').length;
  const chevron = <Icon glyph={ChevronRightIcon} size={16} color="foregroundMuted" />;

  return (
    <ListCard className={className}>
      <ListRow
        icon={BanknotesIcon}
        title={t('payments.title')}
        subtitle={
          pendingCount > 0 ? t('payments.pendingCount', { pendingCount }) : t('payments.subtitle')
        }
        trailing={chevron}
        onPress={() => navigation.navigate('Payments', { tripId: trip.id })}
      />
      {access === 'active' && (
        <ListRow
          icon={PlusCircleIcon}
          title={t('payments.add')}
          subtitle={t('payments.addHint')}
          trailing={chevron}
          onPress={() => navigation.navigate('SettlementEdit', { tripId: trip.id })}
        />
      )}
    </ListCard>
  );
}
