import { pressButton } from './actions';
import { applyEvent, launchSignedIn, seedTrip, setOnline } from './app';
import { openExpenseList } from './expenseList';

/** Opens the empty expense list as Asha, then goes offline. */
export async function openExpenseListOffline() {
  const group = await openExpenseList();
  await setOnline(group.services, false);
  return group;
}

/** Opens "Goa" as Asha. Its download never completes, because `listenerName` delivers nothing. */
export async function openUndownloadedTrip(listenerName: 'listenToRevisions' | 'listenToMembers') {
  const { server, asha, rohan } = seedTrip();
  const services = await launchSignedIn(server, asha);
  jest.spyOn(services.backend, listenerName).mockReturnValue(() => undefined);
  await applyEvent(() => server.addTrip([rohan, asha], { name: 'Goa' }));
  await pressButton('Goa');
  return services;
}

/** Returns the title of every expense revision on the server. */
export function readExpenseTitles({ server, trip }: ReturnType<typeof seedTrip>): string[] {
  return server.readRevisions(trip.id, 'expenses').map(({ title }) => title);
}
