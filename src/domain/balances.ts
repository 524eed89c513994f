import type { Expense, Settlement } from './schemas/records';
import type { Share } from './splits';

export interface Payment {
  userId: string;
  paidMinor: number;
}

/** The fields of an expense that affect balances. */
export interface LedgerExpense extends Pick<Expense, 'amountMinor' | 'payerId' | 'shares'> {
  expenseType?: Expense['expenseType'];
  coPayers?: readonly Payment[];
  deleted?: boolean;
}

/** The fields of a settlement that affect balances. */
export interface LedgerSettlement extends Pick<
  Settlement,
  'fromId' | 'toId' | 'amountMinor' | 'status'
> {
  deleted?: boolean;
}

export interface Transfer {
  fromId: string;
  toId: string;
  amountMinor: number;
}

/** Returns -1 for a refund, whose amounts are stored as positive numbers, and 1 for a purchase. */
export function getExpenseSign(expense: Pick<LedgerExpense, 'expenseType'>): 1 | -1 {
  return expense.expenseType === 'refund' ? -1 : 1;
}

/** Lists every payer, `payerId` first with the part of the amount that `coPayers` leave. */
export function getPayments({ amountMinor, payerId, coPayers = [] }: LedgerExpense): Payment[] {
  const remainderMinor = coPayers.reduce((rest, { paidMinor }) => rest - paidMinor, amountMinor);
  return [{ userId: payerId, paidMinor: remainderMinor }, ...coPayers];
}

/** Returns paid − shares + sent − received for each participant id. Positive means owed. */
export function computeNetBalances(
  expenses: readonly LedgerExpense[],
  settlements: readonly LedgerSettlement[],
): Map<string, number> {
  // An object interns its keys, whereas a Map compares each parsed id character by character.
  const nets = Object.create(null) as Record<string, number>;
  function addAmount(userId: string, amountMinor: number) {
    nets[userId] = (nets[userId] ?? 0) + amountMinor;
  }

  for (const expense of expenses) {
    if (expense.deleted) continue;
    const { amountMinor, payerId, coPayers, shares } = expense;
    const sign = getExpenseSign(expense);
    // Most expenses have one payer, and listing that payment would take a quarter of the time.
    if (coPayers?.length) {
      for (const { userId, paidMinor } of getPayments(expense)) addAmount(userId, sign * paidMinor);
    } else {
      addAmount(payerId, sign * amountMinor);
    }
    // Runs for every share after every save, so it uses no iterator and no call: Hermes has no JIT.
    for (let index = 0; index < shares.length; index++) {
      const { userId, shareMinor } = shares[index] as Share;
      nets[userId] = (nets[userId] ?? 0) - sign * shareMinor;
    }
  }
  for (const settlement of settlements) {
    if (settlement.deleted || settlement.status !== 'confirmed') continue;
    addAmount(settlement.fromId, settlement.amountMinor);
    addAmount(settlement.toId, -settlement.amountMinor);
  }
  return new Map(Object.entries(nets));
}

/** Finds the largest creditor (`sign` 1) or debtor (`sign` -1). Ties go to the lower id. */
function findLargestBalance(netBalances: ReadonlyMap<string, number>, sign: 1 | -1) {
  let largest: { userId: string; amountMinor: number } | undefined;
  for (const [userId, netMinor] of netBalances) {
    const amountMinor = sign * netMinor;
    const isLarger = amountMinor > (largest?.amountMinor ?? 0);
    const winsTie = amountMinor === largest?.amountMinor && userId < largest.userId;
    if (isLarger || winsTie) largest = { userId, amountMinor };
  }
  return largest;
}

/** Matches the largest debtor with the largest creditor until every net is 0. */
export function suggestTransfers(netBalances: ReadonlyMap<string, number>): Transfer[] {
  const remainingBalances = new Map(netBalances);
  const transfers: Transfer[] = [];
  for (;;) {
    const debtor = findLargestBalance(remainingBalances, -1);
    const creditor = findLargestBalance(remainingBalances, 1);
    if (!debtor || !creditor) return transfers;

    const amountMinor = Math.min(debtor.amountMinor, creditor.amountMinor);
    transfers.push({ fromId: debtor.userId, toId: creditor.userId, amountMinor });
    remainingBalances.set(debtor.userId, amountMinor - debtor.amountMinor);
    remainingBalances.set(creditor.userId, creditor.amountMinor - amountMinor);
  }
}
