import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { SkeletonList } from '@/components/common/SkeletonList';
import { ScrollScreen } from '@/components/layout/Screen';
import { useAccount, useAccountState } from '@/hooks/useAccount';

/** Keeps a trip open while it is mounted, and renders its children once the trip is loaded. */
function TripLoader({ tripId, children }: PropsWithChildren<{ tripId: string }>) {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const isStored = useAccountState((state) => tripId in state.tripSummaries);
  const isLoaded = useAccountState((state) => tripId in state.trips);

  useEffect(() => actions.openTrip(tripId), [actions, tripId]);

  return isLoaded ? (
    children
  ) : (
    <ScrollScreen>
      {isStored ? (
        <SkeletonList />
      ) : (
        <EmptyState
          illustration="problem"
          title={t('trips.missing.title')}
          message={t('trips.missing.message')}
        />
      )}
    </ScrollScreen>
  );
}

export function renderInTripLoader({
  route,
  children,
}: PropsWithChildren<{ route: { params?: object } }>) {
  const { tripId } = route.params as { tripId: string };
  return (
    <TripLoader key={tripId} tripId={tripId}>
      {children}
    </TripLoader>
  );
}
