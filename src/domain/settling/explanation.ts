import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { getPayments } from '../balances';
import { getLocalDate } from '../dates';
import type { Roster } from '../roster';
import type { Expense, Settlement } from '../schemas/records';

/** The sign with which each kind of amount enters a net. */
const TERM_SIGNS = {
  paid: 1,
  share: -1,
  refundReceived: -1,
  refundShare: 1,
  sent: 1,
  received: -1,
} as const;

export type TermKind = keyof typeof TERM_SIGNS;

const TERM_KINDS = Object.keys(TERM_SIGNS) as TermKind[];
const EXPENSE_TERM_KINDS = {
  purchase: { payerKind: 'paid', shareKind: 'share' },
  refund: { payerKind: 'refundReceived', shareKind: 'refundShare' },
} as const;

/** One addend of a net. */
export interface BalanceTerm {
  kind: TermKind;
  netMinor: number;
}

interface LedgerEntry {
  kind: TermKind;
  userId: string;
  amountMinor: number;
}

type LineSource = { type: 'expense'; record: Expense } | { type: 'settlement'; record: Settlement };

export interface BalanceLine {
  source: LineSource;
  date: string;
  terms: BalanceTerm[];
  netMinor: number;
  /** The explained ids that the record names. */
  ledgerIds: string[];
}

export interface BalanceExplanation {
  /** Newest first. */
  lines: BalanceLine[];
  totals: BalanceTerm[];
  netMinor: number;
}

/**
 * Returns every id under which records name `participantId`, a merged guest's included. With
 * `isCombined` it adds the ids of the people that this participant settles for.
 */
export function getLedgerIds(
  roster: Roster,
  participantId: string,
  isCombined: boolean,
): Set<string> {
  const aliasIds = [...roster.participantsById]
    .filter(([, { id, settlerId }]) => (isCombined ? settlerId : id) === participantId)
    .map(([aliasId]) => aliasId);
  return new Set([participantId, ...aliasIds]);
}

function listExpenseEntries(expense: Expense, ledgerIds: ReadonlySet<string>): LedgerEntry[] {
  const { payerKind, shareKind } = EXPENSE_TERM_KINDS[expense.expenseType];
  return [
    ...getPayments(expense)
      .filter(({ userId }) => ledgerIds.has(userId))
      .map(({ userId, paidMinor }) => ({ kind: payerKind, userId, amountMinor: paidMinor })),
    ...expense.shares
      .filter(({ userId }) => ledgerIds.has(userId))
      .map(({ userId, shareMinor }) => ({ kind: shareKind, userId, amountMinor: shareMinor })),
  ];
}

function listSettlementEntries(
  { fromId, toId, amountMinor }: Settlement,
  ledgerIds: ReadonlySet<string>,
): LedgerEntry[] {
  const entries: LedgerEntry[] = [
    { kind: 'sent', userId: fromId, amountMinor },
    { kind: 'received', userId: toId, amountMinor },
  ];
  return entries.filter(({ userId }) => ledgerIds.has(userId));
}

/** Returns one term for each kind whose sum is not 0. */
function mergeTerms(terms: readonly BalanceTerm[]): BalanceTerm[] {
  return TERM_KINDS.map((kind) => ({
    kind,
    netMinor: sumBy(terms, (term) => (term.kind === kind ? term.netMinor : 0)),
  })).filter(({ netMinor }) => netMinor !== 0);
}

function buildLine(source: LineSource, date: string, entries: LedgerEntry[]): BalanceLine {
  const terms = mergeTerms(
    entries.map(({ kind, amountMinor }) => ({ kind, netMinor: TERM_SIGNS[kind] * amountMinor })),
  );
  const netMinor = sumBy(terms, (term) => term.netMinor);
  return { source, date, terms, netMinor, ledgerIds: entries.map(({ userId }) => userId) };
}

/** Lists each expense and confirmed settlement that makes up the joint net of `ledgerIds`. */
export function explainBalance(
  ledgerIds: ReadonlySet<string>,
  expenses: readonly Expense[],
  settlements: readonly Settlement[],
): BalanceExplanation {
  const expenseLines = expenses.map((record) =>
    buildLine({ type: 'expense', record }, record.date, listExpenseEntries(record, ledgerIds)),
  );
  const settlementLines = settlements
    .filter(({ status }) => status === 'confirmed')
    .map((record) =>
      buildLine(
        { type: 'settlement', record },
        getLocalDate(record.createdAt),
        listSettlementEntries(record, ledgerIds),
      ),
    );
  const lines = orderBy(
    [...expenseLines, ...settlementLines].filter(({ terms }) => terms.length > 0),
    [(line) => line.date, (line) => line.source.record.createdAt],
    ['desc', 'desc'],
  );
  return {
    lines,
    totals: mergeTerms(lines.flatMap(({ terms }) => terms)),
    netMinor: sumBy(lines, (line) => line.netMinor),
  };
}
