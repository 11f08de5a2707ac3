import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';

import { useWorkspace } from '@/context';
import { StorageFullError } from '@/services/storage';

import { enqueueImport } from '../data/imports';
import { readPickedFile } from '../data/pickedFile';
import { type ImportErrorCode, MAX_PDF_BYTE_COUNT } from '../domain/errors';

/** Lets the user pick a PDF, and queues it. `errorCode` says why the last one was not queued. */
export function usePdfPicker(reportId: string) {
  const workspace = useWorkspace();
  const [errorCode, setErrorCode] = useState<ImportErrorCode | null>(null);
  const [isStoring, setIsStoring] = useState(false);

  async function pickPdf() {
    try {
      const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: false });
      const asset = assets?.[0];
      if (!asset) return;
      setIsStoring(true);
      const bytes = await readPickedFile(asset, MAX_PDF_BYTE_COUNT);
      if (bytes) await enqueueImport(workspace, reportId, asset.name, bytes);
      setErrorCode(bytes ? null : 'pdf_too_large');
    } catch (error) {
      setErrorCode(error instanceof StorageFullError ? 'storage_full' : 'file_unreadable');
    } finally {
      setIsStoring(false);
    }
  }

  return { pickPdf, isStoring, errorCode };
}
