import type { Page } from '@playwright/test';

import { type Account, expect, test } from './fixtures';
import { createDraftRoom, listUploadedMedia } from './mediaFixtures';
import { AnnotatorPage } from './pages/AnnotatorPage';
import { CameraPage } from './pages/CameraPage';

async function openAnnotator(page: Page, account: Account): Promise<AnnotatorPage> {
  const { cameraPath, galleryPath } = await createDraftRoom(account);
  await page.goto(cameraPath);
  await new CameraPage(page).takePhotos(1);
  await expect.poll(() => listUploadedMedia(account), { timeout: 60_000 }).toHaveLength(1);
  await page.goto(galleryPath);
  await page.getByRole('button', { name: 'Photo 1' }).click();
  await page.getByRole('button', { name: 'Annotate' }).click();
  const annotator = new AnnotatorPage(page);
  await expect(annotator.canvas).toBeVisible();
  return annotator;
}

test('saved shapes reach the server as vectors, and the photo is untouched', async ({
  signedInPage: page,
  account,
}) => {
  const annotator = await openAnnotator(page, account);
  const [photo] = await listUploadedMedia(account);

  await annotator.drag([-80, -40], [0, 20]);
  await annotator.choose('Ellipse');
  await annotator.drag([20, 20], [120, 80]);
  await annotator.choose('Text');
  await annotator.addLabel([-80, -70], 'Joint noirci');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(annotator.canvas).toBeHidden();
  await expect
    .poll(() => listUploadedMedia(account))
    .toMatchObject([
      {
        byteCount: photo!.byteCount,
        remoteKey: photo!.remoteKey,
        annotations: [{ shape: 'arrow' }, { shape: 'ellipse' }, { text: 'Joint noirci' }],
      },
    ]);
});

test('a pinch zooms without drawing', async ({ signedInPage: page, account }) => {
  const annotator = await openAnnotator(page, account);

  await annotator.pinch(3);

  await expect(page.getByRole('button', { name: 'Show the whole photo' })).toBeVisible();
  await expect(annotator.canvas).toHaveAccessibleName('Photo with 0 annotations');
});
