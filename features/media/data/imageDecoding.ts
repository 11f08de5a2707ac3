import { Mutex } from 'async-mutex';

import { renderJpegs } from '../device/renderJpegs';
import type { Jpeg } from '../domain/images';

// A decoded 50-megapixel photo takes 200 MB, so the whole app decodes one at a time.
const decodingMutex = new Mutex();

export function renderJpegsSequentially(uri: string, maxEdges: number[]): Promise<Jpeg[]> {
  return decodingMutex.runExclusive(() => renderJpegs(uri, maxEdges));
}
