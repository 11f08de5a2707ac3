import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { HomePage } from './pages/HomePage';
import { ReportEditorPage } from './pages/ReportEditorPage';
import { RoomPage } from './pages/RoomPage';
import { SyncPage } from './pages/SyncPage';

async function openFirstReport(page: Page): Promise<ReportEditorPage> {
  await new HomePage(page).startFirstReport();
  return new ReportEditorPage(page);
}

test('text being typed survives a reload before it is synchronised', async ({
  signedInPage: page,
}) => {
  const room = await (await openFirstReport(page)).openRoom('Kitchen');
  await page.route('**/sync', (route) => route.abort());
  await room.openItem('Walls');
  await room.descriptionField.pressSequentially('Two holes above the si');
  await expect(page.getByText('Two holes above the si')).toHaveCount(2);

  await page.reload();

  await expect(room.getItemRow('Walls')).toContainText('Two holes above the si');
});

test('a remote change does not move the caret', async ({ signedInPage, account, openDevice }) => {
  const editor = await openFirstReport(signedInPage);
  await (await editor.openRoom('Kitchen')).describeItem('Walls', 'White paint');
  await editor.goBack();
  await new SyncPage(signedInPage).waitUntilSynced();
  const room = await editor.openRoom('Kitchen');
  await room.openItem('Walls');
  await room.descriptionField.press('Home');
  const otherPage = await openDevice(account);
  await otherPage.goto(signedInPage.url());

  await new RoomPage(otherPage).describeItem('Walls', 'Beige');
  await expect(signedInPage.getByText('Beige')).toBeAttached();
  await signedInPage.keyboard.type('New ');

  await expect(room.descriptionField).toHaveValue('New White paint');
});

test('an added item is scrolled into view', async ({ signedInPage: page }) => {
  const room = await (await openFirstReport(page)).openRoom('Kitchen');

  await room.addItem('Wine cooler');

  await expect(room.getItemRow('Wine cooler')).toBeInViewport();
});

test('a tablet shows the open room beside the rooms', async ({ signedInPage: page }) => {
  const editor = await openFirstReport(page);
  await page.setViewportSize({ width: 1024, height: 768 });

  const room = await editor.openRoom('Kitchen');
  await room.answerRemainingItems();

  await expect(editor.getRoomRow('Kitchen')).toHaveAccessibleName(/Complete$/);
});
