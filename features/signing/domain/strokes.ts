import { sumBy } from 'es-toolkit';

import { buildAnnotationDrawing } from '@/features/annotation';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
/** The samples between a touch and its release, in points from the pad's top left corner. */
export type Stroke = Point[];

/** In points. It has the proportions of the signature image. */
export const EXPORT_VIEW_SIZE = { width: 250, height: 100 };

const MIN_INK_LENGTH = 60;
const MIN_INK_EXTENT = 24;
const FIT_MARGIN = 8;

export function getInkBounds(strokes: Stroke[]): Point & Size {
  const xValues = strokes.flat().map((point) => point.x);
  const yValues = strokes.flat().map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

function measureLength(stroke: Stroke): number {
  return sumBy(stroke.slice(1), (point, index) =>
    Math.hypot(point.x - stroke[index]!.x, point.y - stroke[index]!.y),
  );
}

/** False for an empty pad, for dots, and for strokes smaller than `MIN_INK_EXTENT`. */
export function isSignatureDrawn(strokes: Stroke[]): boolean {
  const lines = strokes.filter((stroke) => {
    const { width, height } = getInkBounds([stroke]);
    return Math.hypot(width, height) >= MIN_INK_EXTENT;
  });
  return sumBy(lines, measureLength) >= MIN_INK_LENGTH;
}

/** Centres the ink in a pad that no longer contains it, and shrinks it if needed. */
export function fitStrokes(strokes: Stroke[], pad: Size): Stroke[] {
  if (strokes.length === 0) return strokes;
  const ink = getInkBounds(strokes);
  if (ink.x + ink.width <= pad.width && ink.y + ink.height <= pad.height) return strokes;
  const scale = Math.min(
    1,
    (pad.width - 2 * FIT_MARGIN) / ink.width,
    (pad.height - 2 * FIT_MARGIN) / ink.height,
  );
  const left = (pad.width - ink.width * scale) / 2;
  const top = (pad.height - ink.height * scale) / 2;
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({ x: left + (x - ink.x) * scale, y: top + (y - ink.y) * scale })),
  );
}

/** Smoothed SVG path data. */
export function buildStrokesPath(strokes: Stroke[]): string {
  const drawFreehand = (points: Stroke) =>
    buildAnnotationDrawing(
      { shape: 'freehand', points, colour: '', text: null },
      getInkBounds([points]),
    ).path;
  return strokes.map(drawFreehand).join('');
}
