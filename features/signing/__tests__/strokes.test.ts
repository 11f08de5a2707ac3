import fc from 'fast-check';

import { fitStrokes, getInkBounds, isSignatureDrawn } from '../domain/strokes';

const tremor = Array.from({ length: 200 }, (_, index) => ({ x: 50 + (index % 3), y: 50 }));

test.each([
  ['an empty pad', []],
  ['a dot', [[{ x: 50, y: 50 }]]],
  ['two distant dots', [[{ x: 10, y: 10 }], [{ x: 200, y: 100 }]]],
  ['a tremor on one spot', [tremor]],
])('refuses %s', (_, strokes) => {
  expect(isSignatureDrawn(strokes)).toBe(false);
});

test('accepts a cross', () => {
  const cross = [
    [
      { x: 0, y: 0 },
      { x: 30, y: 30 },
    ],
    [
      { x: 30, y: 0 },
      { x: 0, y: 30 },
    ],
  ];

  expect(isSignatureDrawn(cross)).toBe(true);
});

test('keeps every point inside a resized pad', () => {
  const point = fc.record({ x: fc.nat(900), y: fc.nat(300) });
  const strokesArbitrary = fc.array(fc.array(point, { minLength: 1 }), { minLength: 1 });
  const padArbitrary = fc.record({
    width: fc.integer({ min: 200, max: 600 }),
    height: fc.integer({ min: 160, max: 270 }),
  });

  fc.assert(
    fc.property(strokesArbitrary, padArbitrary, (strokes, pad) => {
      const fittedStrokes = fitStrokes(strokes, pad);

      const { x, y, width, height } = getInkBounds(fittedStrokes);
      expect(fittedStrokes.flat()).toHaveLength(strokes.flat().length);
      expect(Math.min(x, y, pad.width - x - width, pad.height - y - height)).toBeGreaterThanOrEqual(
        0,
      );
    }),
  );
});
