import { deburr, sortBy } from 'es-toolkit';

/** Lower case, without accents or punctuation: `L’Haÿ-les-Roses` gives `l hay les roses`. */
export function normalizeSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Returns a predicate for normalised texts that contain every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Sorts alphabetically, ignoring case and accents. */
export function sortByText<Row extends object>(rows: Row[], getText: (row: Row) => string): Row[] {
  const entries = rows.map((row) => ({ row, text: normalizeSearchText(getText(row)) }));
  return sortBy(entries, ['text']).map(({ row }) => row);
}
