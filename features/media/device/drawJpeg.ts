import { type Jpeg, JPEG_QUALITY, type Size } from '../domain/images';

/** For the browser. The result has no metadata, and transparency becomes white. */
export async function drawJpeg(source: CanvasImageSource, { width, height }: Size): Promise<Jpeg> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}
