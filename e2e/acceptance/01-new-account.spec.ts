import { createAddress, expect, test } from '../fixtures';
import { SignInPage } from '../pages/SignInPage';
import { SyncPage } from '../pages/SyncPage';
import { TeamPage } from '../pages/TeamPage';

test('signing up creates a team owned by the user, and an empty Home', async ({ page }) => {
  const email = createAddress();
  await page.goto('/');

  await new SignInPage(page).signInWithCode(email);

  await new SyncPage(page).waitUntilSynced();
  await expect(page.getByText('No reports yet')).toBeVisible();
  await new TeamPage(page).open();
  await expect(page.getByText(email)).toBeVisible();
  await expect(page.getByText('Owner · You')).toBeVisible();
});
