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
  const accounts = new Map<string, { netMinor: number }>();
  function getAccount(userId: string) {
    const account = accounts.get(userId) ?? { netMinor: 0 };
    accounts.set(userId, account);
    return account;
  }

  for (const expense of expenses) {
    if (expense.deleted) continue;
    const sign = getExpenseSign(expense);
    for (const { userId, paidMinor } of getPayments(expense)) {
      getAccount(userId).netMinor += sign * paidMinor;
    }
    // The app's hottest loop. Without a JIT, an iterator and a call per share double its cost.
    const { shares } = expense;
    for (let index = 0; index < shares.length; index++) {
      const { userId, shareMinor } = shares[index] as Share;
      (accounts.get(userId) ?? getAccount(userId)).netMinor -= sign * shareMinor;
    }
  }
  for (const settlement of settlements) {
    if (settlement.deleted || settlement.status !== 'confirmed') continue;
    getAccount(settlement.fromId).netMinor += settlement.amountMinor;
    getAccount(settlement.toId).netMinor -= settlement.amountMinor;
  }
  return new Map([...accounts].map(([userId, { netMinor }]) => [userId, netMinor]));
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
