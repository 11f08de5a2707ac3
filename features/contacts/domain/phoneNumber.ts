import parsePhoneNumber from 'libphonenumber-js/min';

const DEFAULT_COUNTRY = 'FR';

function parsePossibleNumber(text: string) {
  const number = parsePhoneNumber(text.replace(/\s/g, ' ').trim(), {
    defaultCountry: DEFAULT_COUNTRY,
    extract: false,
  });
  return number?.isPossible() ? number : undefined;
}

/** Returns `06 12 34 56 78` for a French number however it is typed, or `null` if it is not one. */
export function normalizePhoneNumber(text: string): string | null {
  const number = parsePossibleNumber(text);
  if (!number) return null;
  return number.country === DEFAULT_COUNTRY
    ? number.formatNational()
    : number.formatInternational();
}

export function getPhoneUri(text: string): string | undefined {
  return parsePossibleNumber(text)?.getURI();
}
