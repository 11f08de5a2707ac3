import { clamp, windowed } from 'es-toolkit';

import { getBoundingBox } from './geometry';
import { layOutLabel } from './label';
import type { Annotation, Box, Point, Size } from './types';

export function getAnnotationBox(annotation: Annotation, imageSize: Size): Box {
  const label = annotation.shape === 'text' ? layOutLabel(annotation, imageSize) : null;
  return label ?? getBoundingBox(annotation.points);
}

/** The topmost annotation at `point`. A line or label wins over a shape that encloses it. */
export function findAnnotationIndex(
  annotations: Annotation[],
  point: Point,
  tolerance: number,
  imageSize: Size,
): number | null {
  const hits = annotations
    .map((annotation, index) => ({ annotation, index }))
    .filter(({ annotation }) => isHit(annotation, point, tolerance, imageSize))
    .reverse();
  const isEnclosure = ({ shape }: Annotation) => shape === 'rectangle' || shape === 'ellipse';
  return (hits.find(({ annotation }) => !isEnclosure(annotation)) ?? hits[0])?.index ?? null;
}

/** Moves an annotation by `offset`, as far as the image allows. */
export function moveAnnotation(annotation: Annotation, offset: Point, imageSize: Size): Annotation {
  const box = getAnnotationBox(annotation, imageSize);
  const x = clamp(offset.x, -box.x, imageSize.width - box.x - box.width);
  const y = clamp(offset.y, -box.y, imageSize.height - box.y - box.height);
  // A label near an edge is drawn away from its point, so it moves from where it is seen.
  const points =
    annotation.shape === 'text'
      ? [{ x: box.x + box.width / 2, y: box.y + box.height / 2 }]
      : annotation.points;
  return {
    ...annotation,
    points: points.map((point) => ({ x: Math.round(point.x + x), y: Math.round(point.y + y) })),
  };
}

function isHit(annotation: Annotation, point: Point, tolerance: number, imageSize: Size): boolean {
  if (annotation.shape === 'arrow' || annotation.shape === 'freehand') {
    return windowed(annotation.points, 2).some(
      ([start, end]) => measureDistanceToSegment(point, start!, end!) <= tolerance,
    );
  }
  const { x, y, width, height } = getAnnotationBox(annotation, imageSize);
  return (
    Math.abs(point.x - x - width / 2) <= width / 2 + tolerance &&
    Math.abs(point.y - y - height / 2) <= height / 2 + tolerance
  );
}

function measureDistanceToSegment(point: Point, start: Point, end: Point): number {
  const [width, height] = [end.x - start.x, end.y - start.y];
  const projection = (point.x - start.x) * width + (point.y - start.y) * height;
  const ratio = clamp(projection / (width ** 2 + height ** 2 || 1), 0, 1);
  return Math.hypot(point.x - start.x - ratio * width, point.y - start.y - ratio * height);
}
