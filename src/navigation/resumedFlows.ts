import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useStores';
import { getJoinedTripKey } from '@/storage/inviteKeys';
import { PHOTO_TARGET_KEY } from '@/storage/receiptKeys';

/** Opens the screen that a photo picker was started from when the app was killed. */
export function useResumedPhotoCapture(): void {
  const navigation = useAppNavigation();
  const { localValues, store } = useAccount();

  useEffect(() => {
    const target = localValues.getValue(PHOTO_TARGET_KEY);
    if (!target || !(target.tripId in store.getState().tripSummaries)) return;
    const { tripId, expenseId, draft } = target;
    navigation.navigate('TripHome', { tripId, segment: 'expenses' });
    navigation.navigate(draft ? 'ExpenseEdit' : 'ExpenseDetail', { tripId, expenseId });
  }, [navigation, localValues, store]);
}

/**
 * Acts on an opened invite link. Android delivers the launch link again when it restores a killed
 * app, so a code that was used before never joins without a question or covers a resumed form.
 */
export function usePendingInvite(): void {
  const navigation = useAppNavigation();
  const { localValues, store } = useAccount();
  const inviteCode = useSession((state) => state.pendingInviteCode);
  const setPendingInviteCode = useSession((state) => state.setPendingInviteCode);

  useEffect(() => {
    if (inviteCode === null) return;
    const tripId = localValues.getValue(getJoinedTripKey(inviteCode));
    if (tripId === undefined || store.getState().tripSummaries[tripId]?.access !== 'active') {
      navigation.navigate('Join', { inviteCode, isRejoin: tripId !== undefined });
      return;
    }
    void setPendingInviteCode(null);
    if (!localValues.getValue(PHOTO_TARGET_KEY)) navigation.navigate('TripHome', { tripId });
  }, [navigation, localValues, store, inviteCode, setPendingInviteCode]);
}
