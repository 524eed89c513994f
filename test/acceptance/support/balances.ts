import { fireEvent, screen, within } from '@testing-library/react-native';

import type { TripDetails } from '@/domain/schemas/documents';
import type { Expense, Settlement } from '@/domain/schemas/records';
import { buildExpense, buildRevision } from '@test/factories/records';

import { openTrip } from './actions';
import { applyEvent, launchSignedIn, seedTrip } from './app';

interface Ledger extends Partial<TripDetails> {
  /** Defaults to ₹900 paid by Asha and split evenly among the three members. */
  expenses?: Expense[];
  settlements?: Settlement[];
}

export function seedLedger({
  expenses = [buildExpense()],
  settlements = [],
  ...details
}: Ledger = {}) {
  const group = seedTrip(details);
  const { server, trip } = group;
  server.addRevisions(trip.id, {
    expenses: expenses.map((expense) => buildRevision(expense)),
    settlements: settlements.map((settlement) => buildRevision(settlement)),
  });
  return { ...group, readSettlements: () => server.readRevisions(trip.id, 'settlements') };
}

export async function openBalances(userName: 'asha' | 'rohan' | 'mitali', group = seedLedger()) {
  const services = await launchSignedIn(group.server, group[userName]);
  await openTrip('Balances');
  return { ...group, services };
}

/** Returns queries within the transfer or payment card that has `title`. */
export function getCard(title: string) {
  return within(screen.getByLabelText(title));
}

export function pressCardButton(title: string, name: string): Promise<void> {
  return applyEvent(() => fireEvent.press(getCard(title).getByRole('button', { name })));
}
