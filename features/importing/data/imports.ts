import { Mutex } from 'async-mutex';
import { and, eq, inArray, ne, notInArray } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Workspace } from '@/context';
import type { RequestSource } from '@/features/analysis';
import { api, getErrorCode, isTransientError, type Schemas } from '@/services/api';
import { type Report, reports, type Transaction } from '@/services/database';
import { type ReportImport, reportImports } from '@/services/database/schema/importing';
import type { Bytes } from '@/services/encryption';

import { createProposal } from '../domain/proposal';
import { deletePendingFiles, readPendingFile, writePendingFile } from './pendingFiles';

/** Covers the upload of 20 MB on a slow connection, then the server's time limit. */
const IMPORT_TIMEOUT_MS = 480_000;

type ImportRequest = { id: string; reportImport: ReportImport; language: Report['language'] };
type Outcome =
  | { status: 'answered'; report: Schemas['ImportedReport'] }
  | { status: 'deferred' }
  | { status: 'failed'; errorCode: string };

/** Keeps the clean-up from deleting a file whose row is not inserted yet. */
const fileMutex = new Mutex();

/** Replaces the report's earlier import, if it has one. */
export function enqueueImport(
  workspace: Workspace,
  reportId: string,
  fileName: string,
  bytes: Bytes,
): Promise<void> {
  return fileMutex.runExclusive(async () => {
    const file = await writePendingFile(workspace, randomUUID(), bytes);
    await workspace.database.write(async (transaction) => {
      await deleteImport(transaction, reportId);
      await transaction.insert(reportImports).values({ ...file, reportId, fileName });
    });
  });
}

export async function updateImport(
  transaction: Transaction,
  id: string,
  values: Partial<Pick<ReportImport, 'status' | 'errorCode' | 'proposal'>>,
): Promise<void> {
  await transaction.update(reportImports).set(values).where(eq(reportImports.id, id));
}

export async function deleteImport(transaction: Transaction, reportId: string): Promise<void> {
  await transaction.delete(reportImports).where(eq(reportImports.reportId, reportId));
}

export async function deleteObsoleteImports(transaction: Transaction): Promise<void> {
  const openReportIds = transaction
    .select({ id: reports.id })
    .from(reports)
    .where(and(eq(reports.deleted, false), ne(reports.status, 'issued')));
  await transaction.delete(reportImports).where(notInArray(reportImports.reportId, openReportIds));
}

/** A file is kept only while it may have to be sent. */
export function deleteUnusedFiles(workspace: Workspace): Promise<void> {
  return fileMutex.runExclusive(async () => {
    const unanswered = await workspace.database.read((queries) =>
      queries
        .select({ id: reportImports.id })
        .from(reportImports)
        .where(ne(reportImports.status, 'answered')),
    );
    await deletePendingFiles(
      workspace,
      unanswered.map(({ id }) => id),
    );
  });
}

export function createImportSource({
  userId,
  teamId,
}: Workspace): RequestSource<ImportRequest, Outcome> {
  const workspace = { userId, teamId };
  return {
    selectRequests: (queries, statuses) =>
      queries
        .select({ id: reportImports.id, reportImport: reportImports, language: reports.language })
        .from(reportImports)
        .innerJoin(reports, eq(reports.id, reportImports.reportId))
        .where(
          and(
            inArray(reportImports.status, statuses),
            eq(reports.status, 'draft'),
            eq(reports.deleted, false),
          ),
        ),
    async sendRequest({ reportImport, language }) {
      try {
        const bytes = await readPendingFile(workspace, reportImport);
        const { data } = await api.post<Schemas['ImportedReport']>('/ai/import', bytes.buffer, {
          workspace,
          params: { language },
          headers: { 'Content-Type': 'application/pdf' },
          timeout: IMPORT_TIMEOUT_MS,
        });
        // A captive portal answers 200 with its own page.
        if (!Array.isArray(data.rooms)) return { status: 'deferred' };
        if (data.rooms.length === 0) return { status: 'failed', errorCode: 'no_rooms' };
        return { status: 'answered', report: data };
      } catch (error) {
        if (isTransientError(error)) return { status: 'deferred' };
        return { status: 'failed', errorCode: getErrorCode(error) };
      }
    },
    storeOutcome(transaction, { id }, outcome) {
      if (outcome.status !== 'answered') return updateImport(transaction, id, outcome);
      const proposal = createProposal(outcome.report, () => transaction.createId());
      return updateImport(transaction, id, { status: 'answered', proposal });
    },
  };
}
