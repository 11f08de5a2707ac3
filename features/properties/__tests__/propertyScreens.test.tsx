import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { syncOps, updateRecord } from '@/services/database';
import {
  createWorkspace,
  insertProperty,
  insertReport,
  readRecord,
  readTable,
} from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { PropertiesScreen } from '../screens/PropertiesScreen';
import { PropertyDetailScreen } from '../screens/PropertyDetailScreen';
import { PropertyEditScreen } from '../screens/PropertyEditScreen';

async function saveForm() {
  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await waitFor(() => expect(screen.queryByText('Save')).not.toBeOnTheScreen());
}

test('search ignores case and accents', async () => {
  const workspace = await createWorkspace();
  await insertProperty(workspace, { addressLine1: '3 allée des Érables' });
  await insertProperty(workspace, { addressLine1: '8 quai Ney' });
  renderScreen(PropertiesScreen, { workspace });

  fireEvent.changeText(await screen.findByLabelText('Address or city'), 'ERABLE');

  expect(await screen.findByText('3 allée des Érables')).toBeOnTheScreen();
  expect(screen.queryByText('8 quai Ney')).toBeNull();
});

test('saving an untouched form queues no op', async () => {
  const workspace = await createWorkspace();
  const propertyId = await insertProperty(workspace, { surfaceM2: 1250, notes: ' Code 12A ' });
  const opsBefore = await readTable(workspace, syncOps);
  renderScreen(PropertyEditScreen, { workspace, params: { propertyId } });

  await saveForm();

  expect(await readTable(workspace, syncOps)).toEqual(opsBefore);
});

test('saving keeps a field that changed elsewhere while the form was open', async () => {
  const workspace = await createWorkspace();
  const propertyId = await insertProperty(workspace);
  renderScreen(PropertyEditScreen, { workspace, params: { propertyId } });
  fireEvent.changeText(await screen.findByLabelText('Floor'), '3');
  await act(() =>
    workspace.database.write((transaction) =>
      updateRecord(transaction, 'property', propertyId, { doorNumber: 'B' }),
    ),
  );

  await saveForm();

  expect(await readRecord(workspace, 'property', propertyId)).toMatchObject({
    floorNumber: '3',
    doorNumber: 'B',
  });
});

test('leaving a changed form asks first', async () => {
  renderScreen(PropertyEditScreen, { workspace: await createWorkspace() });
  fireEvent.changeText(await screen.findByLabelText('City'), 'Lyon');

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a property with a signed report cannot be deleted', async () => {
  const workspace = await createWorkspace();
  const propertyId = await insertProperty(workspace);
  await insertReport(workspace, { propertyId, status: 'signed' });

  renderScreen(PropertyDetailScreen, { workspace, params: { propertyId } });

  expect(await screen.findByRole('button', { name: 'Delete property' })).toBeDisabled();
});
