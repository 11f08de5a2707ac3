import fc from 'fast-check';

import { normalizePhoneNumber } from '../domain/phoneNumber';

test.each([
  '0612345678',
  '06.12.34.56.78',
  '06-12-34-56-78',
  '+33 6 12 34 56 78',
  '+33 (0)6 12 34 56 78',
  '0033612345678',
  ' 06\u00a012\u202f34 56 78 ',
])('%j is the same French number', (text) => {
  expect(normalizePhoneNumber(text)).toBe('06 12 34 56 78');
});

test('a foreign number keeps its country code', () => {
  expect(normalizePhoneNumber('+32470123456')).toBe('+32 470 12 34 56');
});

test('an incomplete number is refused', () => {
  expect(normalizePhoneNumber('06 12 34')).toBeNull();
});

test('a normalised number normalises to itself', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^0[1-7][0-9]{8}$/), (digits) => {
      const number = normalizePhoneNumber(digits);
      expect(normalizePhoneNumber(number)).toBe(number);
    }),
  );
});
