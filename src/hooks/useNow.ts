import { useEffect, useState } from 'react';

import { getLocalDate } from '@/domain/dates';

import { useServices } from './useServices';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the current instant, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { getNow, lifecycle } = useServices();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const refreshNow = () => setNow(getNow());
    const intervalId = setInterval(refreshNow, intervalMs);
    const unsubscribe = lifecycle.subscribeToForeground(refreshNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [getNow, lifecycle, intervalMs]);

  return now;
}

export function useToday(): string {
  return getLocalDate(useNow());
}
