import { normalizeSearchText } from '@/utils/search';

/** Adds `addition` as a new sentence, unless it is already one of the sentences of `text`. */
export function appendSentence(text: string, addition: string): string {
  const [current, added] = [text.trim(), addition.trim()];
  const sentences = [current, ...current.split(/[.\n]/)].map(normalizeSearchText);
  if (!added || sentences.includes(normalizeSearchText(added))) return text;
  if (!current) return added;
  return `${current}${/[.!?]$/.test(current) ? '' : '.'} ${added}`;
}
