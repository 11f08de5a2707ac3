import type { Bytes } from '@/services/encryption';

/** Content that is read one chunk at a time, so that a video is never whole in memory. */
export type ChunkSource = {
  chunkCount: number;
  readChunk(index: number): Promise<Bytes>;
};

/** An address that images, players and the share sheet can open until `release` is called. */
export type FileLease = {
  uri: string;
  release(): Promise<void>;
};

export type FileDescription = { fileName: string; mimeType: string };

/** The form in which `XMLHttpRequest` sends a file from disk: a blob, or on a phone its address. */
export type RequestBody = Blob | { uri: string };

/** The durable files of one account in one team. Paths are relative and use `/`. */
export type FileStorage = {
  /** Rejects with `StorageFullError` when the disk is full. */
  write(path: string, bytes: Bytes): Promise<void>;
  read(path: string): Promise<Bytes>;
  readRange(path: string, offset: number, byteCount: number): Promise<Bytes>;
  /** The content never enters JavaScript, whose collector frees sent bodies too late. */
  getRequestBody(path: string): Promise<RequestBody>;
  getByteCount(path: string): Promise<number>;
  /** Moves a temporary file, such as a camera shot, out of reach of the system's cache eviction. */
  moveIn(sourceUri: string, path: string): Promise<void>;
  open(path: string): Promise<FileLease>;
  /** Returns the names in a directory, or none if it does not exist. */
  list(path: string): Promise<string[]>;
  /** Removes a file or a directory, if it exists. */
  remove(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
};

export type StorageOwner = { userId: string; teamId: string };

export function getOwnerPath({ userId, teamId }: StorageOwner): string {
  return `accounts/${userId}/${teamId}`;
}

export class StorageFullError extends Error {
  override name = 'StorageFullError';

  constructor(options?: ErrorOptions) {
    super('The device has no free storage.', options);
  }
}
