import { computeNetBalances, suggestTransfers } from '@/domain/balances';
import { createTrip, writeGuest, writeRevisions } from '@test/emulator';
import { buildGuest } from '@test/factories/documents';
import { buildRevision, buildSettlement } from '@test/factories/records';

import { buildActivities, buildExpenses, getDate, getPastInstant } from './records';
import type { DemoUsers } from './users';

/** A past trip with a guest, fully settled. */
export async function seedJaisalmer({ asha, rohan, mitali, gurpreet }: DemoUsers): Promise<void> {
  const members = [gurpreet, asha, rohan, mitali];
  const trip = await createTrip(members, {
    name: 'Jaisalmer',
    coverId: 'desert',
    startDate: getDate(-80),
    endDate: getDate(-77),
  });
  const guest = buildGuest({
    displayName: 'Kabir',
    ownerId: asha.id,
    joinedAt: getPastInstant(-81),
  });
  await writeGuest(trip.id, guest);

  const activities = buildActivities(gurpreet, [
    [-80, 'Haveli stay', 'stay', 'Fort road', '13:00'],
    [-79, 'Fort and Patwon ki Haveli', 'sight', 'Jaisalmer Fort', '09:30', '13:00'],
    [-78, 'Camel safari', 'sight', 'Sam dunes', '16:00', '19:00'],
    [-77, 'Taxi to Jodhpur', 'transport', 'Fort gate', '08:00', '13:00'],
  ]);
  const expenses = buildExpenses(
    [...members, guest],
    [
      [-80, 'Haveli stay', 'stay', 13_500, gurpreet],
      [-79, 'Rooftop dinner', 'food', 3_250, mitali],
      [-78, 'Camel safari', 'sight', 7_500, asha],
      [-77, 'Taxi to Jodhpur', 'transport', 4_500, rohan],
    ],
    activities,
  );
  const createdAt = getPastInstant(-76);
  const settlements = suggestTransfers(computeNetBalances(expenses, [])).map((transfer) =>
    buildRevision(buildSettlement({ ...transfer, createdBy: transfer.toId, createdAt }), {
      updatedAt: createdAt,
    }),
  );
  await writeRevisions(trip.id, { activities, expenses, settlements });
}
