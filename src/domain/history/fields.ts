import type { Currency } from '../currency';
import type { Category } from '../schemas/fields';
import type { Expense, Settlement } from '../schemas/records';

export type FieldName =
  | 'title'
  | 'expenseType'
  | 'amount'
  | 'originalAmount'
  | 'exchangeRate'
  | 'payer'
  | 'recipient'
  | 'date'
  | 'category'
  | 'notes'
  | 'activity'
  | 'splitMode'
  | 'share'
  | 'method'
  | 'status'
  | 'upiReference'
  | 'startTime'
  | 'endTime'
  | 'endDate'
  | 'place';

export type FieldValue =
  | { type: 'text'; text: string }
  | { type: 'amount'; amountMinor: number; currency: Currency }
  | { type: 'rate'; rate: string; baseCurrency: Currency; quoteCurrency: Currency }
  | { type: 'participant'; participantId: string }
  | { type: 'contribution'; participantId: string; amountMinor: number; currency: Currency }
  | { type: 'date'; date: string }
  | { type: 'category'; category: Category }
  | { type: 'activity'; activityId: string }
  | { type: 'shareCount'; count: number }
  | { type: 'percent'; basisPoints: number }
  | {
      type: 'option';
      option: Expense['expenseType' | 'splitMode'] | Settlement['method' | 'status'];
    };

/** One value that a user entered in a record. A name repeats for a list, such as several payers. */
export interface Field {
  name: FieldName;
  /** The owner of a `share`. */
  participantId?: string;
  value: FieldValue | null;
}

export function buildTextField(name: FieldName, text: string | null): Field {
  return { name, value: text === null ? null : { type: 'text', text } };
}

export function buildAmountValue(amountMinor: number, currency: Currency): FieldValue {
  return { type: 'amount', amountMinor, currency };
}
