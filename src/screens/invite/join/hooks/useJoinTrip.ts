import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { useAccount, useAccountState } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useStores';
import type { RootStackParams } from '@/navigation/routes';
import { getJoinedTripKey } from '@/storage/inviteKeys';

/** Joins on mount and when the connection changes, then opens the trip. A rejoin awaits a tap. */
export function useJoinTrip({ inviteCode, isRejoin }: RootStackParams['Join']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { actions, localValues } = useAccount();
  const isOnline = useAccountState((state) => state.isOnline);
  const setPendingInviteCode = useSession((state) => state.setPendingInviteCode);

  const joinAction = useAsyncAction(async () => {
    const { tripId, isAlreadyMember } = await actions.joinTrip(inviteCode);
    await localValues.setValue(getJoinedTripKey(inviteCode), tripId);
    showToast({ message: t(isAlreadyMember ? 'invite.join.alreadyMember' : 'invite.join.joined') });
    if (!navigation.isFocused()) return;
    const hasEntryScreen = navigation.getState().routes.at(-2)?.name === 'InviteEntry';
    navigation.pop(hasEntryScreen ? 2 : 1);
    navigation.navigate('TripHome', { tripId });
  }, 'inline');

  const startJoin = useEffectEvent(joinAction.run);
  useEffect(() => {
    if (!isRejoin) startJoin();
  }, [inviteCode, isRejoin, isOnline]);

  // The stored code is cleared only when this screen closes, so a restart resumes the join.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void setPendingInviteCode(null)),
    [navigation, setPendingInviteCode],
  );

  return joinAction;
}
