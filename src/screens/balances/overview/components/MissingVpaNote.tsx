import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/common/Typography';
import type { Transfer } from '@/domain/balances';
import type { TripData } from '@/domain/tripData';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useParticipantNames } from '@/hooks/useParticipantNames';

import { useBalanceSharing } from '../hooks/useBalanceSharing';
import { CardNote } from './CardNote';

/** Says that the payee has no VPA. Whoever can add it is led to the form; others can ask for it. */
export function MissingVpaNote({ tripData, transfer }: { tripData: TripData; transfer: Transfer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isUser, getName } = useParticipantNames(tripData.roster);
  const { shareVpaRequest } = useBalanceSharing(tripData);
  const { toId } = transfer;
  const isPayee = isUser(toId);
  const isGuestOwner = tripData.guests.some(({ id, ownerId }) => id === toId && isUser(ownerId));

  function handlePress() {
    if (isPayee) {
      navigation.navigate('ProfileEdit');
    } else if (isGuestOwner) {
      navigation.navigate('GuestEdit', { tripId: tripData.trip.id, guestId: toId });
    } else {
      shareVpaRequest(transfer);
    }
  }

  return (
    <CardNote
      actionLabel={t(`balances.missingVpa.${isPayee || isGuestOwner ? 'add' : 'ask'}`)}
      onPress={handlePress}
    >
      <Typography variant="detail" color="foregroundMuted" className="max-w-full">
        {isPayee
          ? t('balances.missingVpa.own')
          : t('balances.missingVpa.payee', { name: getName(toId) })}
      </Typography>
    </CardNote>
  );
}
