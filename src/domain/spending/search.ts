import { getCurrencySymbol, type Currency } from '../currency';
import { formatPlainAmount, parseAmountMinor } from '../money';
import type { Expense } from '../schemas/records';
import { normalizeInput } from '../text';

interface SearchFields {
  text: string;
  amounts: string[];
}

/** Expenses are immutable, so each is normalized once instead of on every keystroke. */
const searchFieldsCache = new WeakMap<Expense, SearchFields>();

function normalizeText(text: string): string {
  return normalizeInput(text).toLowerCase().replace(/['‘’]/g, '');
}

function getSearchFields(expense: Expense): SearchFields {
  let fields = searchFieldsCache.get(expense);
  if (!fields) {
    fields = {
      text: normalizeText(`${expense.title} ${expense.notes ?? ''}`),
      amounts: [expense, expense.originalAmount]
        .filter((amount) => amount !== null)
        .map(({ amountMinor, currency }) =>
          formatPlainAmount(amountMinor, currency, { fixedDecimals: true }),
        ),
    };
    searchFieldsCache.set(expense, fields);
  }
  return fields;
}

/** Lists both readings of `term`: `3,6` is the start of 3,600 and also the whole of 3.60. */
function listAmountPrefixes(term: string, currency: Currency): string[] {
  const typedPrefix = term.replace(getCurrencySymbol(currency), '').replace(/,/g, '');
  const parsed = parseAmountMinor(term, currency);
  return parsed.ok ? [typedPrefix, formatPlainAmount(parsed.amountMinor, currency)] : [typedPrefix];
}

function createTermPredicate(term: string, currency: Currency) {
  const prefixes = listAmountPrefixes(term, currency);
  return ({ text, amounts }: SearchFields) =>
    text.includes(term) ||
    amounts.some((amount) => prefixes.some((prefix) => amount.startsWith(prefix)));
}

/**
 * Keeps the expenses that match `query` as a whole, such as `Rs. 450/-`, or match each of its
 * words. A term matches any part of the title or notes, or the start of an amount.
 */
export function searchExpenses(
  expenses: readonly Expense[],
  query: string,
  currency: Currency,
): readonly Expense[] {
  const normalizedQuery = normalizeText(query).replace(/\s+/g, ' ');
  if (normalizedQuery === '') return expenses;

  const matchesQuery = createTermPredicate(normalizedQuery, currency);
  const wordPredicates = normalizedQuery
    .split(' ')
    .map((word) => createTermPredicate(word, currency));
  return expenses.filter((expense) => {
    const fields = getSearchFields(expense);
    return matchesQuery(fields) || wordPredicates.every((matchesWord) => matchesWord(fields));
  });
}
