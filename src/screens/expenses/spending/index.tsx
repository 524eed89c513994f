import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ScrollScreen } from '@/components/layout/Screen';
import { DownloadNotice } from '@/components/sync/DownloadNotice';
import { computeSpending } from '@/domain/spending/totals';
import { useAccount } from '@/hooks/useAccount';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { BudgetCard } from './components/BudgetCard';
import { CategoryCard } from './components/CategoryCard';
import { DayCard } from './components/DayCard';
import { PersonCard } from './components/PersonCard';

export function SpendingScreen({ route }: ScreenProps<'Spending'>) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const tripData = useTrip(route.params.tripId);
  const { trip, roster, records } = tripData;
  const spending = useMemo(
    () => computeSpending(records.expenses, roster, trip, userId),
    [records.expenses, roster, trip, userId],
  );
  const hasExpenses = records.expenses.length > 0;

  return (
    <ScrollScreen title={t('spending.title')}>
      <DownloadNotice tripData={tripData} />
      {hasExpenses && <CategoryCard spending={spending} currency={trip.currency} />}
      <BudgetCard tripData={tripData} totalMinor={spending.totalMinor} />
      {hasExpenses ? (
        <>
          <DayCard trip={trip} dayTotals={spending.dayTotals} />
          <PersonCard people={spending.people} roster={roster} currency={trip.currency} />
        </>
      ) : (
        <EmptyState
          illustration="balances"
          title={t('spending.empty.title')}
          message={t('spending.empty.message')}
        />
      )}
    </ScrollScreen>
  );
}
