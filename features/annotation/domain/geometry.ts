import { clamp, round } from 'es-toolkit';

import { layOutLabel, type AnnotationLabel } from './label';
import type { Annotation, Box, Point, Size } from './types';

/** SVG values in image pixels, for a `viewBox` of `0 0 width height`. */
type AnnotationDrawing = {
  colour: string;
  /** Stroked with round caps and joins, and never filled. Empty for text. */
  path: string;
  strokeWidth: number;
  label: AnnotationLabel | null;
};

const STROKE_WIDTH_RATIO = 0.008;
const ARROW_HEAD_STROKE_WIDTHS = 5;
const ARROW_HEAD_ANGLE = Math.PI / 6;

export function buildAnnotationDrawing(annotation: Annotation, imageSize: Size): AnnotationDrawing {
  const strokeWidth = round(Math.max(imageSize.width, imageSize.height) * STROKE_WIDTH_RATIO, 1);
  return {
    colour: annotation.colour,
    path: buildPath(annotation, strokeWidth),
    strokeWidth,
    label: annotation.shape === 'text' ? layOutLabel(annotation, imageSize) : null,
  };
}

export function getBoundingBox(points: Point[]): Box {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

function buildPath({ shape, points }: Annotation, strokeWidth: number): string {
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end) return '';
  switch (shape) {
    case 'arrow':
      return buildArrowPath(start, end, strokeWidth);
    case 'rectangle':
      return buildRectanglePath(getBoundingBox(points));
    case 'ellipse':
      return buildEllipsePath(getBoundingBox(points));
    case 'freehand':
      return buildFreehandPath(start, points, end);
    case 'text':
      return '';
  }
}

function buildArrowPath(tail: Point, tip: Point, strokeWidth: number): string {
  const length = Math.hypot(tail.x - tip.x, tail.y - tip.y);
  const headLength = clamp(length / 2, strokeWidth * ARROW_HEAD_STROKE_WIDTHS);
  const shaftAngle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const formatHeadPoint = (angle: number) =>
    formatPoint(tip.x + headLength * Math.cos(angle), tip.y + headLength * Math.sin(angle));
  const tipText = formatPoint(tip.x, tip.y);
  const left = formatHeadPoint(shaftAngle - ARROW_HEAD_ANGLE);
  const right = formatHeadPoint(shaftAngle + ARROW_HEAD_ANGLE);
  return `M${formatPoint(tail.x, tail.y)}L${tipText}M${left}L${tipText}L${right}`;
}

function buildRectanglePath({ x, y, width, height }: Box): string {
  const corners = [
    formatPoint(x, y),
    formatPoint(x + width, y),
    formatPoint(x + width, y + height),
    formatPoint(x, y + height),
  ];
  return `M${corners.join('L')}Z`;
}

function buildEllipsePath({ x, y, width, height }: Box): string {
  const arc = `A${formatPoint(width / 2, height / 2)} 0 1 0 `;
  const left = formatPoint(x, y + height / 2);
  const right = formatPoint(x + width, y + height / 2);
  return `M${left}${arc}${right}${arc}${left}Z`;
}

/** Quadratic curves through the midpoints of consecutive samples smooth the stroke. */
function buildFreehandPath(start: Point, points: Point[], end: Point): string {
  const curves = points.slice(1, -1).map((control, index) => {
    const next = points[index + 2] ?? end;
    const midpoint = formatPoint((control.x + next.x) / 2, (control.y + next.y) / 2);
    return `Q${formatPoint(control.x, control.y)} ${midpoint}`;
  });
  return `M${formatPoint(start.x, start.y)}${curves.join('')}L${formatPoint(end.x, end.y)}`;
}

function formatPoint(x: number, y: number): string {
  return `${round(x, 1)} ${round(y, 1)}`;
}
