import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import { formatAmountMinor } from '@/domain/money';
import { canEditBudget } from '@/domain/spending/budget';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function BudgetCard({ tripData, totalMinor }: { tripData: TripData; totalMinor: number }) {
  const { id: tripId, budgetMinor, currency } = tripData.trip;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isEditable = canEditBudget(tripData, useAccount().userId);
  const editBudget = () => navigation.navigate('BudgetEdit', { tripId });

  if (budgetMinor === null) {
    return (
      isEditable && (
        <Button
          variant="secondary"
          icon={PlusIcon}
          label={t('spending.budget.set')}
          onPress={editBudget}
        />
      )
    );
  }

  const isExceeded = totalMinor > budgetMinor;
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Typography role="heading" weight="semibold">
            {t('spending.budget.title')}
          </Typography>
          <Typography variant="detail" color={isExceeded ? 'debit' : 'foregroundMuted'}>
            {t(isExceeded ? 'spending.budget.over' : 'spending.budget.left', {
              amount: formatAmountMinor(Math.abs(budgetMinor - totalMinor), currency),
              budget: formatAmountMinor(budgetMinor, currency),
            })}
          </Typography>
        </View>
        {isEditable && (
          <IconButton icon={PencilIcon} label={t('spending.budget.edit')} onPress={editBudget} />
        )}
      </View>
      <ProgressBar fraction={totalMinor / budgetMinor} color={isExceeded ? 'debit' : 'accent'} />
    </Card>
  );
}
