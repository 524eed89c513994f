import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/AddButton';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { VirtualList } from '@/components/layout/VirtualList';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { getUnavailableReason } from '@/domain/settling/availability';
import { useBottomInsets } from '@/hooks/useBottomInsets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { BalancesUnavailable } from '../components/BalancesUnavailable';
import { PaymentCard } from '../components/PaymentCard';
import { useDuplicateIds } from '../hooks/useDuplicateIds';
import { useSortedSettlements } from './hooks/useSortedSettlements';

export function PaymentsScreen({ navigation, route }: ScreenProps<'Payments'>) {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const { floatingInset } = useBottomInsets();
  const tripData = useTrip(tripId);
  const duplicateIds = useDuplicateIds(tripData);
  const settlements = useSortedSettlements(tripData.records.settlements);
  const unavailableReason = getUnavailableReason(tripData);

  if (unavailableReason) {
    return (
      <Screen title={t('payments.title')}>
        <BalancesUnavailable reason={unavailableReason} />
      </Screen>
    );
  }

  return (
    <Screen title={t('payments.title')}>
      <SyncBanner className="mx-4 mb-3" />
      <VirtualList
        animationTrigger={settlements}
        data={settlements}
        keyExtractor={(settlement) => settlement.id}
        renderItem={({ item: settlement }) => (
          <PaymentCard
            tripData={tripData}
            settlement={settlement}
            isDuplicate={duplicateIds.has(settlement.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="balances"
            title={t('payments.list.emptyTitle')}
            message={t('payments.list.emptyMessage')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: floatingInset }}
      />
      {tripData.access === 'active' && (
        <AddButton
          label={t('payments.add')}
          onPress={() => navigation.navigate('SettlementEdit', { tripId })}
        />
      )}
    </Screen>
  );
}
