import { useEffect, useState } from 'react';

import { useAccount, useAccountState } from '@/hooks/useAccount';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useServices } from '@/hooks/useServices';

import { AWAITED_PAYMENT_KEY } from '../../awaitedPayment';

export type ReturnedPayment = NonNullable<ReturnType<typeof useReturnedPayment>>;

/**
 * Returns the last payment that was awaited at launch or on a return to the foreground, or null if
 * there is none that the user can still change. It outlasts the answer, with `isAwaited` false.
 */
export function useReturnedPayment() {
  const { lifecycle } = useServices();
  const { actions, localValues } = useAccount();
  const awaitedPayment = useLocalValue(AWAITED_PAYMENT_KEY);
  const [payment, setPayment] = useState(awaitedPayment);
  const tripData = useAccountState((state) => payment && state.trips[payment.tripId]);
  const awaitedTripId = useAccountState(
    (state) => awaitedPayment && state.tripSummaries[awaitedPayment.tripId]?.trip.id,
  );

  useEffect(
    () =>
      lifecycle.subscribeToForeground(() => {
        const storedPayment = localValues.getValue(AWAITED_PAYMENT_KEY);
        if (storedPayment) setPayment(storedPayment);
      }),
    [lifecycle, localValues],
  );

  useEffect(
    () => (awaitedTripId === undefined ? undefined : actions.openTrip(awaitedTripId)),
    [actions, awaitedTripId],
  );

  if (!payment || tripData?.access !== 'active') return null;
  const settlement = tripData.records.settlements.find(({ id }) => id === payment.settlementId);
  if (!settlement) return null;

  const isAwaited = awaitedPayment?.settlementId === settlement.id;
  return { tripData, settlement, vpa: payment.vpa, isAwaited };
}
