// Jest has no image decoder, so each JPEG is the source's bytes. e2e/media.spec.ts decodes real ones.
import { File } from 'expo-file-system';

export const renderJpegs = jest.fn(async (uri: string, maxEdges: number[]) => {
  const bytes = await new File(uri).bytes();
  return maxEdges.map((maxEdge) => ({ bytes, width: maxEdge, height: maxEdge * 0.75 }));
});
