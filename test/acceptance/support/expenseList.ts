import type { TripDetails } from '@/domain/schemas/documents';
import type { Expense } from '@/domain/schemas/records';
import { buildRevision } from '@test/factories/records';

import { openTrip } from './actions';
import { launchSignedIn, seedTrip } from './app';

/** Seeds the trip with `expenses` and opens its expense list. Asha owns the trip. */
export async function openExpenseList(
  expenses: readonly Expense[] = [],
  userName: 'asha' | 'rohan' = 'asha',
  tripOverrides: Partial<TripDetails> = {},
) {
  const group = seedTrip(tripOverrides);
  group.server.addRevisions(group.trip.id, {
    expenses: expenses.map((expense) => buildRevision(expense)),
  });
  const services = await launchSignedIn(group.server, group[userName]);
  await openTrip('Expenses');
  return {
    ...group,
    services,
    /** Returns every expense revision on the server, oldest first. */
    readExpenses: () => group.server.readRevisions(group.trip.id, 'expenses'),
  };
}
