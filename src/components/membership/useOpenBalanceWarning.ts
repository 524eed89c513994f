import { useTranslation } from 'react-i18next';

import { findOpenBalance } from '@/domain/membership/participants';
import { formatAmountMinor } from '@/domain/money';
import type { TripData } from '@/domain/tripData';
import { useParticipantNames } from '@/hooks/useParticipantNames';

/** Returns a sentence about the participant's open balance, or undefined if they have none. */
export function useOpenBalanceWarning(tripData: TripData, participantId: string) {
  const { t } = useTranslation();
  const { isUser, getName } = useParticipantNames(tripData.roster);
  const balance = findOpenBalance(tripData, participantId);
  if (!balance) return undefined;

  return t(`members.openBalance.${isUser(participantId) ? 'user' : 'named'}.${balance.kind}`, {
    name: getName(participantId),
    amount: formatAmountMinor(balance.amountMinor, tripData.trip.currency),
  });
}
