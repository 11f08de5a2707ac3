import { getMediaServices } from '@/features/media';

import { buildPreviewHtml } from '../data/buildPreviewHtml';
import { buildDocumentFileName } from '../domain/fileName';
import { renderHtml, renderPlainTextCopy } from '../domain/renderDocument';
import {
  createCompleteDraft,
  createReadyReport,
  insertPhotos,
  insertSignature,
  readDocument,
} from './factories';

async function previewPhotos(photoCount, readDataUri) {
  const draft = await createCompleteDraft();
  const { workspace, reportId, roomId } = draft;
  await insertPhotos(workspace, photoCount, { reportId, roomId });
  jest.spyOn(getMediaServices(workspace).files, 'readDataUri').mockImplementation(readDataUri);
  const document = await readDocument(draft);
  const preview = await buildPreviewHtml(workspace, document, 'whole');
  return { ...preview, photos: document.snapshot.rooms[0].media };
}

test('inlines the thumbnail of each of 100 photos', async () => {
  const { html, photos } = await previewPhotos(100, async (fileId) => `data:${fileId}`);

  const sources = [...html.matchAll(/<figure>.*?<img [^>]*?src="([^"]+)"/g)].map(
    (match) => match[1],
  );
  expect(sources).toHaveLength(100);
  expect(sources).toEqual(photos.map(({ thumbnail }) => `data:${thumbnail.fileId}`));
});

test('counts the images that cannot be downloaded', async () => {
  const preview = await previewPhotos(2, () => Promise.reject(new Error('Offline.')));

  expect(preview.missingImageCount).toBe(2);
});

test('shows the text when a download never ends', async () => {
  const preview = await previewPhotos(1, () => new Promise(() => undefined));

  expect(preview).toMatchObject({ html: expect.stringContaining('Kitchen'), missingImageCount: 1 });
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

test.each([
  ['Europe/Paris', '11/01/2027 00:30:05 (Europe/Paris)'],
  ['America/Martinique', '10/01/2027 19:30:05 (America/Martinique)'],
  ['Unknown/Zone', '10/01/2027 23:30:05 (UTC)'],
])('prints the time of a signature made in %s as the PDF does', async (timeZone, expectedText) => {
  const report = await createReadyReport();
  await insertSignature(report, report.tenantId, {
    signedAt: '2027-01-10T23:30:05.000Z',
    timeZone,
  });

  const text = renderPlainTextCopy(await readDocument(report));

  expect(text).toContain(expectedText);
});

test('builds a file name without accents or path separators', () => {
  const snapshot = {
    titleText: 'État des lieux d’entrée',
    property: { addressLine1: '3/5 allée du Sacré-Cœur' },
    referenceText: '2F6A91C0',
  };

  expect(buildDocumentFileName(snapshot, 'pdf')).toBe(
    'etat-des-lieux-d-entree-3-5-allee-du-sacre-coeur-2F6A91C0.pdf',
  );
});
