import type { Point, Size } from './types';

/** `x` and `y` are the offset of the image's centre from the canvas's centre, in screen points. */
export type Viewport = Point & { zoom: number };

/** `fittedScale` is the number of screen points per image pixel when the whole image shows. */
export type CanvasLayout = { canvasSize: Size; imageSize: Size; fittedScale: number };

export const fittedViewport: Viewport = { x: 0, y: 0, zoom: 1 };
const MAX_ZOOM = 6;

export function createCanvasLayout(canvasSize: Size, imageSize: Size): CanvasLayout {
  const fittedScale = Math.min(
    canvasSize.width / imageSize.width,
    canvasSize.height / imageSize.height,
  );
  return { canvasSize, imageSize, fittedScale };
}

export function toImagePoint(point: Point, viewport: Viewport, layout: CanvasLayout): Point {
  const { canvasSize, imageSize, fittedScale } = layout;
  const scale = fittedScale * viewport.zoom;
  return {
    x: (point.x - canvasSize.width / 2 - viewport.x) / scale + imageSize.width / 2,
    y: (point.y - canvasSize.height / 2 - viewport.y) / scale + imageSize.height / 2,
  };
}

/** Zooms by `factor`, and brings what was under the canvas point `from` under `to`. */
export function transformViewport(
  viewport: Viewport,
  { from, to, factor }: { from: Point; to: Point; factor: number },
  { canvasSize, imageSize, fittedScale }: CanvasLayout,
): Viewport {
  'worklet';
  const zoom = Math.min(Math.max(viewport.zoom * factor, 1), MAX_ZOOM);
  const computeOffset = (axis: 'x' | 'y', side: 'width' | 'height') => {
    const centre = canvasSize[side] / 2;
    const offset =
      to[axis] - centre - ((from[axis] - centre - viewport[axis]) * zoom) / viewport.zoom;
    const limit = Math.max(0, (imageSize[side] * fittedScale * zoom - canvasSize[side]) / 2);
    return Math.min(Math.max(offset, -limit), limit);
  };
  return { zoom, x: computeOffset('x', 'width'), y: computeOffset('y', 'height') };
}
