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
