const INDIC_DIGIT_PATTERN = /[०-९০-৯੦-੯]/g;
/** Devanagari, Bengali and Gurmukhi each have their zero at this offset in a 16-code-point row. */
const INDIC_ZERO_OFFSET = 6;
/** Zero-width and direction marks, which contact lists and chat apps add to copied text. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/**
 * Normalizes a typed or pasted number, code or address: Latin digits, no invisible characters
 * and no surrounding white space. Not for names or notes, where zero-width joiners matter.
 */
export function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(INDIC_DIGIT_PATTERN, (digit) => String((digit.charCodeAt(0) % 16) - INDIC_ZERO_OFFSET))
    .trim();
}
