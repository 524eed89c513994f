import { millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { ActionError } from '@/domain/actionError';
import { MAX_EXPENSE_COUNT, MAX_PARTICIPANT_COUNT } from '@/domain/limits';
import { integerFormatter } from '@/domain/money';

export function getErrorMessage(t: TFunction, error: unknown): string {
  if (!(error instanceof ActionError)) return t('errors.unexpected');

  const { reason, remainingAttemptCount = 0, retryAfterMs = millisecondsInMinute } = error.failure;
  switch (reason) {
    case 'wrongCode':
      return t('errors.action.wrongCode', { count: remainingAttemptCount });
    case 'rateLimited':
      return t('errors.action.rateLimited', {
        count: Math.ceil(retryAfterMs / millisecondsInMinute),
      });
    case 'tripFull':
      return t('errors.action.tripFull', { maxCount: MAX_PARTICIPANT_COUNT });
    case 'tooManyExpenses':
      return t('errors.action.tooManyExpenses', {
        maxCount: integerFormatter.format(MAX_EXPENSE_COUNT),
      });
    default:
      return t(`errors.action.${reason}`);
  }
}
