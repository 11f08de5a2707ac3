import { expect, test } from '../fixtures';
import { IssuePage } from '../pages/IssuePage';
import { ReviewPage } from '../pages/ReviewPage';
import { completeAndSign, listServerRows, startSmallReport } from '../reportFlows';

test('editing a signed report clears its signatures and returns it to draft', async ({
  signedInPage: page,
  account,
}) => {
  const editor = await startSmallReport(page);
  await completeAndSign(page);
  await expect.poll(() => listServerRows(account, 'report')).toMatchObject([{ status: 'signed' }]);
  expect(await listServerRows(account, 'signature')).toHaveLength(2);

  await new IssuePage(page).openInspection();
  await editor.reopenReport();

  await expect.poll(() => listServerRows(account, 'report')).toMatchObject([{ status: 'draft' }]);
  expect(await listServerRows(account, 'signature')).toEqual([]);
  await editor.openReview();
  await new ReviewPage(page).finalise();
  await expect(page.getByText('Signature 1 of 2 · Tenant')).toBeVisible();
});
