import { fitSize, type Jpeg } from '../domain/images';
import { drawJpeg } from './drawJpeg';

export async function renderJpegs(uri: string, maxEdges: number[]): Promise<Jpeg[]> {
  const blob = await (await fetch(uri)).blob();
  const bitmap = await createImageBitmap(blob, { imageOrientation: 'from-image' });
  try {
    return maxEdges.map((maxEdge) => drawJpeg(bitmap, fitSize(bitmap, maxEdge)));
  } finally {
    bitmap.close();
  }
}
