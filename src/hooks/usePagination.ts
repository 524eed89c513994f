import { useState } from 'react';

/** Limits a list that is inside a scroll view, where it cannot be virtualized, to whole pages. */
export function usePagination<T>(items: readonly T[], pageSize: number) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return {
    visibleItems: items.slice(0, visibleCount),
    hasNextPage: items.length > visibleCount,
    showNextPage: () => setVisibleCount(visibleCount + pageSize),
  };
}
