import type { Language } from '@/config/i18n';

export type DecimalResult =
  | { type: 'number'; value: number }
  | { type: 'empty' }
  | { type: 'invalid' }
  /** Such as `1.234` in French: either 1234 or 1,234. */
  | { type: 'ambiguous' };

const decimalSeparators = { fr: ',', en: '.' };
const MAX_DIGIT_COUNT = 15;

const UNGROUPED = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

/** Parses a non-negative number written with either decimal separator and any digit grouping. */
export function parseDecimal(input: string, language: Language): DecimalResult {
  const text = input.replace(/[\s'’]/g, '');
  if (text === '') return { type: 'empty' };
  if (text.replace(/\D/g, '').length > MAX_DIGIT_COUNT) return { type: 'invalid' };

  const groupSeparator = GROUPED.exec(text)?.[1];
  if (UNGROUPED.test(text)) {
    if (groupSeparator && groupSeparator !== decimalSeparators[language]) {
      return { type: 'ambiguous' };
    }
    return { type: 'number', value: Number(text.replace(',', '.')) };
  }
  if (!groupSeparator) return { type: 'invalid' };
  return { type: 'number', value: Number(text.replaceAll(groupSeparator, '').replace(',', '.')) };
}
