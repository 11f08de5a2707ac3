import path from 'node:path';

import { expect, test } from '../fixtures';
import { AnalysisPage } from '../pages/AnalysisPage';
import { HomePage } from '../pages/HomePage';
import { ReportEditorPage } from '../pages/ReportEditorPage';

const { MODEL_DIRECTORY, TEST_PHOTO_DIRECTORY = '' } = process.env;
const kitchenPhoto = path.join(TEST_PHOTO_DIRECTORY, 'houses', '311_kitchen.jpg');
const MODEL_LOAD_TIMEOUT_MS = 60_000;

test.skip(
  !MODEL_DIRECTORY || !TEST_PHOTO_DIRECTORY,
  'MODEL_DIRECTORY and TEST_PHOTO_DIRECTORY must name the models and the photos.',
);
// The photo is a third party's, and must not appear in a report of the run.
test.use({ screenshot: 'off' });

test('a kitchen photo gives proposals, and nothing is saved until one is accepted', async ({
  signedInPage: page,
}) => {
  await new HomePage(page).startFirstReport();
  const room = await new ReportEditorPage(page).openRoom('Kitchen');
  const analysis = new AnalysisPage(page);
  await expect(room.getItemRow('Floor')).toBeVisible();
  const progress = page.getByText(/^\d+ of \d+ items/).last();
  const initialProgress = await progress.innerText();

  await analysis.analyzePhoto(kitchenPhoto);

  const refrigerator = analysis.getProposal('Refrigerator');
  await expect(refrigerator).toContainText('Good · to confirm', { timeout: MODEL_LOAD_TIMEOUT_MS });
  await expect(analysis.getProposal('Cabinets')).toContainText('Completes the existing item');
  await expect(progress).toHaveText(initialProgress);

  await refrigerator.getByRole('button', { name: 'Edit Refrigerator' }).click();
  await expect(analysis.sheet.getByRole('status')).toHaveText('1');
  await analysis.sheet.getByRole('radio', { name: 'Fair' }).click();
  await analysis.sheet.getByRole('button', { name: 'Done' }).click();
  await analysis.acceptProposal('Refrigerator');
  await expect(refrigerator).toBeHidden();
  await analysis.sheet.getByRole('button', { name: 'Discard all' }).click();

  await expect(analysis.sheet).toBeHidden();
  await expect(room.getItemRow('Floor')).not.toContainText('colour');
  await room.scrollToItem('Refrigerator');
  await expect(room.getItemRow('Refrigerator').getByRole('radio', { name: 'Fair' })).toBeChecked();
});
