// Path-based access to the browser's origin private file system.
import { StorageFullError } from './types';

function hasErrorName(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

async function getDirectory(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

async function getParent(path: string, create: boolean) {
  const names = path.split('/').filter(Boolean);
  const name = names.pop() ?? '';
  return { directory: await getDirectory(names, create), name };
}

export async function readFile(path: string): Promise<File> {
  const { directory, name } = await getParent(path, false);
  return (await directory.getFileHandle(name)).getFile();
}

/** The browser publishes the content only when `write` has succeeded. */
export async function writeFile(
  path: string,
  write: (output: FileSystemWritableFileStream) => Promise<void>,
): Promise<void> {
  try {
    const { directory, name } = await getParent(path, true);
    const output = await (await directory.getFileHandle(name, { create: true })).createWritable();
    try {
      await write(output);
    } catch (error) {
      await output.abort();
      throw error;
    }
    await output.close();
  } catch (cause) {
    throw hasErrorName(cause, 'QuotaExceededError') ? new StorageFullError({ cause }) : cause;
  }
}

export async function listDirectory(path: string): Promise<string[]> {
  const names: string[] = [];
  try {
    const directory = await getDirectory(path.split('/'), false);
    for await (const name of directory.keys()) names.push(name);
  } catch (error) {
    if (!hasErrorName(error, 'NotFoundError')) throw error;
  }
  return names;
}

export async function removeEntry(path: string): Promise<void> {
  try {
    const { directory, name } = await getParent(path, false);
    await directory.removeEntry(name, { recursive: true });
  } catch (error) {
    if (!hasErrorName(error, 'NotFoundError')) throw error;
  }
}
