import Papa from 'papaparse';

import { getMinorUnitsPerMajor, type Currency } from '../currency';

/** A string is written as text, a number as a number and null as an empty cell. */
export type Cell = string | number | null;
export type Row = Cell[];

/** Without it, Excel decodes the file in the system code page instead of UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses multi-line text, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Text such as `007` or `12/3`. A `YYYY-MM-DD` date is exempt, because it should become a date. */
const NUMERIC_TEXT_PATTERN = /^(?!\d{4}-\d\d-\d\d$)[\d\s.,:/%()-]+$/;
const ESCAPED_TEXT_PATTERN = new RegExp(`${FORMULA_PATTERN.source}|${NUMERIC_TEXT_PATTERN.source}`);

export function getAmountCell(amountMinor: number, currency: Currency): number {
  return amountMinor / getMinorUnitsPerMajor(currency);
}

/** Prefixes an apostrophe to each string that a spreadsheet would read as a formula or a number. */
export function serializeRows(rows: Row[]): string {
  const csv = Papa.unparse(rows, {
    escapeFormulae: ESCAPED_TEXT_PATTERN,
    // Some importers also split unquoted text at semicolons and tabs.
    quotes: (cell) => typeof cell === 'string',
  });
  return BYTE_ORDER_MARK + csv;
}
