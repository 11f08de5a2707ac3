import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addSignature, finaliseReport } from '@/features/sync';
import { useIsWideLayout } from '@/hooks';
import { items, syncOps } from '@/services/database';
import { readRecord, readTable } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { ReportEditorScreen } from '../screens/ReportEditorScreen';
import { createDraft, createSurfaces, findButton, insertRoomWithItems } from './support';

jest.mock('@/hooks/useIsWideLayout');

beforeEach(() => useIsWideLayout.mockReturnValue(false));

function renderEditor({ workspace, reportId }) {
  return renderScreen(ReportEditorScreen, { workspace, params: { reportId } });
}

/** A finished entrance, then a kitchen with one item answered. */
async function createVisit(reportFields) {
  const draft = await createDraft(reportFields);
  const entrance = { name: 'Entrance', order: 0 };
  await insertRoomWithItems(draft, createSurfaces({ condition: 'good' }), entrance);
  const kitchenItems = [...createSurfaces(), { name: 'Oven', condition: 'broken' }];
  const { roomId } = await insertRoomWithItems(draft, kitchenItems, { order: 1 });
  return { ...draft, kitchenId: roomId };
}

async function chooseRoomAction(roomName, action) {
  fireEvent.press(await findButton('Arrange rooms'));
  fireEvent.press(await findButton(`Actions: ${roomName}`));
  fireEvent.press(await findButton(action));
}

it('shows the progress of each room', async () => {
  renderEditor(await createVisit());

  expect(await screen.findByText('1 of 4 items · 1 defect')).toBeOnTheScreen();
  expect(screen.getByText('3 to do')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Complete')).toHaveLength(1);
});

it('leads to the first unfinished room', async () => {
  const visit = await createVisit();
  const { navigationActions } = renderEditor(visit);

  fireEvent.press(await findButton('Continue: Kitchen'));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Room', params: { roomId: visit.kitchenId } } },
  ]);
});

it('shows the open room beside the rooms on a wide layout', async () => {
  useIsWideLayout.mockReturnValue(true);
  const { navigationActions } = renderEditor(await createVisit());
  await screen.findByText('Oven');

  fireEvent.press(screen.getByText('Entrance'));

  await screen.findByText('3 of 3 items');
  expect(navigationActions).toEqual([]);
});

it('offers a PDF import while there is no room', async () => {
  const { navigationActions } = renderEditor(await createDraft());

  fireEvent.press(await findButton('Import a PDF'));

  expect(navigationActions).toMatchObject([{ payload: { name: 'ImportReport' } }]);
});

it('reorders rooms', async () => {
  renderEditor(await createVisit());
  fireEvent.press(await findButton('Arrange rooms'));

  fireEvent.press(await findButton('Move up: Kitchen'));

  await waitFor(() => {
    expect(screen.getAllByText(/^(Entrance|Kitchen)$/)[0]).toHaveTextContent('Kitchen');
  });
});

it('duplicates a room without its conditions', async () => {
  const visit = await createVisit();
  renderEditor(visit);

  await chooseRoomAction('Entrance', 'Duplicate');

  await screen.findByText('Entrance 2');
  const copies = (await readTable(visit.workspace, items)).slice(-3);
  expect(copies).toMatchObject(createSurfaces({ condition: null }));
});

it('restores a deleted room with its items', async () => {
  renderEditor(await createVisit());
  await chooseRoomAction('Kitchen', 'Delete the room');
  await screen.findByText('Deleted: Kitchen');

  fireEvent.press(await findButton('Undo'));

  expect(await screen.findByText('4 items')).toBeOnTheScreen();
});

describe('a finalised report', () => {
  async function createSignedVisit() {
    const visit = await createVisit();
    const content = JSON.stringify({ parties: [{ id: 'tenant', role: 'tenant' }] });
    const signatureId = await visit.workspace.database.write(async (transaction) =>
      addSignature(transaction, {
        snapshotId: await finaliseReport(transaction, visit.reportId, { content, sha256: '0' }),
        partyId: 'tenant',
        signerName: 'Camille Exemple',
        signerCapacity: 'Tenant',
        signedAt: '2027-01-10T11:00:00.000Z',
        timeZone: 'Europe/Paris',
      }),
    );
    return { ...visit, signatureId };
  }

  it.each([
    ['ready', 'Continue: Sign', 'Sign'],
    ['signed', 'Continue: Pay and issue', 'Issue'],
    ['issued', 'View the document', 'Issue'],
  ])('that is %s offers its next step', async (status, label, name) => {
    const { navigationActions } = renderEditor(await createVisit({ status }));

    fireEvent.press(await findButton(label));

    expect(navigationActions).toMatchObject([{ payload: { name } }]);
  });

  it('returns to draft without its signatures once Edit is confirmed', async () => {
    const { signatureId, ...visit } = await createSignedVisit();
    renderEditor(visit);

    fireEvent.press(await findButton('Edit'));
    fireEvent.press(await findButton('Clear signatures and edit'));

    await findButton('Add a room');
    expect((await readTable(visit.workspace, syncOps)).at(-1)).toMatchObject({
      payload: { status: 'draft', snapshotId: null },
      basePayload: { signatureIds: [signatureId] },
    });
  });

  it('stays signed when Edit is cancelled', async () => {
    const visit = await createSignedVisit();
    renderEditor(visit);

    fireEvent.press(await findButton('Edit'));
    fireEvent.press(await findButton('Cancel'));

    await findButton('Edit');
    expect((await readRecord(visit.workspace, 'report', visit.reportId)).status).toBe('signed');
  });

  it.each(['paid', 'issued'])('cannot be edited once it is %s', async (status) => {
    renderEditor(await createVisit({ status }));

    await screen.findByText(/can no longer be edited/);

    expect(screen.queryByRole('button', { name: /^(Edit|Add a room)$/ })).toBeNull();
  });
});
