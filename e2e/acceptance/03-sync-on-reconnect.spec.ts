import { expect, test } from '../fixtures';
import { HomePage } from '../pages/HomePage';
import { SyncPage } from '../pages/SyncPage';
import { ADDRESS, signReportOffline } from '../syncFixtures';

test('on reconnecting, the badge turns to synced and a second device shows the report', async ({
  signedInPage: page,
  account,
  openDevice,
}) => {
  test.slow();
  const secondDevice = await openDevice(account);
  await signReportOffline(page);

  await page.context().setOffline(false);

  await new SyncPage(page).waitUntilSynced();
  await expect(new HomePage(secondDevice).getReportRow(ADDRESS)).toContainText('Signed');
  const { changes } = await (await account.api.get('/changes?since=0')).json();
  const uploadedPhotos = changes.filter(({ payload }) => payload.remoteKey);
  expect(uploadedPhotos).toHaveLength(5);
});
