import type { Workspace } from '@/context';
import { api } from '@/services/api';
import type { LocalDatabase } from '@/services/database';

import { createHttpTransport } from '../engine/httpTransport';
import { SyncEngine } from '../engine/SyncEngine';

const engines = new WeakMap<LocalDatabase, SyncEngine>();

/** One engine per database, shared by the screens and the background task. */
export function getSyncEngine({ database, userId, teamId }: Workspace): SyncEngine {
  let engine = engines.get(database);
  if (!engine) {
    const transport = createHttpTransport(api, { workspace: { userId, teamId } });
    engine = new SyncEngine(database, transport);
    engines.set(database, engine);
  }
  return engine;
}

/** Pushes and pulls once. Resolves with whether that succeeded. */
export function synchronizeWorkspace(workspace: Workspace): Promise<boolean> {
  return getSyncEngine(workspace).synchronize();
}
