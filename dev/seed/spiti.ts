import { millisecondsInMinute } from 'date-fns/constants';

import type { Profile } from '@/domain/schemas/documents';
import type { Revision } from '@/domain/schemas/revisions';
import { splitEvenly } from '@/domain/splits';
import { createTrip, writeRevisions } from '@test/emulator';
import { buildRevision, buildSettlement } from '@test/factories/records';

import { buildActivities, buildDays, buildExpenses, getDate } from './records';
import type { DemoUsers } from './users';

function buildAmountEdit(expense: Revision<'expenses'>, amountMinor: number, editor: Profile) {
  const participantIds = expense.shares.map((share) => share.userId);
  return buildRevision(
    { ...expense, amountMinor, shares: splitEvenly(amountMinor, participantIds) },
    {
      baseRevisionId: expense.revisionId,
      authorId: editor.id,
      updatedAt: expense.updatedAt + 10 * millisecondsInMinute,
    },
  );
}

/** A current trip, on day 3 of 7. */
export async function seedSpiti({ asha, rohan, mitali, gurpreet }: DemoUsers): Promise<void> {
  const members = [asha, rohan, mitali, gurpreet];
  const trip = await createTrip(members, {
    name: 'Spiti Valley',
    coverId: 'mountains',
    startDate: getDate(-2),
    endDate: getDate(4),
    budgetMinor: 6_000_000,
  });

  const days = buildDays(asha, [
    [-2, 'Shimla to Kalpa'],
    [-1, 'Kalpa to Kaza'],
    [0, 'Kaza to Kibber'],
    [1, 'The high villages'],
    [2, 'Pin Valley'],
    [3, 'Chandratal'],
    [4, 'Down to Manali'],
  ]);
  const activities = buildActivities(asha, [
    [-2, 'Drive to Kalpa', 'transport', 'Shimla', '06:30', '15:00'],
    [-2, 'Sunset over Kinner Kailash', 'sight', 'Kalpa', '17:30', '18:30'],
    [-1, 'Tabo Monastery', 'sight', 'Tabo', '12:00', '13:30'],
    [-1, 'Kaza homestay', 'stay', 'Old Kaza', '17:00'],
    [0, 'Taxi from Kaza', 'transport', 'Bus stand', '08:00', '09:00'],
    [0, 'Key Monastery', 'sight', 'Key village', '09:30', '11:30'],
    [0, 'Lunch in Kibber', 'food', 'Homestay', '13:00', '14:30'],
    [0, 'Chicham Bridge', 'sight', 'Chicham', '14:00', '15:00'],
    [0, 'Buy postcards', 'other', 'Kaza market'],
    [1, 'Post a card from Hikkim', 'sight', 'Hikkim post office', '10:00', '11:00'],
    [1, 'Lunch in Komic', 'food', 'Komic', '12:30', '13:30'],
    [1, 'Stargazing', 'sight', 'Langza', '20:30', '22:00'],
    [2, 'Walk to Mudh', 'sight', 'Pin Valley', '09:00', '13:00'],
    [3, 'Camp by the lake', 'stay', 'Chandratal', '16:00'],
    [4, 'Drive to Manali', 'transport', 'Batal', '07:00', '14:00'],
  ]);
  const expenses = buildExpenses(
    members,
    [
      [-2, 'Jeep from Shimla', 'transport', 7_240, asha],
      [-2, 'Diesel', 'transport', 3_800, rohan],
      [-2, 'Medicines and oxygen', 'other', 1_250, mitali],
      [-2, 'Lunch at Rampur', 'food', 2_160, gurpreet],
      [-2, 'Kalpa guesthouse', 'stay', 7_600, mitali],
      [-2, 'Village walk', 'sight', 1_400, gurpreet],
      [-2, 'Himachali thali', 'food', 2_750, gurpreet],
      [-1, 'Dinner', 'food', 2_340, gurpreet],
      [-1, 'Kaza homestay', 'stay', 8_400, rohan],
      [0, 'Breakfast', 'food', 860, asha],
      [0, 'Taxi from Kaza', 'transport', 3_200, rohan],
      [0, 'Monastery guide', 'sight', 800, mitali],
    ],
    activities,
  );
  const edits = expenses
    .filter(({ title }) => title === 'Taxi from Kaza')
    .map((expense) => buildAmountEdit(expense, 360_000, mitali));
  const pendingPayment = buildSettlement({
    fromId: gurpreet.id,
    toId: rohan.id,
    amountMinor: 190_000,
    method: 'upi',
    status: 'pending',
    createdAt: Date.now() - 5 * millisecondsInMinute,
  });

  await writeRevisions(trip.id, {
    days,
    activities,
    expenses: [...expenses, ...edits],
    settlements: [buildRevision(pendingPayment, { updatedAt: pendingPayment.createdAt })],
  });
}
