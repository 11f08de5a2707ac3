import { screen, userEvent } from '@testing-library/react-native';

import { downloadIssuedPdf } from '@/features/issuing';
import { issuedDocuments } from '@/services/database';
import { createWorkspace, insertReport } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { IssuedDocumentsScreen } from '../screens/IssuedDocumentsScreen';

jest.mock('@/features/issuing', () => ({ downloadIssuedPdf: jest.fn() }));

async function downloadDocument() {
  const workspace = await createWorkspace();
  const reportId = await insertReport(workspace);
  const issuedAt = '2027-01-10T10:00:00Z';
  await workspace.database.write((transaction) =>
    transaction.insert(issuedDocuments).values({
      ...{ id: 'document', version: 1, updatedAt: issuedAt, reportId, pdfKey: 'file' },
      ...{ sha256: '', timestampToken: '', timestampLevel: 'test', retainUntil: '2037-01-10' },
      ...{ issuedAt, pageCount: 1, photoCount: 0, byteCount: 1000, recipientCount: 0 },
    }),
  );
  renderScreen(IssuedDocumentsScreen, { workspace });
  await userEvent.press(await screen.findByLabelText('Download the PDF: 14 rue des Lilas'));
}

test('a downloaded PDF is marked as saved', async () => {
  downloadIssuedPdf.mockResolvedValue(true);

  await downloadDocument();

  expect(await screen.findByText(/Saved/)).toBeOnTheScreen();
  expect(downloadIssuedPdf.mock.lastCall[1]).toMatchObject({ pdfKey: 'file', id: 'document' });
});

test('a failed download is reported and not marked as saved', async () => {
  downloadIssuedPdf.mockRejectedValue(new Error('Network Error'));

  await downloadDocument();

  expect(await screen.findByText(/The download failed/)).toBeOnTheScreen();
  expect(screen.queryByText(/Saved/)).toBeNull();
});
