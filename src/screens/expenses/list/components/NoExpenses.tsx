import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChartPieIcon from 'react-native-heroicons/outline/ChartPieIcon';

import { EmptyState } from '@/components/common/EmptyState';
import { TextButton } from '@/components/common/TextButton';
import { formatAmountMinor } from '@/domain/money';
import { canEditBudget } from '@/domain/spending/budget';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';

function getMessageKey({ access, isDownloaded }: TripData) {
  if (access !== 'active') return 'readOnlyMessage';
  return isDownloaded ? 'message' : 'notDownloadedMessage';
}

export function NoExpenses({ tripData }: { tripData: TripData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useAccount();
  const { id: tripId, budgetMinor, currency } = tripData.trip;
  const messageKey = getMessageKey(tripData);

  return (
    <View className="grow px-3 pt-3">
      <EmptyState
        illustration="expenses"
        title={t(
          messageKey === 'notDownloadedMessage'
            ? 'expenses.empty.notDownloadedTitle'
            : 'expenses.empty.title',
        )}
        message={t(`expenses.empty.${messageKey}`)}
      >
        {budgetMinor !== null && (
          <TextButton
            icon={ChartPieIcon}
            label={t('common.fieldValue', {
              label: t('spending.budget.title'),
              value: formatAmountMinor(budgetMinor, currency),
            })}
            onPress={() => navigation.navigate('Spending', { tripId })}
          />
        )}
        {budgetMinor === null && canEditBudget(tripData, userId) && (
          <TextButton
            icon={ChartPieIcon}
            label={t('spending.budget.set')}
            onPress={() => navigation.navigate('BudgetEdit', { tripId })}
          />
        )}
      </EmptyState>
    </View>
  );
}
