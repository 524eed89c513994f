import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { getErrorMessage } from '@/i18n/getErrorMessage';

/**
 * Adapts `action` to a press handler. `run` ignores calls while one is pending, so repeated taps
 * act once. A failure is shown in a toast, or returned as `errorMessage` for a form to show.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  errorDisplay: 'toast' | 'inline' = 'toast',
) {
  const { t } = useTranslation();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function executeAction(args: Args) {
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      await action(...args);
    } catch (error) {
      const message = getErrorMessage(t, error);
      if (errorDisplay === 'toast') showToast({ message, isError: true });
      else setErrorMessage(message);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {
    run: (...args: Args) => {
      if (!isPendingRef.current) void executeAction(args);
    },
    isPending,
    errorMessage,
    clearError: () => setErrorMessage(undefined),
  };
}
