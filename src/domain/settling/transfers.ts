import sortBy from 'lodash/sortBy';

import type { Transfer } from '../balances';
import { getSettlerId, type Roster } from '../roster';
import type { Settlement } from '../schemas/records';

export interface OpenTransfer extends Transfer {
  /** Every pending settlement of the payer, since a new expense can change whom they should pay. */
  pendingSettlements: Settlement[];
  /** True if one of `pendingSettlements` goes to this transfer's payee. */
  isAwaitingConfirmation: boolean;
}

/** Lists `transfers` with their pending settlements, those that involve `userId` first. */
export function listOpenTransfers(
  roster: Roster,
  transfers: readonly Transfer[],
  settlements: readonly Settlement[],
  userId: string,
): OpenTransfer[] {
  const ownSettlerId = getSettlerId(roster, userId);
  const allPendingSettlements = settlements.filter(({ status }) => status === 'pending');

  return sortBy(transfers, ({ fromId, toId }) => ![fromId, toId].includes(ownSettlerId)).map(
    (transfer) => {
      const pendingSettlements = allPendingSettlements.filter(
        ({ fromId }) => getSettlerId(roster, fromId) === transfer.fromId,
      );
      const isAwaitingConfirmation = pendingSettlements.some(
        ({ toId }) => getSettlerId(roster, toId) === transfer.toId,
      );
      return { ...transfer, pendingSettlements, isAwaitingConfirmation };
    },
  );
}
