import { expect, test } from '../fixtures';
import { ImportPage } from '../pages/ImportPage';
import { ReportEditorPage } from '../pages/ReportEditorPage';
import { printPriorReport } from '../priorReport';

test('the rooms and items of a prior report are proposed for review', async ({
  signedInPage: page,
  browser,
}) => {
  const importPage = new ImportPage(page);
  await importPage.openNewReport();

  await importPage.pickPdf(await printPriorReport(browser));

  await expect(importPage.getProposal('Séjour')).toBeChecked({ timeout: 60_000 });
  await expect(page.getByRole('button', { name: /^Murs Fair Deux trous/ })).toBeVisible();
  await importPage.getProposal('Cuisine').click();
  await importPage.acceptProposals();
  const editor = new ReportEditorPage(page);
  await expect(editor.getRoomRow('Séjour')).toBeVisible();
  await expect(editor.getRoomRow('Cuisine')).toBeHidden();
});

test('a file of 25 MB is rejected with a size message', async ({ signedInPage: page }) => {
  const importPage = new ImportPage(page);
  await importPage.openNewReport();

  await importPage.pickPdf(Buffer.alloc(25_000_000));

  await expect(page.getByRole('alert')).toContainText('This PDF is larger than 20 MB');
});

test('a PDF picked offline becomes the move-in values of a move-out', async ({
  signedInPage: page,
  browser,
}) => {
  const importPage = new ImportPage(page);
  await importPage.openNewReport('Move-out');
  await page.context().setOffline(true);
  await importPage.pickPdf(await printPriorReport(browser));
  await page.getByRole('button', { name: 'Continue the visit' }).click();
  await expect(page.getByText('PDF waiting for a connection')).toBeVisible();

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Review the import' }).click({ timeout: 60_000 });
  await importPage.acceptProposals();
  await new ReportEditorPage(page).openRoom('Séjour');

  await expect(page.getByText(/Move-in.*Fair.*Deux trous de cheville/)).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});
