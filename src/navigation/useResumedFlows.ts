import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useStores';
import { PHOTO_TARGET_KEY } from '@/storage/receiptKeys';

/** Opens the screen that a photo picker was started from before a kill, and any pending invite. */
export function useResumedFlows(): void {
  const navigation = useAppNavigation();
  const { localValues, store } = useAccount();
  const pendingInviteCode = useSession((state) => state.pendingInviteCode);

  useEffect(() => {
    const target = localValues.getValue(PHOTO_TARGET_KEY);
    if (!target || !(target.tripId in store.getState().tripSummaries)) return;
    const { tripId, expenseId, draft } = target;
    navigation.navigate('TripHome', { tripId, segment: 'expenses' });
    navigation.navigate(draft ? 'ExpenseEdit' : 'ExpenseDetail', { tripId, expenseId });
  }, [navigation, localValues, store]);

  useEffect(() => {
    if (pendingInviteCode !== null) navigation.navigate('Join', { inviteCode: pendingInviteCode });
  }, [navigation, pendingInviteCode]);
}
