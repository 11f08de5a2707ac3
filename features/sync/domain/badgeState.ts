import type { SyncFailure } from './protocol';

export type SyncSummary = {
  pendingCount: number;
  conflictCount: number;
  /** Rejected edits and failed uploads. */
  failureCount: number;
  failure: SyncFailure | null;
  hasSynced: boolean;
  /** Set while a pull spans several pages. */
  pulledPercent: number | null;
};

export type BadgeState =
  | { name: 'conflicts' | 'failures' | 'pending' | 'offlinePending' | 'downloading'; count: number }
  | { name: 'synced' | 'offline' | 'paused' | 'connecting'; count?: undefined };

/** What needs the user comes first. */
export function getBadgeState(summary: SyncSummary): BadgeState {
  const { pendingCount, conflictCount, failureCount, failure, pulledPercent } = summary;
  if (conflictCount > 0) return { name: 'conflicts', count: conflictCount };
  if (failureCount > 0) return { name: 'failures', count: failureCount };
  if (pulledPercent !== null) return { name: 'downloading', count: pulledPercent };
  if (pendingCount > 0) {
    return { name: failure === 'offline' ? 'offlinePending' : 'pending', count: pendingCount };
  }
  if (failure) return { name: failure === 'offline' ? 'offline' : 'paused' };
  return { name: summary.hasSynced ? 'synced' : 'connecting' };
}
