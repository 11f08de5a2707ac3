import { range } from 'es-toolkit';

import { expect, test } from './fixtures';
import {
  createDraftRoom,
  createOrientedJpeg,
  inspectImage,
  listUploadedMedia,
} from './mediaFixtures';
import { AnnotatorPage } from './pages/AnnotatorPage';
import { CameraPage } from './pages/CameraPage';
import { IssuePage } from './pages/IssuePage';
import { completeAndSign, extractJpegs, startSmallReport } from './reportFlows';

test('photos taken offline upload on reconnection and open on another device', async ({
  signedInPage: page,
  account,
  openDevice,
}) => {
  const { cameraPath, galleryPath } = await createDraftRoom(account);
  await page.goto(cameraPath);
  await expect(page.getByRole('heading', { name: 'Cuisine' })).toBeVisible();
  await page.context().setOffline(true);

  await new CameraPage(page).takePhotos(3);
  await expect(page.getByRole('button', { name: 'Show all 3 shots' })).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => listUploadedMedia(account)).toHaveLength(3);
  const otherDevice = await openDevice(account);
  await otherDevice.goto(galleryPath);
  await otherDevice.getByRole('button', { name: 'Photo 3' }).click();
  const photo = otherDevice.getByRole('img', { name: 'Photo', exact: true }).locator('img').last();
  await expect.poll(async () => (await inspectImage(photo)).width).toBeGreaterThan(480);
});

test('EXIF orientations 1 to 8 are upright and without metadata in the list, the viewer and the annotator', async ({
  signedInPage: page,
  account,
}) => {
  test.slow();
  const { cameraPath, galleryPath } = await createDraftRoom(account);
  await page.context().clearPermissions();
  await page.goto(cameraPath);
  await expect(page.getByText('Camera access is off')).toBeVisible();
  const files = await Promise.all(range(1, 9).map((value) => createOrientedJpeg(page, value)));

  await new CameraPage(page).importFiles(files);
  await expect.poll(() => listUploadedMedia(account), { timeout: 60_000 }).toHaveLength(8);

  const upright = { isUpright: true, hasMetadata: false };
  await page.goto(galleryPath);
  for (const number of range(1, 9)) {
    const thumbnail = page.getByRole('button', { name: `Photo ${number}` }).locator('img');
    expect(await inspectImage(thumbnail)).toEqual({ width: 480, height: 240, ...upright });
  }
  await page.getByRole('button', { name: 'Photo 1' }).click();
  for (const number of range(1, 9)) {
    await expect(page.getByText(`${number} of 8`)).toBeVisible();
    const photo = page.getByRole('img', { name: 'Photo', exact: true }).locator('img').last();
    await expect.poll(() => inspectImage(photo)).toEqual({ width: 2048, height: 1024, ...upright });
    await page.getByRole('button', { name: 'Annotate' }).click();
    const canvasPhoto = new AnnotatorPage(page).canvas.locator('img');
    expect(await inspectImage(canvasPhoto)).toEqual({ width: 2048, height: 1024, ...upright });
    await page.getByRole('button', { name: 'Close' }).click();
    if (number < 8) await page.getByRole('button', { name: 'Next' }).click();
  }
});

test('EXIF orientations 1 to 8 are upright in the issued PDF', async ({
  signedInPage: page,
  account,
}, testInfo) => {
  test.slow();
  const kitchen = await (await startSmallReport(page)).openRoom('Kitchen');
  const files = await Promise.all(range(1, 9).map((value) => createOrientedJpeg(page, value)));
  await page.context().clearPermissions();
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await new CameraPage(page).importFiles(files);
  await expect.poll(() => listUploadedMedia(account), { timeout: 120_000 }).toHaveLength(8);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Camera access is off')).toBeHidden();
  await kitchen.goBack();
  await completeAndSign(page);

  await new IssuePage(page).payAndIssue();
  const jpegs = extractJpegs(await new IssuePage(page).downloadPdf(), testInfo.outputPath('pdf'));

  // The two signatures follow the photos.
  expect(jpegs).toHaveLength(8 + 2);
  for (const jpeg of jpegs.slice(0, 8)) {
    await page.setContent(`<img src="data:image/jpeg;base64,${jpeg.toString('base64')}">`);
    const { width, height, ...content } = await inspectImage(page.locator('img'));
    expect(content).toEqual({ isUpright: true, hasMetadata: false });
    expect(width / height).toBeCloseTo(2, 1);
  }
});

test('a recorded video has a poster, uploads and plays', async ({
  signedInPage: page,
  account,
}) => {
  const { cameraPath, galleryPath } = await createDraftRoom(account);
  await page.goto(cameraPath);

  await new CameraPage(page).recordVideo();
  await expect.poll(() => listUploadedMedia(account)).toMatchObject([{ kind: 'video' }]);

  await page.goto(galleryPath);
  await page.getByRole('button', { name: 'Video 1' }).locator('img').click();
  await page.getByRole('button', { name: /^Play/ }).click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('a shot survives a reload before it is processed', async ({ signedInPage: page, account }) => {
  const { cameraPath, galleryPath } = await createDraftRoom(account);
  await page.goto(cameraPath);
  await page.evaluate('globalThis.createImageBitmap = () => new Promise(() => {})');
  await new CameraPage(page).takePhotos(1);
  await expect(page.getByRole('progressbar', { name: 'Saving' })).toBeVisible();

  await page.goto(galleryPath);

  await expect(page.getByRole('button', { name: 'Photo 1' }).locator('img')).toBeVisible();
});

test('a file that is not an image is refused with a message', async ({
  signedInPage: page,
  account,
}) => {
  await page.goto((await createDraftRoom(account)).cameraPath);
  const file = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

  await new CameraPage(page).importFiles(file);

  await expect(page.getByText(/could not be read/)).toBeVisible();
});
