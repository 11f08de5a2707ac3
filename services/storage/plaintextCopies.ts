import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { reportFullDisk } from './reportFullDisk';
import type { ChunkSource, FileDescription, FileLease } from './types';

const DIRECTORY_NAME = 'plaintext';
// The system modules write shots and picked files here, and a kill can leave them behind.
const MODULE_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'ImagePicker', 'DocumentPicker'];
// Android resolves the share sheet before the receiving app has read the file.
const ANDROID_SHARE_LIFETIME_MS = 10 * 60 * 1000;

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

async function writeChunks(file: File, source: ChunkSource): Promise<void> {
  const handle = file.open(FileMode.WriteOnly);
  try {
    for (let index = 0; index < source.chunkCount; index += 1) {
      handle.writeBytes(await source.readChunk(index));
    }
  } finally {
    handle.close();
  }
}

export async function createPlaintextCopy(
  source: ChunkSource,
  { fileName }: FileDescription,
): Promise<FileLease> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, randomUUID());
  const file = new File(directory, fileName);
  try {
    await reportFullDisk(async () => {
      directory.create({ intermediates: true });
      file.create();
      await writeChunks(file, source);
    });
  } catch (error) {
    deleteDirectory(directory);
    throw error;
  }
  return { uri: file.uri, release: async () => deleteDirectory(directory) };
}

/** Call at launch, before any copy is in use. */
export async function deletePlaintextCopies(): Promise<void> {
  for (const name of [DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
    deleteDirectory(new Directory(Paths.cache, name));
  }
}

export async function sharePlaintextCopy(
  source: ChunkSource,
  description: FileDescription,
): Promise<void> {
  const copy = await createPlaintextCopy(source, description);
  try {
    await shareAsync(copy.uri, { mimeType: description.mimeType });
  } finally {
    if (Platform.OS === 'android') setTimeout(copy.release, ANDROID_SHARE_LIFETIME_MS);
    else await copy.release();
  }
}

/** Writes the file to a directory that the user picks. Resolves to false if they cancel. */
export async function savePlaintextCopy(
  source: ChunkSource,
  { fileName, mimeType }: FileDescription,
): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;
  await reportFullDisk(() =>
    Platform.OS === 'android'
      ? appendChunks(directory.createFile(fileName, mimeType), source)
      : writeChunks(directory.createFile(findUnusedName(directory, fileName), mimeType), source),
  );
  return true;
}

/** Android's handle on a picked directory's file can be closed by the garbage collector. */
async function appendChunks(file: File, source: ChunkSource): Promise<void> {
  for (let index = 0; index < source.chunkCount; index += 1) {
    file.write(await source.readChunk(index), { append: index > 0 });
  }
}

/** Returns `report-2.pdf` if `report.pdf` exists. Android does this itself, and iOS throws. */
function findUnusedName(directory: Directory, fileName: string): string {
  let candidate = fileName;
  for (let number = 2; new File(directory, candidate).exists; number += 1) {
    candidate = fileName.replace(/(\.\w+)?$/, `-${number}$1`);
  }
  return candidate;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    const { code = '' } = error as { code?: string };
    if (code.endsWith('_CANCELLED')) return null;
    throw error;
  }
}
