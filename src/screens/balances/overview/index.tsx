import { getUnavailableReason } from '@/domain/settling/availability';
import type { TripData } from '@/domain/tripData';

import { BalancesUnavailable } from '../components/BalancesUnavailable';
import { BalanceList } from './components/BalanceList';
import { NoBalances } from './components/NoBalances';

export function BalancesSegment({ tripData }: { tripData: TripData }) {
  const { expenses, settlements } = tripData.records;
  const unavailableReason = getUnavailableReason(tripData);

  if (unavailableReason) return <BalancesUnavailable reason={unavailableReason} />;
  if (expenses.length === 0 && settlements.length === 0) return <NoBalances tripData={tripData} />;
  return <BalanceList tripData={tripData} />;
}
