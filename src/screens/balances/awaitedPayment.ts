import { createLocalValueKey } from '@/storage/localValueStorage';

/** A payment that was handed to a UPI app, whose result the user has not reported yet. */
export interface AwaitedPayment {
  tripId: string;
  settlementId: string;
  /** The VPA that the link named. */
  vpa: string;
}

export const AWAITED_PAYMENT_KEY = createLocalValueKey<AwaitedPayment>('awaitedPayment');
