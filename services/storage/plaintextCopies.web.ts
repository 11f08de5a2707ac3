import { readFile, removeEntry, writeFile } from './originFileSystem';
import type { ChunkSource, FileDescription, FileLease } from './types';

const DIRECTORY_NAME = 'plaintext';
// The browser does not say when a download has finished reading its source.
const DOWNLOAD_LIFETIME_MS = 10 * 60 * 1000;

async function writeCopy(source: ChunkSource, { fileName, mimeType }: FileDescription) {
  const path = `${DIRECTORY_NAME}/${crypto.randomUUID()}`;
  await writeFile(path, async (output) => {
    for (let index = 0; index < source.chunkCount; index += 1) {
      await output.write(await source.readChunk(index));
    }
  });
  const file = new File([await readFile(path)], fileName, { type: mimeType });
  const uri = URL.createObjectURL(file);
  async function release() {
    URL.revokeObjectURL(uri);
    await removeEntry(path);
  }
  return { file, uri, release };
}

function downloadCopy(copy: FileLease, fileName: string): void {
  Object.assign(document.createElement('a'), { href: copy.uri, download: fileName }).click();
  setTimeout(copy.release, DOWNLOAD_LIFETIME_MS);
}

export function createPlaintextCopy(
  source: ChunkSource,
  description: FileDescription,
): Promise<FileLease> {
  return writeCopy(source, description);
}

export function deletePlaintextCopies(): Promise<void> {
  return removeEntry(DIRECTORY_NAME);
}

/** A browser that cannot share files downloads the file instead. */
export async function sharePlaintextCopy(
  source: ChunkSource,
  description: FileDescription,
): Promise<void> {
  const copy = await writeCopy(source, description);
  const data = { files: [copy.file] };
  if (!navigator.canShare?.(data) || !navigator.userActivation.isActive) {
    return downloadCopy(copy, description.fileName);
  }
  try {
    await navigator.share(data);
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  } finally {
    setTimeout(copy.release, DOWNLOAD_LIFETIME_MS);
  }
}

export async function savePlaintextCopy(
  source: ChunkSource,
  description: FileDescription,
): Promise<boolean> {
  downloadCopy(await writeCopy(source, description), description.fileName);
  return true;
}
