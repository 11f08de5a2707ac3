import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMediaServices } from '@/features/media';
import { createSignedReport } from '@/features/signing/__tests__/factories';
import { reopenReport } from '@/features/sync';
import { getSyncEngine } from '@/features/sync/data/workspaceEngine';
import { issuedDocuments, reports } from '@/services/database';
import { localFiles } from '@/services/database/schema/files';
import { issueRequests } from '@/services/database/schema/issuing';
import { readRecord, readTable } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { IssuingProvider } from '../components/IssuingProvider';
import { BillingContext } from '../data/billing';
import { IssueScreen } from '../screens/IssueScreen';
import { sampleBalance, serveResponses } from './testServer';

const PDF_SHA256 = 'a'.repeat(64);

function renderIssue(
  { workspace, reportId },
  {
    outcome = 'approved',
    isOnline = true,
    issue = { status: 'paid' },
    storedSha256 = PDF_SHA256,
  } = {},
) {
  const billing = { startPayment: jest.fn(async () => outcome) };
  const { files } = getMediaServices(workspace);
  jest.spyOn(getSyncEngine(workspace), 'synchronize').mockResolvedValue(isOnline);
  jest.spyOn(files, 'getChecksum').mockResolvedValue(storedSha256);
  jest.spyOn(files, 'evictCopy').mockResolvedValue();
  const saveFile = jest.spyOn(files, 'saveFile').mockResolvedValue(true);
  const requestedSegments = serveResponses(workspace, { balance: sampleBalance, issue });
  const wrapper = ({ children }) => (
    <BillingContext value={billing}>
      <IssuingProvider>{children}</IssuingProvider>
    </BillingContext>
  );
  renderScreen(IssueScreen, { workspace, params: { reportId }, wrapper });
  return { billing, requestedSegments, saveFile };
}

function writeRows({ workspace }, edit) {
  return act(() => workspace.database.write(edit));
}

function insertPendingUpload(report) {
  const file = {
    id: 'file',
    reportId: report.reportId,
    mimeType: 'image/png',
    wrappedKey: 'key',
    segmentCount: 1,
    byteCount: 10,
    uploadState: 'local',
    createdAt: '2027-01-10T10:00:00Z',
  };
  return writeRows(report, (transaction) => transaction.insert(localFiles).values(file));
}

async function insertIssueRequest(report) {
  const { reportId, workspace } = report;
  const { snapshotId } = await readRecord(workspace, 'report', reportId);
  await writeRows(report, (transaction) =>
    transaction.insert(issueRequests).values({ reportId, snapshotId }),
  );
}

async function createIssuedReport(timestampLevel = 'test') {
  const report = await createSignedReport();
  await writeRows(report, async (transaction) => {
    await transaction.update(reports).set({ status: 'issued' });
    await transaction.insert(issuedDocuments).values({
      id: 'document',
      updatedAt: '2027-01-10T11:42:00Z',
      reportId: report.reportId,
      pdfKey: 'pdf',
      sha256: PDF_SHA256,
      timestampToken: '',
      timestampLevel,
      issuedAt: '2027-01-10T11:42:00Z',
      retainUntil: '2037-01-10',
      pageCount: 14,
      photoCount: 23,
      byteCount: 4_800_000,
      recipientCount: 2,
    });
  });
  return report;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('shows the price and the balance', async () => {
  renderIssue(await createSignedReport());

  expect(await screen.findByText('€9.90')).toBeVisible();
  expect(screen.getByText('Team balance: €25.00')).toBeVisible();
});

test('requests issuing after an approved payment', async () => {
  const { requestedSegments } = renderIssue(await createSignedReport());

  await pressButton('Pay and issue');

  await waitFor(() => expect(requestedSegments).toContain('issue'));
});

test('starts one payment on a double tap', async () => {
  const { billing } = renderIssue(await createSignedReport());
  const payButton = await screen.findByRole('button', { name: 'Pay and issue' });

  fireEvent.press(payButton);
  fireEvent.press(payButton);

  await screen.findByText('Taking the payment');
  expect(billing.startPayment).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', 'Payment cancelled'],
  ['failed', 'The payment did not go through'],
])('does not request issuing after a %s payment', async (outcome, expectedTitle) => {
  const report = await createSignedReport();
  renderIssue(report, { outcome });

  await pressButton('Pay and issue');

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(await readTable(report.workspace, issueRequests)).toEqual([]);
});

test('starts no payment offline', async () => {
  const { billing } = renderIssue(await createSignedReport(), { isOnline: false });

  await pressButton('Pay and issue');

  expect(await screen.findByText(/^The service cannot be reached/)).toBeVisible();
  expect(billing.startPayment).not.toHaveBeenCalled();
});

test('requests issuing only once the uploads finish', async () => {
  const report = await createSignedReport();
  await insertPendingUpload(report);
  const { requestedSegments } = renderIssue(report);
  await pressButton('Pay and issue once uploads finish');
  await screen.findByText('Uploading the files');
  expect(requestedSegments).not.toContain('issue');

  await writeRows(report, (transaction) =>
    transaction.update(localFiles).set({ uploadState: 'uploaded' }),
  );

  await waitFor(() => expect(requestedSegments).toContain('issue'));
});

test('resumes a stored request after a restart', async () => {
  const report = await createSignedReport();
  await insertIssueRequest(report);

  const { requestedSegments } = renderIssue(report);

  await waitFor(() => expect(requestedSegments).toContain('issue'));
});

test('drops the request of a report that was reopened', async () => {
  const report = await createSignedReport();
  await insertIssueRequest(report);
  await writeRows(report, (transaction) => reopenReport(transaction, report.reportId, []));

  const { requestedSegments } = renderIssue(report);

  expect(await screen.findByText('Signatures missing')).toBeVisible();
  expect(requestedSegments).not.toContain('issue');
});

test('explains a refused capture and offers to pay again', async () => {
  renderIssue(await createSignedReport(), { issue: { code: 'insufficient_balance' } });

  await pressButton('Pay and issue');

  expect(await screen.findByText(/^The balance is too low/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pay and issue' })).toBeEnabled();
});

test.each([
  ['test', 'Test timestamp, with no evidential value'],
  ['standard', 'Electronic timestamp (RFC 3161)'],
  ['qualified', 'Qualified electronic timestamp (eIDAS)'],
])('labels a %s timestamp as such', async (timestampLevel, expectedLabel) => {
  renderIssue(await createIssuedReport(timestampLevel));

  expect(await screen.findByText(expectedLabel)).toBeVisible();
});

test('saves a PDF that matches its checksum', async () => {
  const { saveFile } = renderIssue(await createIssuedReport());

  await pressButton('Download');

  await screen.findByText('PDF saved');
  expect(saveFile).toHaveBeenCalledWith('pdf', expect.stringMatching(/14-rue-des-lilas.*\.pdf$/));
});

test('never saves a PDF that differs from its checksum', async () => {
  const { saveFile } = renderIssue(await createIssuedReport(), { storedSha256: 'b'.repeat(64) });

  await pressButton('Download');

  await waitFor(() => expect(screen.getAllByText(/does not match its checksum/)).toHaveLength(2));
  expect(saveFile).not.toHaveBeenCalled();
});
