import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Roster } from '@/domain/roster';
import { createParticipantNames, type ParticipantNames } from '@/i18n/participantNames';

import { useAccount } from './useAccount';

export function useParticipantNames(roster: Roster): ParticipantNames {
  const { t } = useTranslation();
  const { userId } = useAccount();
  return useMemo(() => createParticipantNames(t, roster, userId), [t, roster, userId]);
}
