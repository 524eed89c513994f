import difference from 'lodash/difference';
import { useMemo } from 'react';

import { findDuplicateIds } from '@/domain/settling/duplicates';
import type { TripData } from '@/domain/tripData';
import { useLocalValue } from '@/hooks/useLocalValue';
import { createLocalValueKey } from '@/storage/localValueStorage';

/** The ids of the flagged settlements that the user chose to keep. */
export function getKeptDuplicatesKey(tripId: string) {
  return createLocalValueKey<string[]>('keptDuplicateIds', tripId);
}

/** Returns the ids of the settlements to flag as possible duplicates. */
export function useDuplicateIds({ trip, roster, records }: TripData): ReadonlySet<string> {
  const keptIds = useLocalValue(getKeptDuplicatesKey(trip.id));
  return useMemo(
    () => new Set(difference(findDuplicateIds(roster, records.settlements), keptIds ?? [])),
    [roster, records.settlements, keptIds],
  );
}
