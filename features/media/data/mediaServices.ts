import { showToast } from '@/components/ui';
import { i18n } from '@/config/i18n';
import type { Workspace } from '@/context';
import type { LocalDatabase } from '@/services/database';
import { createFileStorage } from '@/services/storage';

import type { CaptureErrorCode } from '../domain/captures';
import { CaptureQueue } from './CaptureQueue';
import { EncryptedFiles } from './EncryptedFiles';
import { FileStore } from './FileStore';
import { MediaApi } from './MediaApi';
import { UploadQueue } from './UploadQueue';

export type MediaServices = { files: FileStore; captures: CaptureQueue; uploads: UploadQueue };

const servicesByDatabase = new WeakMap<LocalDatabase, MediaServices>();

export function showCaptureError(code: CaptureErrorCode): void {
  showToast({ message: i18n.t(`media.captureErrors.${code}`), tone: 'danger' });
}

export function createMediaServices({ database, userId, teamId }: Workspace): MediaServices {
  const storage = createFileStorage({ userId, teamId });
  const server = new MediaApi({ userId, teamId });
  const encryptedFiles = new EncryptedFiles(database, storage, server);
  return {
    files: new FileStore(database, encryptedFiles),
    captures: new CaptureQueue(database, storage, encryptedFiles, showCaptureError),
    uploads: new UploadQueue(database, encryptedFiles, server),
  };
}

/** Screens and the background task share one set of queues per database. */
export function getMediaServices(workspace: Workspace): MediaServices {
  const services = servicesByDatabase.get(workspace.database) ?? createMediaServices(workspace);
  servicesByDatabase.set(workspace.database, services);
  return services;
}
