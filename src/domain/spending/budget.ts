import type { TripData } from '../tripData';

export function canEditBudget({ trip, access }: TripData, userId: string): boolean {
  return access === 'active' && trip.ownerId === userId;
}
