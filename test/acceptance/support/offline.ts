import type { RevisionLists } from '@/domain/tripData';

import { openTrip } from './actions';
import { applyEvent, launchSignedIn, seedTrip } from './app';

interface ScenarioOptions {
  revisions?: Partial<RevisionLists>;
  isOnline?: boolean;
}

/** Opens the Expenses segment as Asha, then sets the network state. */
export async function openExpenses({ revisions = {}, isOnline = true }: ScenarioOptions = {}) {
  const group = seedTrip();
  group.server.addRevisions(group.trip.id, revisions);
  const services = await launchSignedIn(group.server, group.asha);
  await openTrip('Expenses');
  await applyEvent(() => services.network.setOnline(isOnline));
  return { ...group, services };
}

/** Returns the title of every expense revision on the server. */
export function readExpenseTitles({ server, trip }: ReturnType<typeof seedTrip>): string[] {
  return server.readRevisions(trip.id, 'expenses').map(({ title }) => title);
}
