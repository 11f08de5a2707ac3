import { eq } from 'drizzle-orm';

import type { Workspace } from '@/context';
import { api, getErrorCode } from '@/services/api';
import type { Queries } from '@/services/database';
import { type IssueRequest, issueRequests } from '@/services/database/schema/issuing';

import { isFinalErrorCode } from '../domain/issuingErrors';

export async function saveIssueRequest(queries: Queries, request: IssueRequest): Promise<void> {
  await queries
    .insert(issueRequests)
    .values(request)
    .onConflictDoUpdate({ target: issueRequests.reportId, set: request });
}

export async function deleteIssueRequest(queries: Queries, reportId: string): Promise<void> {
  await queries.delete(issueRequests).where(eq(issueRequests.reportId, reportId));
}

export async function findIssueRequest(
  queries: Queries,
  reportId: string,
): Promise<IssueRequest | null> {
  const [request] = await queries
    .select()
    .from(issueRequests)
    .where(eq(issueRequests.reportId, reportId));
  return request ?? null;
}

/** Asks the server to capture and issue. Stores a final refusal, and rethrows any other error. */
export async function sendIssueRequest(workspace: Workspace, reportId: string): Promise<void> {
  try {
    await api.post(`/reports/${reportId}/issue`, undefined, { workspace });
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (!isFinalErrorCode(errorCode)) throw error;
    await workspace.database.write((transaction) =>
      transaction
        .update(issueRequests)
        .set({ errorCode })
        .where(eq(issueRequests.reportId, reportId)),
    );
  }
}
