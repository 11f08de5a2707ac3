import { eq } from 'drizzle-orm';

import { finaliseReport } from '@/features/sync';
import type { LocalDatabase } from '@/services/database';
import { pendingCaptures } from '@/services/database/schema/files';
import { computeDigest } from '@/services/encryption';

import { findFinalisingIssues } from '../domain/finalisingRules';
import { loadDocument } from './loadDocument';

const MAX_SNAPSHOT_BYTE_COUNT = 10 * 1024 * 1024;

export type FinalisingResult =
  | { outcome: 'finalised' }
  | { outcome: 'incomplete'; issueCount: number }
  | { outcome: 'processing'; captureCount: number }
  | { outcome: 'tooLarge' };

/** Builds the snapshot from the stored rows. A report that is already finalised keeps its own. */
export async function finaliseDraft(
  database: LocalDatabase,
  reportId: string,
): Promise<FinalisingResult> {
  const document = await database.read((queries) => loadDocument(queries, reportId));
  if (!document) throw new Error(`No report has the reportId ${reportId}.`);
  if (document.snapshotRecord) return { outcome: 'finalised' };

  // A capture that has no media row yet would be left out of the snapshot.
  const captureCount = await database.read((queries) =>
    queries.$count(pendingCaptures, eq(pendingCaptures.reportId, reportId)),
  );
  if (captureCount > 0) return { outcome: 'processing', captureCount };
  const issueCount = findFinalisingIssues(document.snapshot).length;
  if (issueCount > 0) return { outcome: 'incomplete', issueCount };

  const content = JSON.stringify(document.snapshot);
  const bytes = new TextEncoder().encode(content);
  if (bytes.length > MAX_SNAPSHOT_BYTE_COUNT) return { outcome: 'tooLarge' };
  const sha256 = await computeDigest(bytes);
  const isStored = await database.write(async (transaction) => {
    // A sync or a second tap may have changed the report while the text was hashed.
    const current = await loadDocument(transaction, reportId);
    if (current?.snapshotRecord || JSON.stringify(current?.snapshot) !== content) return false;
    await finaliseReport(transaction, reportId, { content, sha256 });
    return true;
  });
  return isStored ? { outcome: 'finalised' } : finaliseDraft(database, reportId);
}
