import { escape } from 'es-toolkit';
import Mustache from 'mustache';

import templates from '@/services/api/generated/documentTemplates.json';
import type { Signature } from '@/services/database';

import { formatSignatureTime } from './signatureTime';
import { getDocumentLabels, listSnapshotMedia, type Snapshot } from './snapshot';

export type ReportDocument = {
  snapshot: Snapshot;
  /** Null for a draft. */
  snapshotRecord: { id: string; sha256: string } | null;
  signatures: Signature[];
};

export type FinalisedDocument = ReportDocument & { snapshotRecord: { id: string; sha256: string } };

export function isFinalised(document: ReportDocument): document is FinalisedDocument {
  return document.snapshotRecord !== null;
}

const IMAGE_SOURCE_PATTERN = /src="palier-file:([0-9a-f-]{36})"/g;

// The preview shows user text: it may run no script and load nothing.
const PREVIEW_POLICY =
  `<meta http-equiv="Content-Security-Policy" ` +
  `content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">`;

const coverPartials = {
  ...templates,
  'overview.mustache': '',
  'summary.mustache': '',
  'room.mustache': '',
  'closing.mustache': '',
  'screen.css': `${templates['screen.css']} html { zoom: 0.78; overflow: hidden; }`,
};

function buildContext({ snapshot, snapshotRecord, signatures }: ReportDocument) {
  return {
    ...snapshot,
    labels: getDocumentLabels(snapshot.language).document,
    snapshotSha256: snapshotRecord?.sha256 ?? '',
    seal: null,
    signatures: signatures.map((signature) => ({
      ...signature,
      signedAtText: formatSignatureTime(signature),
      isRefusal: signature.outcome === 'refused',
    })),
  };
}

/** Images are `palier-file:` references until `inlineImages` replaces them. */
export function renderHtml(document: ReportDocument, extent: 'cover' | 'whole'): string {
  const partials = extent === 'cover' ? coverPartials : templates;
  const html = Mustache.render(templates['report.mustache'], buildContext(document), partials, {
    escape: (value: unknown) => escape(String(value)),
  });
  return html.replace('<head>', `<head>${PREVIEW_POLICY}`);
}

export function renderPlainTextCopy(document: ReportDocument): string {
  return Mustache.render(templates['copy.txt.mustache'], buildContext(document), templates);
}

/** Maps each image reference of `html` to the file that previews it: a photo uses its thumbnail. */
export function listPreviewFiles(html: string, snapshot: Snapshot): Map<string, string> {
  const thumbnailIds = new Map(
    listSnapshotMedia(snapshot).map((media) => [media.id, media.thumbnail?.fileId]),
  );
  const references = [...html.matchAll(IMAGE_SOURCE_PATTERN)].map((match) => match[1]!);
  return new Map(
    references.map((reference) => [reference, thumbnailIds.get(reference) ?? reference]),
  );
}

/** Data URIs are the only images that the iOS print preview shows. */
export function inlineImages(html: string, dataUris: Map<string, string>): string {
  return html.replace(IMAGE_SOURCE_PATTERN, (_, reference: string) => {
    const dataUri = dataUris.get(reference);
    return dataUri ? `src="${dataUri}"` : 'hidden';
  });
}
