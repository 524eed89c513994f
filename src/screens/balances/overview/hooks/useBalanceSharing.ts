import { useTranslation } from 'react-i18next';

import type { Transfer } from '@/domain/balances';
import type { TripData } from '@/domain/tripData';
import { useParticipantNames } from '@/hooks/useParticipantNames';
import { useTextSharing } from '@/hooks/useTextSharing';

import { createSharedMessages } from '../sharedMessages';

export function useBalanceSharing(tripData: TripData) {
  const { t } = useTranslation();
  const { shareText } = useTextSharing();
  const messages = createSharedMessages(t, tripData, useParticipantNames(tripData.roster).getName);
  return {
    shareSummary: () => shareText(messages.buildSummary()),
    shareRequest: (transfer: Transfer) => shareText(messages.buildRequest(transfer)),
    shareVpaRequest: (transfer: Transfer) => shareText(messages.buildVpaRequest(transfer)),
  };
}
