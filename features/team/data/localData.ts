import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteWorkspaceDatabase } from '@/features/sync';
import type { WorkspaceId } from '@/services/session';
import { createFileStorage } from '@/services/storage';

const KEY_PREFIX = 'workspace';

function getKey({ userId, teamId }: WorkspaceId): string {
  return `${KEY_PREFIX}/${userId}/${teamId}`;
}

/** Notes that the device holds this workspace, so that an account's deletion can find it. */
export function registerWorkspace(workspace: WorkspaceId): Promise<void> {
  return AsyncStorage.setItem(getKey(workspace), 'true');
}

/** Call it once the session has left `workspace`. */
export async function eraseWorkspace(workspace: WorkspaceId): Promise<void> {
  await deleteWorkspaceDatabase(workspace.userId, workspace.teamId);
  await createFileStorage(workspace).remove('');
  await AsyncStorage.removeItem(getKey(workspace));
}

export async function eraseUserWorkspaces(userId: string): Promise<void> {
  const prefix = getKey({ userId, teamId: '' });
  for (const key of await AsyncStorage.getAllKeys()) {
    if (key.startsWith(prefix)) await eraseWorkspace({ userId, teamId: key.slice(prefix.length) });
  }
}
