import fc from 'fast-check';

import { buildAnnotationDrawing } from '../domain/geometry';

const imageSize = { width: 1000, height: 750 };
const corners = [
  { x: 300, y: 200 },
  { x: 100, y: 100 },
];

function draw(shape, points, fields = {}) {
  return buildAnnotationDrawing({ shape, points, colour: '#000000', ...fields }, imageSize);
}

test('a rectangle may be dragged from any corner', () => {
  expect(draw('rectangle', corners).path).toBe('M100 100L300 100L300 200L100 200Z');
});

test('an ellipse fills the dragged box', () => {
  expect(draw('ellipse', corners).path).toBe('M100 150A100 50 0 1 0 300 150A100 50 0 1 0 100 150Z');
});

test('the head of an arrow is at its last point', () => {
  const points = [
    { x: 0, y: 100 },
    { x: 200, y: 100 },
  ];

  expect(draw('arrow', points).path).toBe('M0 100L200 100M165.4 120L200 100L165.4 80');
});

test.each([
  ['#000000', '#FFFFFF'],
  ['#FBBF24', '#000000'],
])('a label on %s has %s text', (colour, expected) => {
  expect(draw('text', corners, { colour, text: 'Fissure' }).label.textColour).toBe(expected);
});

test('a label keeps all its text and stays inside the image', () => {
  const point = fc.record({ x: fc.nat(1000), y: fc.nat(750) });
  const text = fc.string({ unit: 'grapheme', maxLength: 120 }).filter((value) => value.trim());
  fc.assert(
    fc.property(point, text, (centre, text) => {
      const { x, y, width, height, lines } = draw('text', [centre], { text }).label;

      const printedText = lines.map((line) => line.text).join('');
      expect(printedText.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(Math.min(x, y, 1000 - x - width, 750 - y - height)).toBeGreaterThanOrEqual(0);
    }),
  );
});
