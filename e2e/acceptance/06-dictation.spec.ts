import { expect, test } from '../fixtures';
import { AnalysisPage } from '../pages/AnalysisPage';
import { HomePage } from '../pages/HomePage';
import { ReportEditorPage } from '../pages/ReportEditorPage';

const TRANSCRIPT = 'two radiators, good condition, scratch on the left one';

test('a dictation proposes two radiators in good condition, with a description', async ({
  signedInPage: page,
}) => {
  await new HomePage(page).startFirstReport();
  const room = await new ReportEditorPage(page).openRoom('Kitchen');
  const analysis = new AnalysisPage(page);

  await analysis.dictate(TRANSCRIPT);

  const proposal = analysis.getProposal('Radiator');
  await expect(proposal).toContainText('Radiator × 2');
  await expect(proposal).toContainText('Scratch on the left one');
  await expect(proposal.getByRole('button', { name: 'Good', exact: true })).toBeVisible();
  await analysis.acceptProposal('Radiator');
  await expect(analysis.sheet).toBeHidden();
  await room.scrollToItem('Radiator');
  await expect(room.getItemRow('Radiator')).toContainText('Scratch on the left one');
});

test('a dictation made offline is analysed once the connection returns', async ({
  signedInPage: page,
  context,
}) => {
  await new HomePage(page).startFirstReport();
  await new ReportEditorPage(page).openRoom('Kitchen');
  const analysis = new AnalysisPage(page);
  await context.setOffline(true);
  await analysis.dictate(TRANSCRIPT);
  await expect(analysis.sheet).toContainText('Waiting for a connection');
  await analysis.closeSheet();

  await context.setOffline(false);

  await analysis.openResults();
  await expect(analysis.getProposal('Radiator')).toBeVisible();
});
