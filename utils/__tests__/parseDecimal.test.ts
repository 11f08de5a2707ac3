import fc from 'fast-check';

import { formatNumber } from '../format';
import { parseDecimal } from '../parseDecimal';

test.each([
  '1 234,5',
  '1234.5',
  '1234,5',
  '1\u202f234,50',
  '1.234,5',
  '1,234.5',
  ' 01234,5 ',
  '1’234.5',
])('%j is 1234.5 in both languages', (text) => {
  expect(parseDecimal(text, 'fr')).toEqual({ type: 'number', value: 1234.5 });
  expect(parseDecimal(text, 'en')).toEqual({ type: 'number', value: 1234.5 });
});

test('three digits after the decimal separator of the language are decimals', () => {
  expect(parseDecimal('412,605', 'fr')).toEqual({ type: 'number', value: 412.605 });
});

test('three digits after the other separator are ambiguous', () => {
  expect(parseDecimal('412.605', 'fr')).toEqual({ type: 'ambiguous' });
});

test.each(['abc', '-3', '1e5', '1,2,3', ',', '1234567890123456'])('%j is invalid', (text) => {
  expect(parseDecimal(text, 'fr')).toEqual({ type: 'invalid' });
});

test('any text gives a finite, non-negative number or no number', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789,. -e') }), (text) => {
      const { value = 0 } = parseDecimal(text, 'fr');
      expect(Number.isFinite(value) && value >= 0).toBe(true);
    }),
  );
});

test('a number displayed in French parses back to itself', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(1, 10, 1000), (integer, divisor) => {
      const value = integer / divisor;
      expect(parseDecimal(formatNumber(value, 'fr'), 'fr')).toEqual({ type: 'number', value });
    }),
  );
});
