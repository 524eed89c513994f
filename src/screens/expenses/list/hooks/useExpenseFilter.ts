import { useDeferredValue, useMemo, useState } from 'react';

import {
  EMPTY_FILTER,
  listMatchingExpenses,
  isFilterActive,
  type ExpenseFilter,
} from '@/domain/spending/filters';
import type { TripData } from '@/domain/tripData';

export type ExpenseFilterState = ReturnType<typeof useExpenseFilter>;

export function useExpenseFilter({ records, roster, trip }: TripData) {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  // The search field shows a keystroke before the list is filtered for it.
  const appliedFilter = useDeferredValue(filter);
  const matches = useMemo(
    () => listMatchingExpenses(records.expenses, appliedFilter, roster, trip.currency),
    [records.expenses, appliedFilter, roster, trip.currency],
  );

  function updateFilter(changes: Partial<ExpenseFilter>) {
    setFilter((current) => ({ ...current, ...changes }));
  }

  return {
    filter,
    matches,
    isFiltered: isFilterActive(appliedFilter),
    isSearchOpen,
    updateFilter,
    openSearch: () => setIsSearchOpen(true),
    closeSearch: () => {
      setIsSearchOpen(false);
      updateFilter({ query: '' });
    },
    clearFilter: () => {
      setIsSearchOpen(false);
      setFilter(EMPTY_FILTER);
    },
  };
}
