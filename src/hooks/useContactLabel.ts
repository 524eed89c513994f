import { formatContactAddress } from '@/domain/contact';

import { useAccountState } from './useAccount';

/** Returns the phone number or e-mail address that the user signs in with, formatted for display. */
export function useContactLabel(): string {
  return formatContactAddress(useAccountState((state) => state.profile.phoneOrEmail));
}
