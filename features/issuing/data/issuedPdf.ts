import { eq } from 'drizzle-orm';

import type { Workspace } from '@/context';
import { getMediaServices } from '@/features/media';
import { buildDocumentFileName, loadDocument } from '@/features/signing';
import { type IssuedDocument, issuedDocuments, type Queries } from '@/services/database';

export class ChecksumMismatchError extends Error {
  constructor(expectedSha256: string, actualSha256: string) {
    super(`The PDF has the SHA-256 ${actualSha256}; expected ${expectedSha256}.`);
  }
}

export async function findIssuedDocument(
  queries: Queries,
  reportId: string,
): Promise<IssuedDocument | null> {
  const [document] = await queries
    .select()
    .from(issuedDocuments)
    .where(eq(issuedDocuments.reportId, reportId));
  return document ?? null;
}

/** Downloads the PDF unless it is on this device, keeps it there, and checks its checksum. */
export async function verifyIssuedPdf(
  workspace: Workspace,
  { pdfKey, sha256 }: IssuedDocument,
): Promise<void> {
  const { files } = getMediaServices(workspace);
  const actualSha256 = await files.getChecksum(pdfKey);
  if (actualSha256 === sha256) return;
  await files.evictCopy(pdfKey);
  throw new ChecksumMismatchError(sha256, actualSha256);
}

async function verifyAndNamePdf(
  workspace: Workspace,
  issuedDocument: IssuedDocument,
): Promise<string> {
  await verifyIssuedPdf(workspace, issuedDocument);
  const { reportId } = issuedDocument;
  const document = await workspace.database.read((queries) => loadDocument(queries, reportId));
  return document ? buildDocumentFileName(document.snapshot, 'pdf') : `${reportId}.pdf`;
}

/** Saves the verified PDF where the user chooses. Resolves to false if they cancel. */
export async function downloadIssuedPdf(
  workspace: Workspace,
  issuedDocument: IssuedDocument,
): Promise<boolean> {
  const fileName = await verifyAndNamePdf(workspace, issuedDocument);
  return getMediaServices(workspace).files.saveFile(issuedDocument.pdfKey, fileName);
}

export async function shareIssuedPdf(
  workspace: Workspace,
  issuedDocument: IssuedDocument,
): Promise<void> {
  const fileName = await verifyAndNamePdf(workspace, issuedDocument);
  await getMediaServices(workspace).files.shareFile(issuedDocument.pdfKey, fileName);
}
