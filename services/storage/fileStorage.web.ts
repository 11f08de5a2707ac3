import { listDirectory, readFile, removeEntry, writeFile } from './originFileSystem';
import { getOwnerPath, type FileStorage, type StorageOwner } from './types';

export function createFileStorage(owner: StorageOwner): FileStorage {
  const resolvePath = (path: string) => `${getOwnerPath(owner)}/${path}`;

  return {
    write: (path, bytes) => writeFile(resolvePath(path), (output) => output.write(bytes)),
    async read(path) {
      const file = await readFile(resolvePath(path));
      return new Uint8Array(await file.arrayBuffer());
    },
    async readRange(path, offset, byteCount) {
      const file = await readFile(resolvePath(path));
      return new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer());
    },
    getRequestBody: (path) => readFile(resolvePath(path)),
    getByteCount: async (path) => (await readFile(resolvePath(path))).size,
    async moveIn(sourceUri, path) {
      // Asks the browser not to evict unsent photos. A refusal changes nothing else.
      void navigator.storage.persist();
      // The browser copies a blob from disk to disk, whereas a stream passes through the page.
      const source = await (await fetch(sourceUri)).blob();
      await writeFile(resolvePath(path), (output) => output.write(source));
      URL.revokeObjectURL(sourceUri);
    },
    async open(path) {
      const uri = URL.createObjectURL(await readFile(resolvePath(path)));
      return { uri, release: async () => URL.revokeObjectURL(uri) };
    },
    list: (path) => listDirectory(resolvePath(path)),
    remove: (path) => removeEntry(resolvePath(path)),
    async getFreeByteCount() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
