import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { finaliseReport } from '@/features/sync';
import moveIn from '@/server/dev/sample_reports/move_in.json';
import { reportParties, rooms } from '@/services/database';
import {
  createWorkspace,
  insertContact,
  insertProperty,
  insertRecord,
  insertReport,
  readRecord,
  readTable,
} from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { NewReportScreen } from '../screens/NewReportScreen';

async function insertFinalisedMoveIn(workspace, content = JSON.stringify(moveIn)) {
  const propertyId = await insertProperty(workspace);
  const reportId = await insertReport(workspace, { id: moveIn.reportId, propertyId });
  for (const [order, role] of ['tenant', 'landlord'].entries()) {
    const contactId = await insertContact(workspace, { fullName: `Previous ${role}`, role });
    await insertRecord(workspace, 'report_party', { reportId, contactId, role, order });
  }
  await workspace.database.write((transaction) =>
    finaliseReport(transaction, reportId, { content, sha256: '0'.repeat(64) }),
  );
  return propertyId;
}

/** Returns the id of the new report. */
async function startVisit({ navigationActions }) {
  await userEvent.press(await screen.findByRole('button', { name: 'Start the visit' }));
  await waitFor(() => expect(navigationActions).toHaveLength(1));
  return navigationActions[0].payload.params.reportId;
}

async function readParties(workspace, reportId) {
  return (await readTable(workspace, reportParties)).filter((party) => party.reportId === reportId);
}

test('a first report starts with rooms that suit the property', async () => {
  const workspace = await createWorkspace();
  const propertyId = await insertProperty(workspace, { roomCount: 3 });

  await startVisit(renderScreen(NewReportScreen, { workspace, params: { propertyId } }));

  const names = (await readTable(workspace, rooms)).map((room) => room.name);
  expect(names).toEqual([
    'Entrance',
    'Living room',
    'Kitchen',
    'Bedroom',
    'Bedroom 2',
    'Bathroom',
    'Toilet',
  ]);
});

test('an occupied property gets a move-out of its move-in, with the same parties', async () => {
  const workspace = await createWorkspace();
  const propertyId = await insertFinalisedMoveIn(workspace);

  const reportId = await startVisit(
    renderScreen(NewReportScreen, { workspace, params: { propertyId } }),
  );

  expect(await readRecord(workspace, 'report', reportId)).toMatchObject({
    type: 'move_out',
    previousReportId: moveIn.reportId,
  });
  expect(await readParties(workspace, reportId)).toMatchObject([
    { role: 'tenant' },
    { role: 'landlord' },
  ]);
});

test('a new move-in keeps the landlord and not the previous tenant', async () => {
  const workspace = await createWorkspace();
  renderScreen(NewReportScreen, {
    workspace,
    params: { propertyId: await insertFinalisedMoveIn(workspace) },
  });

  await userEvent.press(await screen.findByRole('radio', { name: 'Move-in' }));

  expect(await screen.findByText('Previous landlord')).toBeOnTheScreen();
  expect(screen.queryByText('Previous tenant')).toBeNull();
});

test('an inspecting agent represents the landlord', async () => {
  const workspace = await createWorkspace();
  const propertyId = await insertFinalisedMoveIn(workspace);
  const contactId = await insertContact(workspace, { role: 'agent', email: 'agent@example.com' });

  const reportId = await startVisit(
    renderScreen(NewReportScreen, { workspace, params: { propertyId } }),
  );

  const [, landlord, representative] = await readParties(workspace, reportId);
  expect(representative).toMatchObject({
    role: 'representative',
    contactId,
    representedPartyId: landlord.id,
  });
});

test('a tenant is created without leaving the screen', async () => {
  const workspace = await createWorkspace();
  renderScreen(NewReportScreen, {
    workspace,
    params: { propertyId: await insertProperty(workspace) },
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Add a tenant' }));
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Hélène Noël');

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: 'Remove: Hélène Noël' })).toBeOnTheScreen();
});

test.each(['{"rooms": [', '{"schemaVersion": 2, "rooms": []}'])(
  'a move-out starts from templates when the move-in snapshot is %s',
  async (content) => {
    const workspace = await createWorkspace();
    const propertyId = await insertFinalisedMoveIn(workspace, content);

    const reportId = await startVisit(
      renderScreen(NewReportScreen, { workspace, params: { propertyId } }),
    );

    expect(await readRecord(workspace, 'report', reportId)).toMatchObject({
      type: 'move_out',
      previousReportId: null,
    });
  },
);
