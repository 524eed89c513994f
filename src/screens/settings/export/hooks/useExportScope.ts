import { useState } from 'react';

import { listIncompleteTrips, sortForExport } from '@/domain/export/exportContent';
import { useAccountState } from '@/hooks/useAccount';

export type ExportScope = ReturnType<typeof useExportScope>;

/** The choice between one trip and all trips, and how much of that choice is on this phone. */
export function useExportScope(initialTripId: string | null) {
  const [tripId, setTripId] = useState(initialTripId);
  const summaries = sortForExport(Object.values(useAccountState((state) => state.tripSummaries)));
  const isTripListDownloaded = useAccountState((state) => state.isTripListDownloaded);

  const selectedSummary = summaries.find(({ trip }) => trip.id === tripId);
  const includedSummaries = selectedSummary ? [selectedSummary] : summaries;
  const incompleteTrips = listIncompleteTrips(includedSummaries);
  const areTripsKnown = selectedSummary !== undefined || isTripListDownloaded;

  return {
    summaries,
    /** Undefined while all trips are selected. */
    selectedTrip: selectedSummary?.trip,
    /** Null selects all trips. */
    setTripId,
    includedSummaries,
    incompleteTrips,
    hasNoTrips: isTripListDownloaded && summaries.length === 0,
    isExportable: areTripsKnown && incompleteTrips.length < includedSummaries.length,
  };
}
