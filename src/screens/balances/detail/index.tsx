import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Screen } from '@/components/layout/Screen';
import { VirtualList } from '@/components/layout/VirtualList';
import { getUnavailableReason } from '@/domain/settling/availability';
import { useBottomInsets } from '@/hooks/useBottomInsets';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { BalancesUnavailable } from '../components/BalancesUnavailable';
import { BalanceLineRow } from './components/BalanceLineRow';
import { BalanceSummary } from './components/BalanceSummary';
import { useBalanceExplanation } from './hooks/useBalanceExplanation';

export function BalanceDetailScreen({ route }: ScreenProps<'BalanceDetail'>) {
  const { tripId, participantId, isCombined = false } = route.params;
  const { t } = useTranslation();
  const { edgeInset } = useBottomInsets();
  const tripData = useTrip(tripId);
  const balance = useBalanceExplanation(tripData, participantId, isCombined);
  const { lines } = balance;
  const unavailableReason = getUnavailableReason(tripData);

  return (
    <Screen title={t('balances.detail.title')}>
      {unavailableReason ? (
        <BalancesUnavailable reason={unavailableReason} />
      ) : (
        <VirtualList
          data={lines}
          keyExtractor={({ source }) => source.record.id}
          getItemType={({ source }) => source.type}
          renderItem={({ item: line, index }) => (
            <BalanceLineRow
              tripData={tripData}
              line={line}
              isFirst={index === 0}
              isLast={index === lines.length - 1}
            />
          )}
          ListHeaderComponent={
            <>
              <BalanceSummary tripData={tripData} balance={balance} />
              {lines.length > 0 && (
                <SectionHeading title={t('balances.detail.lines')} className="pb-2.5 pt-4" />
              )}
            </>
          }
          ListEmptyComponent={
            <EmptyState
              illustration="balances"
              title={t('balances.detail.emptyTitle')}
              message={t('balances.detail.emptyMessage')}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: edgeInset }}
        />
      )}
    </Screen>
  );
}
