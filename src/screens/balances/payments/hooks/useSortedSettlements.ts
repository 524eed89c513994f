import orderBy from 'lodash/orderBy';
import { useMemo, useState } from 'react';

import type { Revision } from '@/domain/schemas/revisions';

/**
 * Sorts newest first, with the settlements that were pending at mount on top. A change of status
 * moves no row, so a double tap cannot reach another payment's button.
 */
export function useSortedSettlements(settlements: readonly Revision<'settlements'>[]) {
  const [pendingIds] = useState(
    () => new Set(settlements.filter(({ status }) => status === 'pending').map(({ id }) => id)),
  );
  return useMemo(
    () =>
      orderBy(settlements, [({ id }) => pendingIds.has(id), 'createdAt', 'id'], ['desc', 'desc']),
    [settlements, pendingIds],
  );
}
