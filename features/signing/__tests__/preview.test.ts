import { buildPreviewHtml } from '../data/buildPreviewHtml';
import { buildFileName, renderHtml, renderPlainTextCopy } from '../domain/renderDocument';
import {
  createCompleteDraft,
  createReadyReport,
  insertPhotos,
  insertSignature,
  readDocument,
} from './factories';

const availableFiles = { readDataUri: async (fileId) => `data:image/jpeg;base64,${fileId}` };

async function createDocumentWithPhotos(count) {
  const draft = await createCompleteDraft();
  await insertPhotos(draft.workspace, count, { reportId: draft.reportId, roomId: draft.roomId });
  return readDocument(draft);
}

test('inlines the thumbnail of each of 100 photos', async () => {
  const document = await createDocumentWithPhotos(100);

  const { html } = await buildPreviewHtml(document, 'whole', availableFiles);

  const sources = [...html.matchAll(/<img src="([^"]+)"/g)].map((match) => match[1]);
  expect(sources).toHaveLength(100);
  expect(sources).toEqual(
    document.snapshot.rooms[0].media.map(
      ({ thumbnail }) => `data:image/jpeg;base64,${thumbnail.fileId}`,
    ),
  );
});

test('counts the images that cannot be read', async () => {
  const document = await createDocumentWithPhotos(2);
  const files = { readDataUri: () => Promise.reject(new Error('Offline.')) };

  const preview = await buildPreviewHtml(document, 'whole', files);

  expect(preview.missingImageCount).toBe(2);
});

test('prints markup in a remark as text', async () => {
  const draft = await createCompleteDraft({ generalRemarks: '<script>alert("a")</script>' });

  const html = renderHtml(await readDocument(draft), 'whole');

  expect(html).toContain('&lt;script&gt;alert(&quot;a&quot;)&lt;/script&gt;');
});

test('puts the reservations and the snapshot hash in the text copy', async () => {
  const report = await createReadyReport();
  await insertSignature(report, report.tenantId, { signerComment: 'Oven & hob <untested>' });
  const document = await readDocument(report);

  const text = renderPlainTextCopy(document);

  expect(text).toContain('Reservation: Oven & hob <untested>');
  expect(text).toContain(document.snapshotRecord.sha256);
});

test('builds a file name without accents or path separators', () => {
  const snapshot = {
    titleText: 'État des lieux d’entrée',
    property: { addressLine1: '3/5 allée des Chênes' },
    referenceText: '2F6A91C0',
  };

  expect(buildFileName(snapshot, 'pdf')).toBe(
    'etat-des-lieux-d-entree-3-5-allee-des-chenes-2F6A91C0.pdf',
  );
});
