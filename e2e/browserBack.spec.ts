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
