import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createWorkspace,
  insertContact,
  insertItem,
  insertProperty,
  insertRecord,
  insertReport,
  insertRoom,
} from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { HomeScreen } from '../screens/HomeScreen';

async function insertReportAt(workspace, addressLine1, status) {
  return insertReport(workspace, {
    propertyId: await insertProperty(workspace, { addressLine1 }),
    status,
  });
}

test('the resume card counts the finished rooms', async () => {
  const workspace = await createWorkspace();
  const reportId = await insertReport(workspace);
  await insertItem(workspace, await insertRoom(workspace, reportId), { condition: 'good' });
  await insertItem(workspace, await insertRoom(workspace, reportId));

  renderScreen(HomeScreen, { workspace });

  expect(await screen.findByText('Lyon · 1 of 2 rooms')).toBeOnTheScreen();
});

test('search finds a report by its tenant', async () => {
  const workspace = await createWorkspace();
  await insertReportAt(workspace, '8 quai Ney', 'issued');
  const reportId = await insertReportAt(workspace, '27 avenue du Parc', 'issued');
  const contactId = await insertContact(workspace, { fullName: 'Hélène Noël' });
  await insertRecord(workspace, 'report_party', { reportId, contactId, role: 'tenant' });
  renderScreen(HomeScreen, { workspace });

  fireEvent.changeText(await screen.findByLabelText('Address or tenant'), 'helene');

  await waitFor(() => expect(screen.queryByText('8 quai Ney')).not.toBeOnTheScreen());
  expect(screen.getByText('27 avenue du Parc')).toBeOnTheScreen();
});

test('a status filter hides the other reports', async () => {
  const workspace = await createWorkspace();
  await insertReportAt(workspace, '8 quai Ney', 'signed');
  await insertReportAt(workspace, '27 avenue du Parc', 'issued');
  renderScreen(HomeScreen, { workspace });

  await userEvent.press(await screen.findByRole('radio', { name: 'Issued' }));

  await waitFor(() => expect(screen.queryByText('8 quai Ney')).not.toBeOnTheScreen());
  expect(screen.getByText('27 avenue du Parc')).toBeOnTheScreen();
});

test('Undo brings back a deleted draft', async () => {
  const workspace = await createWorkspace();
  await insertReport(workspace);
  renderScreen(HomeScreen, { workspace });
  await userEvent.press(await screen.findByRole('button', { name: 'Draft actions' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Delete draft' }));
  await screen.findByText('No reports yet');

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByRole('button', { name: 'Resume: 14 rue des Lilas' })).toBeOnTheScreen();
});
