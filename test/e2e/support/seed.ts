import type { Trip } from '@/domain/schemas/documents';
import { createTrip, createUser, writeRevisions } from '@test/emulator';
import { buildExpense, buildRevision } from '@test/factories/records';

/** Creates three new users and their trip "Spiti Valley", which Asha owns. */
export async function seedTrip(overrides: Partial<Trip> = {}) {
  const [asha, rohan, mitali] = await Promise.all([
    createUser({ displayName: 'Asha', upiVpa: 'asha@examplebank' }),
    createUser({ displayName: 'Rohan', upiVpa: 'rohan@examplebank' }),
    createUser({ displayName: 'Mitali' }),
  ]);
  return { asha, rohan, mitali, trip: await createTrip([asha, rohan, mitali], overrides) };
}

/** Seeds the trip with a dinner of ₹900 that Asha paid, so Rohan and Mitali each owe her ₹300. */
export async function seedDinner(tripOverrides: Partial<Trip> = {}) {
  const group = await seedTrip(tripOverrides);
  const dinner = buildRevision(
    buildExpense({ payerId: group.asha.id, participantIds: group.trip.memberIds }),
  );
  await writeRevisions(group.trip.id, { expenses: [dinner] });
  return { ...group, dinner };
}
