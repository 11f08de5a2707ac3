import type { SharedRefType } from 'expo';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { fitSize, type Jpeg, JPEG_QUALITY } from '../domain/images';

async function saveJpeg(image: ImageRef): Promise<Jpeg> {
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  const file = new File(uri);
  try {
    return { bytes: await file.bytes(), width, height };
  } finally {
    file.delete();
  }
}

/**
 * Decodes `source` once and encodes one JPEG for each of `maxEdges`, in descending order.
 * The module applies the EXIF orientation as it decodes, and writes none of the source's metadata.
 */
export async function renderJpegs(
  source: string | SharedRefType<'image'>,
  maxEdges: number[],
): Promise<Jpeg[]> {
  const context = ImageManipulator.manipulate(source);
  const images: ImageRef[] = [];
  try {
    const original = await context.renderAsync();
    images.push(original);
    const jpegs: Jpeg[] = [];
    for (const maxEdge of maxEdges) {
      const image = await context.resize(fitSize(original, maxEdge)).renderAsync();
      images.push(image);
      jpegs.push(await saveJpeg(image));
    }
    return jpegs;
  } finally {
    // The garbage collector does not see native bitmaps, and would free them too late.
    for (const image of images) image.release();
    context.release();
  }
}
