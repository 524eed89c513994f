import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';

import type { Trip } from '../schemas/documents';
import type { TripData, TripSummary } from '../tripData';

export interface ExportContent {
  trips: readonly TripData[];
  /** Trips that this phone holds only in part. A file names them and has none of their records. */
  omittedTrips: readonly Trip[];
}

/** Separates the complete trips from those that are not downloaded or need a newer app. */
export function buildExportContent(storedTrips: readonly TripData[]): ExportContent {
  const [trips, incompleteTrips] = partition(
    storedTrips,
    ({ isDownloaded, isUpdateRequired }) => isDownloaded && !isUpdateRequired,
  );
  return { trips, omittedTrips: incompleteTrips.map(({ trip }) => trip) };
}

/** Orders trips as they appear in a file: the latest start date first. */
export function sortForExport(summaries: readonly TripSummary[]): TripSummary[] {
  return orderBy(summaries, [({ trip }) => trip.startDate, ({ trip }) => trip.id], 'desc');
}

/** Predicts `omittedTrips` without reading any revisions. */
export function listIncompleteTrips(summaries: readonly TripSummary[]): Trip[] {
  return summaries.filter(({ netMinor }) => netMinor === null).map(({ trip }) => trip);
}

export function joinTripNames(trips: readonly Trip[]): string {
  return trips.map(({ name }) => name).join(', ');
}
