import { attempt } from 'es-toolkit';

import type { Schemas } from '@/services/api';
import { findRecord, type Queries, type Report } from '@/services/database';

type Snapshot = Schemas['ReportSnapshot'];

/** The server stores any text as a snapshot, and a later release may write another version. */
function parseSnapshot(content: string): Snapshot | null {
  const [, snapshot] = attempt(() => JSON.parse(content) as Snapshot | null);
  return snapshot?.schemaVersion === 1 && Array.isArray(snapshot.rooms) ? snapshot : null;
}

/** Returns null for a draft, and for a snapshot that is not on this device or is unreadable. */
export async function findSnapshot(queries: Queries, report: Report | undefined) {
  const record = report?.snapshotId && (await findRecord(queries, 'snapshot', report.snapshotId));
  const snapshot = record && parseSnapshot(record.content);
  return snapshot ? { snapshot, snapshotRecord: { id: record.id, sha256: record.sha256 } } : null;
}
