import { useEffect, useState } from 'react';

import { useFiles } from '@/features/media';

import { buildPreviewHtml, type PreviewHtml } from '../data/buildPreviewHtml';
import type { ReportDocument } from '../domain/renderDocument';

/** Keeps the previous result while a changed `document` renders. */
export function usePreviewHtml(
  document: ReportDocument,
  extent: 'cover' | 'whole',
): PreviewHtml | undefined {
  const files = useFiles();
  const [preview, setPreview] = useState<PreviewHtml>();
  useEffect(() => {
    let isCurrent = true;
    void buildPreviewHtml(document, extent, files).then(
      (result) => isCurrent && setPreview(result),
    );
    return () => {
      isCurrent = false;
    };
  }, [document, extent, files]);
  return preview;
}
