import { chunk, delay, partition } from 'es-toolkit';

import type { Workspace } from '@/context';
import { getMediaServices } from '@/features/media';
import { localFiles } from '@/services/database/schema/files';

import {
  inlineImages,
  listPreviewFiles,
  renderHtml,
  type ReportDocument,
} from '../domain/renderDocument';

const CONCURRENT_READ_COUNT = 16;
/** A weak connection must not keep a signer from reading the text. */
const DOWNLOAD_TIMEOUT_MS = 4_000;

export type PreviewHtml = { html: string; missingImageCount: number };
type ImageFile = [reference: string, fileId: string];

/** An image that is not on this device and does not download in time is left out, and counted. */
export async function buildPreviewHtml(
  workspace: Workspace,
  document: ReportDocument,
  extent: 'cover' | 'whole',
): Promise<PreviewHtml> {
  const { files } = getMediaServices(workspace);
  const html = renderHtml(document, extent);
  const images = [...listPreviewFiles(html, document.snapshot)];
  const storedRows = await workspace.database.read((queries) =>
    queries.select({ id: localFiles.id }).from(localFiles),
  );
  const storedIds = new Set(storedRows.map((row) => row.id));
  const [storedImages, remoteImages] = partition(images, ([, fileId]) => storedIds.has(fileId));

  const dataUris = new Map<string, string>();
  const readImages = (batch: ImageFile[]) =>
    Promise.allSettled(
      batch.map(async ([reference, fileId]) =>
        dataUris.set(reference, await files.readDataUri(fileId)),
      ),
    );
  for (const batch of chunk(storedImages, CONCURRENT_READ_COUNT)) await readImages(batch);
  if (remoteImages.length > 0)
    await Promise.race([readImages(remoteImages), delay(DOWNLOAD_TIMEOUT_MS)]);

  return { html: inlineImages(html, dataUris), missingImageCount: images.length - dataUris.size };
}
