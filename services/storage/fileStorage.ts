import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { reportFullDisk } from './reportFullDisk';
import { getOwnerPath, type FileStorage, type StorageOwner } from './types';

export function createFileStorage(owner: StorageOwner): FileStorage {
  // iOS moves the document directory on an update, so no absolute path is ever stored.
  const getFile = (path: string) => new File(Paths.document, getOwnerPath(owner), path);
  const getDirectory = (path: string) => new Directory(Paths.document, getOwnerPath(owner), path);

  function prepareFile(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    write: (path, bytes) =>
      reportFullDisk(async () => {
        const file = prepareFile(path);
        file.create({ overwrite: true });
        file.write(bytes);
      }),
    read: async (path) => getFile(path).bytes(),
    async readRange(path, offset, byteCount) {
      const handle = getFile(path).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    getRequestBody: async (path) => ({ uri: getFile(path).uri }),
    getByteCount: async (path) => getFile(path).size,
    moveIn: (sourceUri, path) => reportFullDisk(() => new File(sourceUri).move(prepareFile(path))),
    open: async (path) => ({ uri: getFile(path).uri, release: async () => {} }),
    async list(path) {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async remove(path) {
      const entry = getFile(path).exists ? getFile(path) : getDirectory(path);
      if (entry.exists) entry.delete();
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
