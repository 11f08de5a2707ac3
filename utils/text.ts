/** Trims, and composes accents so that typed and pasted text compare equal. */
export function cleanText(text: string): string {
  return text.normalize('NFC').trim();
}

export function cleanOptionalText(text: string): string | null {
  return cleanText(text) || null;
}
