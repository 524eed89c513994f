import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';

import type { TimelineRow } from '@/domain/itinerary/timelineRows';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 40 };

/** Returns the index of the header of `date`, or 0 if the itinerary has no such day. */
function findHeaderIndex(rows: readonly TimelineRow[], date: string): number {
  return Math.max(
    rows.findIndex(({ day }) => day.date === date),
    0,
  );
}

/** Tracks the day at the top of the list, starting on `today`. Spread `listProps` onto the list. */
export function useVisibleDay(rows: readonly TimelineRow[], today: string) {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [initialScrollIndex] = useState(() => findHeaderIndex(rows, today));
  const [topRowIndex, setTopRowIndex] = useState(initialScrollIndex);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<TimelineRow>[] }) => {
      setTopRowIndex((currentIndex) => viewableItems[0]?.index ?? currentIndex);
    },
    [],
  );

  const scrollToDate = useCallback(
    (date: string) => {
      const index = findHeaderIndex(rows, date);
      setTopRowIndex(index);
      void listRef.current?.scrollToIndex({ index, animated: false });
    },
    [listRef, rows],
  );

  return {
    visibleDate: (rows[topRowIndex] ?? rows.at(-1))?.day.date ?? today,
    scrollToDate,
    listProps: {
      ref: listRef,
      initialScrollIndex,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged,
    },
  };
}
