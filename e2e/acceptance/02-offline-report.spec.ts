import { expect, test } from '../fixtures';
import { HomePage } from '../pages/HomePage';
import { SyncPage } from '../pages/SyncPage';
import { ADDRESS, signReportOffline } from '../syncFixtures';

test('a report made and signed offline is saved, and the badge shows pending operations', async ({
  signedInPage: page,
}) => {
  test.slow();
  const { badge } = new SyncPage(page);

  await signReportOffline(page);

  await expect(new HomePage(page).getReportRow(ADDRESS)).toContainText('Signed');
  await expect(badge).toHaveAccessibleName(/Offline · \d+ pending/);
  await badge.click();
  await expect(page.getByText(/^Signature · /)).toHaveCount(2);
  await expect(page.getByText(/^Photo · Kitchen/)).toHaveCount(3);
  await expect(page.getByText(/^Photo · Bedroom/)).toHaveCount(2);
});
