import { randomInt } from 'node:crypto';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@/domain/invite';

export function generateInviteCode(): string {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}
