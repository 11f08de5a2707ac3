import type { SyncConflict } from '@/services/database';

/**
 * - `field`: two devices changed the same field.
 * - `deletion`: a delete overrode edits of this device.
 * - `finalisation`: finalising or signing raced an edit or a delete.
 * - `snapshot`: two devices finalised different snapshots.
 */
type ConflictKind = 'field' | 'deletion' | 'finalisation' | 'snapshot';

/** The value, in a `finalisation` conflict, of the side that deleted the report. */
export const DELETED_STATUS = 'deleted';

export function getConflictKind({
  entity,
  field,
}: Pick<SyncConflict, 'entity' | 'field'>): ConflictKind {
  if (field === 'deletedAt') return 'deletion';
  if (entity === 'report' && field === 'status') return 'finalisation';
  if (entity === 'report' && field === 'snapshotId') return 'snapshot';
  return 'field';
}

export function getConflictId({
  entityId,
  field,
}: Pick<SyncConflict, 'entityId' | 'field'>): string {
  return `${entityId}.${field}`;
}
