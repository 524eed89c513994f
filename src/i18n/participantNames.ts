import type { TFunction } from 'i18next';

import { resolveParticipantId, type Roster } from '@/domain/roster';

export type ParticipantNames = ReturnType<typeof createParticipantNames>;

export function createParticipantNames(t: TFunction, roster: Roster, userId: string) {
  const formerMembers = roster.participants.filter(({ displayName }) => displayName === null);

  function isUser(participantId: string): boolean {
    return resolveParticipantId(roster, participantId) === userId;
  }

  function getName(participantId: string): string {
    const participant = roster.participantsById.get(participantId);
    if (!participant) return t('common.unknownPerson');
    if (participant.displayName !== null) return participant.displayName;
    return formerMembers.length === 1
      ? t('common.formerMember')
      : t('common.numberedFormerMember', { number: formerMembers.indexOf(participant) + 1 });
  }

  return {
    isUser,
    /** The participant's name, for sentences and shared text. */
    getName,
    /** "You" for the user and the name for anyone else. For standalone labels, not sentences. */
    getLabel: (participantId: string) =>
      isUser(participantId) ? t('common.you') : getName(participantId),
  };
}
