import { createHash } from 'node:crypto';

import { createAccount, createAddress, expect, signIn, test } from '../fixtures';
import { HomePage } from '../pages/HomePage';
import { IssuePage } from '../pages/IssuePage';
import { TeamPage } from '../pages/TeamPage';
import {
  completeAndSign,
  listImageAspectRatios,
  listServerRows,
  readPdfText,
  startSmallReport,
} from '../reportFlows';

const LOGO_SIZE = { width: 300, height: 100 };
const SIGNATURE_ASPECT_RATIO = 2.5;

test.setTimeout(240_000);

test('paying issues a PDF with the logo, the photo and the signatures, which matches its checksum', async ({
  page,
}) => {
  const email = createAddress();
  await signIn(page, { email });
  const logo = await page.screenshot({ clip: { x: 0, y: 0, ...LOGO_SIZE } });
  const team = new TeamPage(page);
  await team.open();
  await team.companyButton.click();
  await team.chooseLogo(logo);
  await team.saveCompany('Agence des Lilas', '5 rue Neuve, 69002 Lyon');
  await new HomePage(page).openTab('Home');
  const editor = await startSmallReport(page);
  const kitchen = await editor.openRoom('Kitchen');
  await kitchen.takeRoomPhotos(1);
  await kitchen.goBack();
  await completeAndSign(page);
  const issuePage = new IssuePage(page);

  await issuePage.payAndIssue();
  const pdf = await issuePage.downloadPdf();

  const account = await createAccount(email);
  const sha256 = createHash('sha256').update(pdf).digest('hex');
  expect(await listServerRows(account, 'report')).toMatchObject([{ status: 'issued' }]);
  expect(await listServerRows(account, 'issued_document')).toMatchObject([{ sha256 }]);
  expect(await listServerRows(account, 'payment')).toMatchObject([{ status: 'captured' }]);
  const [photo] = await listServerRows(account, 'media');
  const photoAspectRatio = Number(photo!.width) / Number(photo!.height);
  expect(listImageAspectRatios(pdf)).toEqual(
    [
      LOGO_SIZE.width / LOGO_SIZE.height,
      photoAspectRatio,
      SIGNATURE_ASPECT_RATIO,
      SIGNATURE_ASPECT_RATIO,
    ].map((ratio) => expect.closeTo(ratio, 1)),
  );
  expect(readPdfText(pdf)).toContain('Agence des Lilas');
});
