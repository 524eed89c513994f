import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/AddButton';
import { VirtualList } from '@/components/layout/VirtualList';
import { formatAmountMinor } from '@/domain/money';
import { buildExpenseListRows } from '@/domain/spending/listRows';
import type { TripData } from '@/domain/tripData';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomInsets } from '@/hooks/useBottomInsets';
import { useToday } from '@/hooks/useNow';
import { createDateFormatter } from '@/i18n/dateFormatter';

import { DateHeading } from './components/DateHeading';
import { ExpenseEntry } from './components/ExpenseEntry';
import { FilterBar } from './components/FilterBar';
import { NoExpenses } from './components/NoExpenses';
import { NoMatches } from './components/NoMatches';
import { TotalsCard } from './components/TotalsCard';
import { useExpenseFilter } from './hooks/useExpenseFilter';

export function ExpensesSegment({ tripData }: { tripData: TripData }) {
  const { trip, roster, records, access, unsyncedRecordIds } = tripData;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { floatingInset } = useBottomInsets();
  const { formatRelativeDate } = createDateFormatter(t, useToday());
  const filterState = useExpenseFilter(tripData);
  const rows = useMemo(() => buildExpenseListRows(filterState.matches), [filterState.matches]);
  // The roster is empty until the trip's first download.
  const canAddExpense = access === 'active' && roster.participants.length > 0;
  const hasExpenses = records.expenses.length > 0;

  function addExpense() {
    // A filter could hide the new expense, which would look like a failed save.
    filterState.clearFilter();
    navigation.navigate('ExpenseEdit', { tripId: trip.id });
  }

  return (
    <>
      <VirtualList
        animationTrigger={records.expenses}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) =>
          row.type === 'date' ? (
            <DateHeading
              title={formatRelativeDate(row.date)}
              total={formatAmountMinor(row.totalMinor, trip.currency)}
            />
          ) : (
            <ExpenseEntry
              tripId={trip.id}
              expense={row.expense}
              roster={roster}
              isFirst={row.isFirst}
              isLast={row.isLast}
              isUnsynced={unsyncedRecordIds.has(row.expense.id)}
            />
          )
        }
        ListHeaderComponent={
          hasExpenses ? (
            <View className="gap-3 pt-4">
              {!filterState.isSearchOpen && (
                <TotalsCard trip={trip} expenses={records.expenses} roster={roster} />
              )}
              <FilterBar tripData={tripData} filterState={filterState} />
            </View>
          ) : null
        }
        ListEmptyComponent={hasExpenses ? <NoMatches /> : <NoExpenses tripData={tripData} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: floatingInset }}
      />
      {canAddExpense && <AddButton label={t('expenses.add')} onPress={addExpense} />}
    </>
  );
}
