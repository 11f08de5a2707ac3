import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useWorkspace } from '@/context';
import { useLiveQuery } from '@/hooks';

import { countUnsyncedEdits } from '../data/syncState';
import { getSyncEngine } from '../data/workspaceEngine';
import type { SyncActivity } from '../engine/SyncEngine';

export function useSyncActivity<Value>(selectValue: (activity: SyncActivity) => Value): Value {
  return useStore(getSyncEngine(useWorkspace()).activity, selectValue);
}

/** False from a lost connection or an unanswered request until the server answers again. */
export function useIsOnline(): boolean {
  return useSyncActivity((activity) => activity.failure !== 'offline');
}

/** Returns a function that pushes and pulls, and resolves with whether that succeeded. */
export function useSynchronize(): () => Promise<boolean> {
  const engine = getSyncEngine(useWorkspace());
  return useCallback(() => engine.synchronize(), [engine]);
}

export function useUnsyncedEditCount(): number | undefined {
  return useLiveQuery(['unsyncedEditCount'], countUnsyncedEdits);
}
