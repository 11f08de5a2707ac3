import { expect, test } from './fixtures';

test('the browser’s Back closes a sheet before it leaves the screen', async ({
  signedInPage: page,
}) => {
  await page.getByRole('tab', { name: 'Team' }).click();
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  // `page.goBack` would wait for the cancelled navigation.
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');

  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/team');
  await page.goBack();
  await expect(page).toHaveURL('/');
});

test('a sheet that is closed before it slides in does not stay', async ({ signedInPage: page }) => {
  await page.getByRole('tab', { name: 'Team' }).click();
  await page.evaluate(() => {
    const pressEscape = () =>
      document.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' }));
    document.addEventListener('focusin', ({ target }) => {
      if (target instanceof HTMLElement && target.role === 'dialog') pressEscape();
    });
  });
  const sheetAppearance = page.waitForFunction(() => document.querySelector('[role=dialog]'));

  await page.getByRole('button', { name: 'Invite', exact: true }).click();

  await sheetAppearance;
  await expect(page.locator('[role=dialog]')).toHaveCount(0);
});
