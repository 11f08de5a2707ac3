import type { Page } from '@playwright/test';

import { type Account, createAccount, createAddress, expect, signIn, test } from '../fixtures';
import { addProperty, sampleProperty } from '../pages/DirectoryPages';
import { HomePage } from '../pages/HomePage';
import { SettingsPage } from '../pages/SettingsPage';
import { SignInPage } from '../pages/SignInPage';
import { SyncPage } from '../pages/SyncPage';

const PASSWORD = 'correct horse battery';

async function readServerData(account: Account): Promise<string> {
  return (await account.api.get('/changes?since=0')).text();
}

/** Joins the contents of the browser's files and the keys of its local storage. */
function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const texts = Object.keys(localStorage);
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const entry of directory.values()) {
        if (entry.kind === 'directory') directories.push(entry);
        else texts.push(await (await entry.getFile()).text());
      }
    }
    return texts.join();
  });
}

test('a password chosen at sign-up signs in another device', async ({ page, openDevice }) => {
  const email = createAddress();
  const signInPage = new SignInPage(page);
  await page.goto('/');
  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByLabel('New password').fill(PASSWORD);
  await signInPage.signInWithCode(email);
  const secondPage = await openDevice();

  await secondPage.goto('/');
  await new SignInPage(secondPage).signInWithPassword(` ${email.toUpperCase()} `, PASSWORD);

  await expect(secondPage.getByText('No reports yet')).toBeVisible();
});

test('the session survives a restart', async ({ signedInPage: page }) => {
  await page.reload();

  await new SyncPage(page).waitUntilSynced();
});

test('work continues in a revoked session, and syncs after sign-in', async ({
  signedInPage: page,
  account,
}) => {
  await new SyncPage(page).waitUntilSynced();
  await account.api.put('/account/password', { data: { newPassword: PASSWORD } });
  await expect(page.getByText('Session expired')).toBeVisible();

  await addProperty(page);
  await new HomePage(page).openTab('Home');
  await page.getByRole('button', { name: 'Sign in again' }).click();
  await new SignInPage(page).signInWithCode(account.email);

  await new SyncPage(page).waitUntilSynced();
  expect(await readServerData(account)).toContain(sampleProperty.Address);
});

test('sign-out keeps unsynced work for that account only', async ({
  signedInPage: page,
  account,
}) => {
  const nextUser = await createAccount();
  await new SyncPage(page).waitUntilSynced();
  await page.route('**/sync', (route) => route.abort());
  await addProperty(page);

  expect(await new SettingsPage(page).signOut()).toContain('1 change is waiting');
  await page.unroute('**/sync');
  await new SignInPage(page).signInWithCode(nextUser.email);
  await new SyncPage(page).waitUntilSynced();
  await new SettingsPage(page).signOut();
  await signIn(page, account);

  await new SyncPage(page).waitUntilSynced();
  expect(await readServerData(account)).toContain(sampleProperty.Address);
  expect(await readServerData(nextUser)).not.toContain(sampleProperty.Address);
});

test('deleting the account erases it from the server and the device', async ({
  signedInPage: page,
  account,
}) => {
  await addProperty(page);
  await expect(async () => expect(await readDeviceStorage(page)).toContain('rue des Lilas')).toPass(
    { timeout: 20_000 },
  );

  await new SettingsPage(page).deleteAccount(account.email);

  await expect(new SignInPage(page).emailField).toBeVisible();
  await expect(account.api.get('/account')).rejects.toThrow('401');
  // A file is unreadable while it is being erased, so the read is retried too.
  await expect(async () => {
    expect(/rue des Lilas|workspace\//.exec(await readDeviceStorage(page))?.[0]).toBeUndefined();
  }).toPass({ timeout: 20_000 });
});
