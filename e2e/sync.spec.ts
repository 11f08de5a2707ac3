import { expect, test } from './fixtures';
import { HomePage } from './pages/HomePage';
import { SyncPage } from './pages/SyncPage';
import { ADDRESS, openKitchen, leaveKitchen, storeDraft } from './syncFixtures';

test('a second tab explains itself, and takes over when the first closes', async ({
  signedInPage: firstTab,
  context,
}) => {
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Palier is open in another tab')).toBeVisible();

  await firstTab.close();

  await new SyncPage(secondTab).waitUntilSynced();
});

test('text being typed survives an offline reload', async ({ signedInPage: page, account }) => {
  await storeDraft(account);
  await page.evaluate(() => navigator.serviceWorker.ready);
  const room = await openKitchen(page);
  await page.context().setOffline(true);
  await room.openItem('Walls');
  await room.descriptionField.pressSequentially('Two holes', { delay: 100 });
  // The row behind the sheet shows what SQLite holds. The field still has the focus.
  await expect(page.getByText('Two holes').and(page.locator('div'))).toBeAttached();

  await page.goto('/');

  await openKitchen(page);
  await room.openItem('Walls');
  await expect(room.descriptionField).toHaveValue('Two holes');
});

test('a hint brings a change without waiting for the poll', async ({
  signedInPage: page,
  account,
}) => {
  await new SyncPage(page).waitUntilSynced();

  await storeDraft(account);

  await expect(new HomePage(page).getReportRow(ADDRESS)).toBeVisible({ timeout: 10_000 });
});

test('editing continues with an expired token, and the edit is kept', async ({
  signedInPage: page,
  account,
}) => {
  await storeDraft(account);
  const room = await openKitchen(page);
  await page.route(/\/(sync|changes\?.*)$/, (route) =>
    route.fulfill({
      status: 401,
      json: { code: 'invalid_token' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );

  await room.setCondition('Walls', 'Good');
  await room.describeItem('Walls', 'Two holes');
  await leaveKitchen(page);
  await new SyncPage(page).badge.click();

  await expect(page.getByRole('heading', { name: 'Sign in again to sync' })).toBeVisible();
  await expect(page.getByText('Kitchen · Walls')).toBeVisible();
});
