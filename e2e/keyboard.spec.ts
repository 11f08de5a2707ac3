import { expect, test } from './fixtures';

test('Space checks a radio button', async ({ signedInPage: page }) => {
  await page.getByRole('button', { name: 'Settings' }).click();
  const darkTheme = page.getByRole('radio', { name: 'Dark' });

  await darkTheme.press('Space');

  await expect(darkTheme).toBeChecked();
});

test('a sheet takes the focus, and returns it on Escape', async ({ signedInPage: page }) => {
  await page.getByRole('tab', { name: 'Team' }).click();
  const inviteButton = page.getByRole('button', { name: 'Invite', exact: true });

  await inviteButton.press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(inviteButton).toBeFocused();
});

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
