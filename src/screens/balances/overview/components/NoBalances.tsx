import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { TripData } from '@/domain/tripData';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomInsets } from '@/hooks/useBottomInsets';

export function NoBalances({ tripData: { trip, access } }: { tripData: TripData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { edgeInset } = useBottomInsets();

  return (
    <ScrollView contentContainerClassName="grow">
      <View className="grow px-4" style={{ paddingBottom: edgeInset }}>
        <EmptyState
          illustration="balances"
          title={t('balances.empty.title')}
          message={t('balances.empty.message')}
        >
          {access === 'active' && (
            <>
              <Button
                label={t('balances.empty.addExpense')}
                onPress={() => navigation.navigate('ExpenseEdit', { tripId: trip.id })}
              />
              <Button
                variant="secondary"
                label={t('payments.add')}
                onPress={() => navigation.navigate('SettlementEdit', { tripId: trip.id })}
              />
            </>
          )}
        </EmptyState>
      </View>
    </ScrollView>
  );
}
