import { useMemo, useState } from 'react';

import {
  EMPTY_FILTER,
  isFilterActive,
  listMatchingExpenses,
  type ExpenseFilter,
} from '@/domain/spending/filters';
import type { TripData } from '@/domain/tripData';

export type ExpenseFilterState = ReturnType<typeof useExpenseFilter>;

export function useExpenseFilter({ records, roster, trip }: TripData) {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const matches = useMemo(
    () => listMatchingExpenses(records.expenses, filter, roster, trip.currency),
    [records.expenses, filter, roster, trip.currency],
  );

  function updateFilter(changes: Partial<ExpenseFilter>) {
    setFilter((current) => ({ ...current, ...changes }));
  }

  return {
    filter,
    matches,
    isFiltered: isFilterActive(filter),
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
