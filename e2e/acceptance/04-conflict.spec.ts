import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { SyncPage } from '../pages/SyncPage';
import { openKitchen, leaveKitchen, storeDraft } from '../syncFixtures';

const FIRST_TEXT = 'White paint. Grease marks.';
const SECOND_TEXT = 'White paint. Two plug holes.';

async function describeWallsOffline(page: Page, description: string): Promise<void> {
  const room = await openKitchen(page);
  await page.context().setOffline(true);
  await room.describeItem('Walls', description);
  await leaveKitchen(page);
}

test('the resolver shows both descriptions, and the chosen one persists on both devices', async ({
  account,
  openDevice,
}) => {
  await storeDraft(account);
  const [first, second] = [await openDevice(account), await openDevice(account)];
  await describeWallsOffline(first, FIRST_TEXT);
  await describeWallsOffline(second, SECOND_TEXT);

  await first.context().setOffline(false);
  await new SyncPage(first).waitUntilSynced();
  await second.context().setOffline(false);

  const resolver = new SyncPage(second);
  await expect(resolver.localVersion).toContainText(SECOND_TEXT);
  await expect(resolver.remoteVersion).toContainText(FIRST_TEXT);
  await second.reload();
  await resolver.keepVersion('local');
  await resolver.waitUntilSynced();
  for (const page of [first, second]) {
    await page.reload();
    const room = await openKitchen(page);
    await room.openItem('Walls');
    await expect(room.descriptionField).toHaveValue(SECOND_TEXT);
  }
});
