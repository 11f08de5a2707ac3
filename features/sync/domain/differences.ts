import { diffWordsWithSpace } from 'diff';

type TextSegment = { text: string; isDifferent: boolean };

/** Bounds the time spent on two long, unrelated texts. */
const MAX_EDIT_LENGTH = 400;

/** Splits `text` into the words that `otherText` shares and those that it lacks. */
export function markDifferences(text: string, otherText: string): TextSegment[] {
  const changes = diffWordsWithSpace(otherText, text, { maxEditLength: MAX_EDIT_LENGTH });
  if (!changes) return [{ text, isDifferent: true }];
  return changes
    .filter((change) => !change.removed)
    .map((change) => ({ text: change.value, isDifferent: change.added }));
}
