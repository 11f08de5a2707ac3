import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { ReviewPage } from './pages/ReviewPage';
import { SignPage } from './pages/SignPage';
import { startSmallReport } from './reportFlows';

async function openSignScreen(page: Page): Promise<SignPage> {
  await (await startSmallReport(page)).completeVisit();
  await new ReviewPage(page).finalise();
  return new SignPage(page);
}

test('previews the document and its photos offline', async ({ signedInPage: page, context }) => {
  const review = new ReviewPage(page);
  const editor = await startSmallReport(page);
  await context.setOffline(true);
  const kitchen = await editor.openRoom('Kitchen');
  await kitchen.takeRoomPhotos(2);
  await kitchen.goBack();
  await editor.openReview();

  await review.openDocument();

  await expect(review.document.getByRole('heading', { name: 'Cuisine' })).toBeAttached();
  await expect(review.document.locator('figure img[src^="data:image/jpeg"]')).toHaveCount(2);
});

test('keeps the strokes and the reservation through a rotation', async ({ signedInPage: page }) => {
  const signPage = await openSignScreen(page);
  await signPage.reservationField.fill('The oven was not tested.');
  await signPage.drawStroke();

  await page.setViewportSize({ width: 844, height: 390 });
  await signPage.giveConsent();
  await signPage.signButton.click();

  await expect(page.getByText('Reservation by Camille Exemple')).toBeVisible();
  await expect(page.getByText('The oven was not tested.')).toBeVisible();
});

test.describe('on a small touch screen', () => {
  test.use({ hasTouch: true });

  test('a vertical stroke draws instead of scrolling', async ({ signedInPage: page, context }) => {
    const signPage = await openSignScreen(page);
    await page.setViewportSize({ width: 320, height: 520 });
    await signPage.pad.hover();
    const box = (await signPage.pad.boundingBox())!;
    const session = await context.newCDPSession(page);

    for (let offset = 10; offset <= 130; offset += 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: offset === 10 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: box.x + 100, y: box.y + box.height - offset }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    expect(await signPage.pad.boundingBox()).toEqual(box);
    expect((await signPage.pad.locator('path').boundingBox())!.height).toBeGreaterThan(110);
  });
});
