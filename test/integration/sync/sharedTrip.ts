import { createTrip, createUser } from '../../emulator';
import { launchEmulatorPhone, openDownloadedTrip } from './emulatorPhone';

/** A trip that is open on the phones of its owner and of one member. */
export async function setUpSharedTrip() {
  const [owner, member] = await Promise.all([createUser(), createUser({ displayName: 'Bilal' })]);
  const tripId = (await createTrip([owner, member])).id;
  const [ownerPhone, memberPhone] = await Promise.all([
    launchEmulatorPhone(owner),
    launchEmulatorPhone(member),
  ]);
  await openDownloadedTrip(ownerPhone, tripId);
  const closeMemberTrip = await openDownloadedTrip(memberPhone, tripId);
  return { tripId, member, ownerPhone, memberPhone, closeMemberTrip };
}
