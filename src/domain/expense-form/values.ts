import type { Currency } from '../currency';
import type { Category } from '../schemas/fields';
import type { Expense } from '../schemas/records';

export const SPLIT_MODES = ['even', 'custom', 'shares', 'percent'] as const;
export type SplitMode = Expense['splitMode'];

/** Typed text by participant id. */
export type ParticipantTexts = Record<string, string>;

/** The inputs that determine who paid and who owes. */
export interface MoneyInputs {
  amountText: string;
  /** The currency of `amountText`, `coPayerTexts` and the custom split. */
  currency: Currency;
  /** How an amount in a currency other than the trip's is converted. */
  conversionMode: 'rate' | 'charged';
  rateText: string;
  rateBaseCurrency: Currency;
  chargedText: string;
  payerId: string;
  coPayerTexts: ParticipantTexts;
  splitMode: SplitMode;
  evenIds: string[];
  /** Each mode keeps its own inputs, so switching modes loses nothing. */
  splitTexts: Record<Exclude<SplitMode, 'even'>, ParticipantTexts>;
}

/** The state of the expense form. It is plain JSON, so it can be stored as a draft. */
export interface ExpenseFormValues {
  title: string;
  notes: string;
  date: string;
  category: Category;
  expenseType: Expense['expenseType'];
  activityId: string | null;
  money: MoneyInputs;
}
