import { expect, test } from '../fixtures';
import { IssuePage } from '../pages/IssuePage';
import { completeAndSign, listServerRows, startSmallReport } from '../reportFlows';

const cases = [
  { outcome: 'cancel', expectedTitle: 'Payment cancelled' },
  { outcome: 'fail', expectedTitle: 'The payment did not go through' },
] as const;

for (const { outcome, expectedTitle } of cases) {
  test(`the report stays signed, with no PDF: ${expectedTitle}`, async ({
    signedInPage: page,
    account,
  }) => {
    await startSmallReport(page);
    await completeAndSign(page);

    await new IssuePage(page).pay(outcome);

    await expect(page.getByText(expectedTitle)).toBeVisible();
    expect(await listServerRows(account, 'report')).toMatchObject([{ status: 'signed' }]);
    expect(await listServerRows(account, 'payment')).toEqual([]);
    expect(await listServerRows(account, 'issued_document')).toEqual([]);
  });
}
