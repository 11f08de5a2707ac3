import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

import { useSessionStore } from '@/services/session';
import { createWorkspace, insertReport, insertRoom } from '@/testing/factories';

import { getMediaServices } from '../../data/mediaServices';

/** Signs in to a new workspace that has a draft with one room. */
export async function createDevice(workspaceOptions) {
  const workspace = await createWorkspace(workspaceOptions);
  const { userId, teamId } = workspace;
  useSessionStore.setState({ session: { userId, teamId, email: '' }, token: 'token' });
  const reportId = await insertReport(workspace);
  const target = { reportId, roomId: await insertRoom(workspace, reportId) };
  return { workspace, target, ...getMediaServices(workspace) };
}

/** Writes a file in the cache directory, as the camera does. */
export function createCameraFile(content = Uint8Array.of(1, 2, 3)) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create();
  file.write(content);
  return { uri: file.uri, mimeType: 'image/jpeg' };
}

export function createShot(fields = {}, content = undefined) {
  const capturedAt = new Date().toISOString();
  return { ...createCameraFile(content), origin: 'camera', kind: 'photo', capturedAt, ...fields };
}

export async function capturePhoto({ captures, target }, targetFields = {}) {
  const { mediaId, completion } = await captures.add(createShot(), { ...target, ...targetFields });
  await completion;
  return mediaId;
}
