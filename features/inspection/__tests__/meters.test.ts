import fc from 'fast-check';

import { formatEditableNumber } from '@/utils/format';
import { parseDecimal } from '@/utils/parseDecimal';

import { listMeterIndexes } from '../domain/meters';

it.each(['fr', 'en'])('in %s, parses every displayed reading back to its value', (language) => {
  const readings = fc
    .tuple(fc.nat(999_999_999), fc.constantFrom(1, 10, 1000))
    .map(([digits, divisor]) => digits / divisor);

  fc.assert(
    fc.property(readings, (value) => {
      expect(parseDecimal(formatEditableNumber(value, language), language)).toEqual({
        type: 'number',
        value,
      });
    }),
  );
});

it('does not compare indexes after a change of tariff', () => {
  const meter = { tariff: 'peak_off_peak', previousValue: 900, previousOffPeakValue: null };

  expect(listMeterIndexes(meter).map((index) => index.previousValue)).toEqual([null, null]);
});
