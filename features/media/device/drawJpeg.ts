import { toByteArray } from 'base64-js';

import { type Jpeg, JPEG_QUALITY, type Size } from '../domain/images';

/** For the browser. The result has no metadata, and transparency becomes white. */
export function drawJpeg(
  source: CanvasImageSource,
  { width, height }: Size,
  quality = JPEG_QUALITY,
): Jpeg {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  // `toBlob` encodes in idle time only, which takes seconds while the viewfinder is running.
  const [, base64] = canvas.toDataURL('image/jpeg', quality).split(',');
  return { bytes: toByteArray(base64!) as Jpeg['bytes'], width, height };
}
