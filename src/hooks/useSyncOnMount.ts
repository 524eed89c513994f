import { useEffect } from 'react';

import { useAccount } from './useAccount';

/** Catches up in the background, for a screen that reads trips without listening to them. */
export function useSyncOnMount(): void {
  const { actions } = useAccount();
  useEffect(() => {
    void actions.syncNow();
  }, [actions]);
}
