import { expect, test } from './fixtures';
import { HomePage } from './pages/HomePage';
import { IssuePage } from './pages/IssuePage';
import { ReviewPage } from './pages/ReviewPage';
import { SignPage } from './pages/SignPage';
import { completeAndSign, readPdfText, startSmallReport } from './reportFlows';

test.setTimeout(240_000);

test('issues a move-out that shows what changed since the move-in', async ({
  signedInPage: page,
}) => {
  const [review, signPage, issuePage] = [
    new ReviewPage(page),
    new SignPage(page),
    new IssuePage(page),
  ];
  const editor = await startSmallReport(page);
  await completeAndSign(page);
  await page.goto('/');
  const newReport = await new HomePage(page).openNewReport();
  await newReport.pickProperty();
  await newReport.choose('Move-out');
  await newReport.startVisit();
  const kitchen = await editor.openRoom('Kitchen');
  await kitchen.setCondition('Walls', 'Poor');
  await kitchen.goBack();
  await editor.completeVisit();
  await review.enterForwardingAddress('8 quai de la Fosse, 44000 Nantes');
  await review.chooseLanguage('English');
  await review.finalise();
  await signPage.sign({ reservation: 'The marks were there before.' });
  await signPage.signAll();
  await signPage.continueToIssuing();

  await issuePage.payAndIssue();

  const text = readPdfText(await issuePage.downloadPdf());
  expect(text).toContain('Move-out condition report');
  expect(text).toMatch(/Summary of changes.*Walls.*Good.*Poor/);
  expect(text).toContain('8 quai de la Fosse');
  expect(text).toContain('The marks were there before.');
});

test('issues after a restart once the uploads finish', async ({ signedInPage: page }) => {
  const issuePage = new IssuePage(page);
  await page.route('**/media/*', () => undefined);
  await startSmallReport(page);
  await completeAndSign(page);
  await expect(issuePage.payButton).toHaveAccessibleName('Pay and issue once uploads finish');
  await issuePage.pay('approve');
  await expect(page.getByRole('heading', { name: 'Uploading the files' })).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goBack();

  await issuePage.waitUntilIssued();
});

test('downloads an issued PDF offline', async ({ signedInPage: page, context }) => {
  const issuePage = new IssuePage(page);
  await startSmallReport(page);
  await completeAndSign(page);
  await issuePage.payAndIssue();

  await context.setOffline(true);

  expect(readPdfText(await issuePage.downloadPdf())).toContain('14 rue des Lilas');
});
