export const EXPORT_FORMATS = ['csv', 'json'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  json: 'application/json',
};

const FILE_NAME_PREFIX = 'Kafila';
/** Letters and digits of any script, with their combining marks such as Indic vowel signs. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Returns `Kafila-Spiti-Valley-2027-03-14.csv`. Only the words of `title` reach the file system. */
export function buildFileName(title: string, date: string, format: ExportFormat): string {
  const words = title.match(WORD_PATTERN) ?? [];
  return `${[FILE_NAME_PREFIX, ...words, date].join('-')}.${format}`;
}
