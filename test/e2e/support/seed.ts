import type { Trip } from '@/domain/schemas/documents';
import { createTrip, createUser } from '@test/emulator';

/** Creates three new users and their trip "Spiti Valley", which Asha owns. */
export async function seedTrip(overrides: Partial<Trip> = {}) {
  const [asha, rohan, mitali] = await Promise.all([
    createUser({ displayName: 'Asha', upiVpa: 'asha@examplebank' }),
    createUser({ displayName: 'Rohan', upiVpa: 'rohan@examplebank' }),
    createUser({ displayName: 'Mitali' }),
  ]);
  return { asha, rohan, mitali, trip: await createTrip([asha, rohan, mitali], overrides) };
}
