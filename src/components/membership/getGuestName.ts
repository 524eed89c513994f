import type { TFunction } from 'i18next';

import type { Guest } from '@/domain/schemas/documents';

/** Returns the guest's own name. The roster resolves a linked guest to the member's name instead. */
export function getGuestName(t: TFunction, guest: Guest): string {
  return guest.displayName ?? t('common.formerMember');
}
