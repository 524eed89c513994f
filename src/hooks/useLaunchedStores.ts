import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { findLinkCode } from '@/domain/invite';
import { createStores } from '@/store/createStores';
import type { Stores } from '@/store/types';

import { useServices } from './useServices';

/** Loads the stores from local storage and feeds them invite links. Null while they load. */
export function useLaunchedStores(): Stores | null {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [stores, setStores] = useState<Stores | null>(null);

  useEffect(() => {
    const storesPromise = createStores(services);
    storesPromise.then(setStores, showBoundary);
    return () =>
      void storesPromise.then(
        (createdStores) => createdStores.dispose(),
        () => undefined,
      );
  }, [services, showBoundary]);

  useEffect(() => {
    if (!stores) return;
    const { setPendingInviteCode } = stores.session.getState();
    function handleUrl(url: string | null) {
      const inviteCode = url && findLinkCode(url);
      if (inviteCode) void setPendingInviteCode(inviteCode);
    }
    void services.links.getInitialUrl().then(handleUrl);
    return services.links.subscribe(handleUrl);
  }, [services, stores]);

  return stores;
}
