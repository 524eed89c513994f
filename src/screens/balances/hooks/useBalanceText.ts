import { useTranslation } from 'react-i18next';

import type { TripData } from '@/domain/tripData';
import { useParticipantNames } from '@/hooks/useParticipantNames';

import { createBalanceText, type BalanceText } from '../balanceText';

export function useBalanceText({ trip, roster }: TripData): BalanceText {
  const { t } = useTranslation();
  return createBalanceText(t, useParticipantNames(roster), trip.currency);
}
