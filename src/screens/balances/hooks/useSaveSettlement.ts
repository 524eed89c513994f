import type { Settlement } from '@/domain/schemas/records';
import { useAccount } from '@/hooks/useAccount';

export function useSaveSettlement(tripId: string) {
  const { actions } = useAccount();
  return function saveSettlement(record: Settlement): Promise<void> {
    return actions.saveRecords(tripId, [{ collection: 'settlements', record }]);
  };
}
