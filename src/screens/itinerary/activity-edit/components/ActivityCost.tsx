import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { sumExpensesBy } from '@/domain/spending/sums';
import { formatAmountMinor } from '@/domain/money';
import type { TripData } from '@/domain/tripData';

interface ActivityCostProps {
  tripData: TripData;
  activityId: string;
  onAddExpense: () => void;
}

export function ActivityCost({ tripData, activityId, onAddExpense }: ActivityCostProps) {
  const { t } = useTranslation();
  const { trip, access, records } = tripData;
  const costMinor = sumExpensesBy(records.expenses, 'activityId').get(activityId) ?? 0;

  return (
    <Card className="flex-row flex-wrap items-center justify-between gap-3 py-3">
      <View accessible>
        <Typography variant="detail" color="foregroundMuted">
          {t('itinerary.form.costLabel')}
        </Typography>
        <Typography variant="heading">{formatAmountMinor(costMinor, trip.currency)}</Typography>
      </View>
      {access === 'active' && (
        <Button
          variant="secondary"
          size="compact"
          icon={PlusIcon}
          label={t('itinerary.form.addExpense')}
          onPress={onAddExpense}
        />
      )}
    </Card>
  );
}
