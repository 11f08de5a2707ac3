import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit';

import { getLanguage, i18n, type Language } from '@/config/i18n';

const locales = { fr: 'fr-FR', en: 'en-GB' };

// Constructing an Intl formatter costs far more than using one.
const getFormatters = memoize((language: Language) => ({
  shortDate: new Intl.DateTimeFormat(locales[language], { dateStyle: 'medium' }),
  longDate: new Intl.DateTimeFormat(locales[language], { dateStyle: 'long' }),
  dateTime: new Intl.DateTimeFormat(locales[language], { dateStyle: 'long', timeStyle: 'short' }),
  number: new Intl.NumberFormat(locales[language], { maximumFractionDigits: 6 }),
  price: new Intl.NumberFormat(locales[language], { style: 'currency', currency: 'EUR' }),
}));

/** French writes the first day of a month as an ordinal. */
function addFrenchOrdinal(text: string, language: Language): string {
  return language === 'fr' ? text.replace(/^1(?=\s)/, '1er') : text;
}

export function formatShortDate(isoDate: string, language = getLanguage()): string {
  return addFrenchOrdinal(getFormatters(language).shortDate.format(parseISO(isoDate)), language);
}

export function formatLongDate(isoDate: string, language = getLanguage()): string {
  return addFrenchOrdinal(getFormatters(language).longDate.format(parseISO(isoDate)), language);
}

export function formatDateTime(isoDate: string, language = getLanguage()): string {
  return addFrenchOrdinal(getFormatters(language).dateTime.format(parseISO(isoDate)), language);
}

export function formatNumber(value: number, language = getLanguage()): string {
  return getFormatters(language).number.format(value);
}

/** Groups digits with spaces, since `parseDecimal` finds the English `1,234` ambiguous. */
export function formatEditableNumber(value: number | null, language: Language): string {
  if (value === null) return '';
  const text = formatNumber(value, language);
  return language === 'en' ? text.replaceAll(',', '\u202f') : text;
}

export function formatPrice(amountCents: number, language = getLanguage()): string {
  return getFormatters(language).price.format(amountCents / 100);
}

export function formatByteCount(byteCount: number, language = getLanguage()): string {
  const [unit, divisor] =
    byteCount >= 1e9
      ? (['gigabytes', 1e9] as const)
      : byteCount >= 1e6
        ? (['megabytes', 1e6] as const)
        : (['kilobytes', 1e3] as const);
  const value = formatNumber(Math.round((byteCount / divisor) * 10) / 10, language);
  return i18n.t(`common.units.${unit}`, { value, lng: language });
}

/** 75 seconds is `1:15`. */
export function formatClockTime(totalSeconds: number): string {
  const seconds = Math.round(totalSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Joins the parts that are present: `Lyon · 46 m²`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
