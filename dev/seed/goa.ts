import { createTrip, writeRevisions } from '@test/emulator';

import { buildActivities, buildDays, buildExpenses, getDate } from './records';
import type { DemoUsers } from './users';

/** An upcoming trip with one advance payment. */
export async function seedGoa({ asha, rohan, mitali, gurpreet }: DemoUsers): Promise<void> {
  const members = [rohan, asha, mitali, gurpreet];
  const trip = await createTrip(members, {
    name: 'Goa reunion',
    coverId: 'beach',
    startDate: getDate(49),
    endDate: getDate(52),
  });

  await writeRevisions(trip.id, {
    days: buildDays(rohan, [
      [49, 'Everyone arrives'],
      [50, 'Old Panjim'],
    ]),
    activities: buildActivities(rohan, [
      [49, 'Check in at the villa', 'stay', 'Assagao', '14:00'],
      [49, 'Dinner on the beach', 'food', 'Anjuna', '19:30', '22:00'],
      [50, 'Heritage walk', 'sight', 'Fontainhas', '09:00', '11:00'],
      [51, 'Rent scooters', 'transport', 'Mapusa'],
    ]),
    expenses: buildExpenses(members, [[-9, 'Villa advance', 'stay', 16_000, asha]]),
  });
}
