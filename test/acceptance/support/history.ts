import type { RevisionLists } from '@/domain/tripData';

import { openTrip } from './actions';
import { launchSignedIn, seedTrip } from './app';

/** Seeds the trip with `revisions` and opens its expense list as Asha. */
export async function openTripWithRevisions(revisions: Partial<RevisionLists>) {
  const group = seedTrip();
  group.server.addRevisions(group.trip.id, revisions);
  const services = await launchSignedIn(group.server, group.asha);
  await openTrip('Expenses');
  return { ...group, services };
}
