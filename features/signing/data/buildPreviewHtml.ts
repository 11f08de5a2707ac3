import { chunk } from 'es-toolkit';

import type { FileStore } from '@/features/media';

import {
  inlineImages,
  listPreviewFiles,
  renderHtml,
  type ReportDocument,
} from '../domain/renderDocument';

const CONCURRENT_READ_COUNT = 16;

export type PreviewHtml = { html: string; missingImageCount: number };

/** An image that is not on this device and cannot be downloaded is left out, and counted. */
export async function buildPreviewHtml(
  document: ReportDocument,
  extent: 'cover' | 'whole',
  files: Pick<FileStore, 'readDataUri'>,
): Promise<PreviewHtml> {
  const html = renderHtml(document, extent);
  const fileIds = listPreviewFiles(html, document.snapshot);
  const dataUris = new Map<string, string>();
  for (const batch of chunk([...fileIds], CONCURRENT_READ_COUNT)) {
    await Promise.allSettled(
      batch.map(async ([reference, fileId]) =>
        dataUris.set(reference, await files.readDataUri(fileId)),
      ),
    );
  }
  return { html: inlineImages(html, dataUris), missingImageCount: fileIds.size - dataUris.size };
}
