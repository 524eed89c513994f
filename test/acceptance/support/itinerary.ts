import type { screen } from '@testing-library/react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Activity } from '@/domain/schemas/records';
import type { RevisionLists } from '@/domain/tripData';
import { buildActivity, buildRevision } from '@test/factories/records';

import { enterText, openTrip, pressButton } from './actions';
import { launchSignedIn, seedTrip } from './app';

/** Opens the itinerary of "Spiti Valley" as its owner. An activity defaults to 14 March, today. */
export async function openItinerary(
  activityOverrides: Partial<Activity>[] = [],
  otherRevisions: Partial<RevisionLists> = {},
) {
  const { server, trip, asha } = seedTrip();
  const activities = activityOverrides.map((overrides) => buildRevision(buildActivity(overrides)));
  server.addRevisions(trip.id, { activities, ...otherRevisions });
  const services = await launchSignedIn(server, asha);
  await openTrip('Itinerary');
  return {
    server,
    trip,
    services,
    /** Returns the activity revisions that the server has received since the seeded ones. */
    readNewRevisions: () => server.readRevisions(trip.id, 'activities').slice(activities.length),
  };
}

export async function pickTime(label: 'Start time' | 'End time', time: string): Promise<void> {
  await pressButton(new RegExp(`^${label}:`));
  await enterText('time picker', time);
}

/** Returns the offset of the list row around `element`. Recycled rows are not in tree order. */
export function getRowTop(element: typeof screen.root): number {
  const top = StyleSheet.flatten([element.props.style as StyleProp<ViewStyle>]).top;
  if (typeof top === 'number') return top;
  if (!element.parent) throw new Error('element has no ancestor with a numeric style.top');
  return getRowTop(element.parent);
}
