import { Paths } from 'expo-file-system';

import { StorageFullError } from './types';

const FULL_DISK_FREE_BYTE_COUNT = 16 * 1024 * 1024;

/** expo-file-system has no error code for a full disk, so the free space identifies the cause. */
export async function reportFullDisk(write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (cause) {
    if (Paths.availableDiskSpace < FULL_DISK_FREE_BYTE_COUNT) throw new StorageFullError({ cause });
    throw cause;
  }
}
