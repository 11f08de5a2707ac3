import { randomUUID } from 'node:crypto';

import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { items, rooms } from '@/services/database';
import { useSessionStore } from '@/services/session';
import { createFileStorage } from '@/services/storage';
import { createWorkspace, insertReport, readTable } from '@/testing/factories';
import { serveResponses } from '@/testing/fakeServer';
import { renderScreen } from '@/testing/renderScreen';

import { ImportBanner, ImportProvider } from '..';
import { ImportReportScreen } from '../screens/ImportReportScreen';
import { buildImportedReport } from './factories';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const pdfBytes = new TextEncoder().encode('%PDF-1.7');
const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

async function openScreen(reportFields = {}) {
  const workspace = await createWorkspace();
  const { userId, teamId } = workspace;
  useSessionStore.setState({ session: { userId, teamId }, token: 'token' });
  const reportId = await insertReport(workspace, reportFields);
  const options = { workspace, params: { reportId }, wrapper: ImportProvider };
  renderScreen(ImportReportScreen, options);
  function restartApp(component = ImportReportScreen) {
    screen.unmount();
    renderScreen(component, options);
  }
  return { workspace, reportId, restartApp };
}

async function pickFile(content = pdfBytes) {
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.create();
  file.write(content);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'entrée.pdf' }] });
  await press('Choose a PDF');
  return file;
}

async function openReview() {
  serveResponses({ '*': [200, buildImportedReport()] });
  const context = await openScreen();
  await pickFile();
  await screen.findByRole('button', { name: 'Accept 2 items' });
  return context;
}

async function readImportedItems(workspace) {
  await screen.findByText(/items? imported/);
  return (await readTable(workspace, items)).filter((item) => item.source === 'import');
}

test('rooms and items are proposed, and nothing is saved before accepting', async () => {
  const { workspace } = await openReview();

  expect(await screen.findByRole('checkbox', { name: 'Évier' })).toBeChecked();
  expect(await readTable(workspace, rooms)).toEqual([]);
});

test('a discarded item is not saved', async () => {
  const { workspace } = await openReview();

  await press('Évier', 'checkbox');
  await press('Accept 1 item');

  expect(await readImportedItems(workspace)).toMatchObject([{ name: 'Sol' }]);
});

test('an edited item is saved as edited', async () => {
  const { workspace } = await openReview();

  await press(/^Évier/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Évier inox');
  await press('Poor', 'radio');
  await press('Done');
  await press('Accept 2 items');

  expect((await readImportedItems(workspace))[1]).toMatchObject({
    name: 'Évier inox',
    condition: 'poor',
  });
});

test('correcting one digit of a reading over 999 keeps it a number', async () => {
  await openReview();
  await press(/^Electricity/);
  const field = await screen.findByLabelText('Base or peak reading');

  fireEvent.changeText(field, field.props.value.replace(/2$/, '3'));
  await press('Done');

  expect(await screen.findByText(/18,403 kWh/)).toBeOnTheScreen();
});

test('the choices of a review survive a restart', async () => {
  const { restartApp } = await openReview();
  await press('Évier', 'checkbox');

  restartApp();

  expect(await screen.findByRole('button', { name: 'Accept 1 item' })).toBeOnTheScreen();
});

test('no copy of the PDF remains once it is read', async () => {
  serveResponses({ '*': [200, buildImportedReport()] });
  const { workspace } = await openScreen();

  const pickedFile = await pickFile();
  await screen.findByRole('button', { name: 'Accept 2 items' });

  expect(pickedFile.exists).toBe(false);
  await waitFor(async () => expect(await createFileStorage(workspace).list('imports')).toEqual([]));
});

test('a file over 20 MB is refused without being sent', async () => {
  const requests = serveResponses({ '*': [200, buildImportedReport()] });
  await openScreen();

  await pickFile(new Uint8Array(25_000_000));

  expect(await screen.findByText('This PDF is larger than 20 MB')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a PDF picked offline is sent intact after a restart', async () => {
  serveResponses({});
  const { reportId, restartApp } = await openScreen();
  await pickFile();
  await screen.findByText('PDF waiting for a connection');

  const requests = serveResponses({ '*': [200, buildImportedReport()] });
  restartApp(() => <ImportBanner reportId={reportId} />);

  expect(await screen.findByText('Import ready to review')).toBeOnTheScreen();
  expect([...new Uint8Array(requests[0].body)]).toEqual([...pdfBytes]);
});

test.each([
  [422, { code: 'pdf_password_protected' }, 'This PDF is password-protected'],
  [422, { code: 'pdf_damaged' }, 'This file is damaged or is not a PDF'],
  [413, { code: 'pdf_too_many_pages' }, 'This PDF has more than 200 pages'],
  [200, { rooms: [] }, 'No rooms found in this PDF'],
  [503, { code: 'analysis_unavailable' }, 'Analysis unavailable, add items manually'],
])(
  'status %i with %j explains itself and keeps the blank report',
  async (status, body, message) => {
    serveResponses({ '*': [status, { message: '', ...body }] });
    const { workspace } = await openScreen();

    await pickFile();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await readTable(workspace, rooms)).toEqual([]);
  },
);

test('a failed analysis can be retried without picking the file again', async () => {
  serveResponses({ '*': [503, { code: 'analysis_unavailable', message: '' }] });
  await openScreen();
  await pickFile();
  await screen.findByText('Analysis unavailable, add items manually');

  serveResponses({ '*': [200, buildImportedReport()] });
  await press('Retry');

  expect(await screen.findByRole('button', { name: 'Accept 2 items' })).toBeOnTheScreen();
});

test('a finalised report offers no import', async () => {
  await openScreen({ status: 'signed' });

  expect(await screen.findByText('This report is already finalised')).toBeOnTheScreen();
});
