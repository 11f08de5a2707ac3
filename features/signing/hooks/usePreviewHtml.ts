import { useEffect, useState } from 'react';

import { useWorkspace } from '@/context';

import { buildPreviewHtml, type PreviewHtml } from '../data/buildPreviewHtml';
import type { ReportDocument } from '../domain/renderDocument';

/** Keeps the previous result while a changed `document` renders. */
export function usePreviewHtml(
  document: ReportDocument,
  extent: 'cover' | 'whole',
): PreviewHtml | undefined {
  const workspace = useWorkspace();
  const [preview, setPreview] = useState<PreviewHtml>();
  useEffect(() => {
    let isCurrent = true;
    void buildPreviewHtml(workspace, document, extent).then(
      (result) => isCurrent && setPreview(result),
    );
    return () => {
      isCurrent = false;
    };
  }, [workspace, document, extent]);
  return preview;
}
