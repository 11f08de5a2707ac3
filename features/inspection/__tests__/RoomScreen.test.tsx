import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/config/i18n';
import { items } from '@/services/database';
import { readRecord, readTable } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { RoomScreen } from '../screens/stepScreens';
import {
  createDraft,
  createSurfaces,
  findButton,
  getContainer,
  insertRoomWithItems,
  renderRoom,
} from './support';

function pressCondition(itemName, name) {
  fireEvent.press(getContainer('group', itemName).getByRole('radio', { name }));
}

async function readConditions(workspace) {
  return (await readTable(workspace, items)).map((item) => item.condition);
}

it('sets no condition when a room opens', async () => {
  const { workspace } = await renderRoom(createSurfaces());

  expect(screen.getByText('0 of 3 items')).toBeOnTheScreen();
  expect(await readConditions(workspace)).toEqual([null, null, null]);
});

it('saves a condition in one tap', async () => {
  const { workspace } = await renderRoom(createSurfaces());

  pressCondition('Walls', 'Fair');

  await screen.findByText('1 of 3 items');
  expect(await readConditions(workspace)).toEqual([null, 'fair', null]);
});

it('shows the stored condition again when the write fails', async () => {
  const { workspace } = await renderRoom([{ name: 'Walls', condition: 'good' }]);
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(workspace.database, 'write').mockRejectedValueOnce(new Error('disk is full'));

  pressCondition('Walls', 'Poor');

  await screen.findByText(/Saving failed/);
  expect(await screen.findByRole('radio', { name: 'Good', checked: true })).toBeOnTheScreen();
});

it('offers defects on the row after a poor condition', async () => {
  const { workspace, itemIds } = await renderRoom(createSurfaces());

  pressCondition('Walls', 'Poor');
  fireEvent.press(await findButton('Crack'));

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Stain' })).not.toBeOnTheScreen(),
  );
  expect((await readRecord(workspace, 'item', itemIds.Walls)).defects).toEqual(['crack']);
});

describe('setting all remaining items to good', () => {
  it('keeps a condition that was tapped just before', async () => {
    const { workspace } = await renderRoom(createSurfaces());
    const bulkButton = await findButton('3 remaining are good');

    pressCondition('Walls', 'Poor');
    fireEvent.press(bulkButton);

    await screen.findByText('2 items set to good');
    expect(await readConditions(workspace)).toEqual(['good', 'poor', 'good']);
  });

  it('is undone, except for an item changed since', async () => {
    const { workspace } = await renderRoom(createSurfaces());
    fireEvent.press(await findButton('3 remaining are good'));
    await screen.findByText('3 of 3 items');
    pressCondition('Floor', 'New');

    fireEvent.press(await findButton('Undo'));

    await screen.findByText('1 of 3 items');
    expect(await readConditions(workspace)).toEqual(['new', null, null]);
  });

  it('turns the button into the next unfinished step', async () => {
    const { navigationActions } = await renderRoom(createSurfaces());

    fireEvent.press(await findButton('3 remaining are good'));
    fireEvent.press(await findButton('Continue: Meters'));

    expect(navigationActions).toMatchObject([{ type: 'REPLACE', payload: { name: 'Meters' } }]);
  });
});

describe('the item sheet', () => {
  it('saves every one of several quick taps', async () => {
    const { workspace, itemIds } = await renderRoom([{ name: 'Window' }]);
    fireEvent.press(screen.getByText('Window'));

    for (const name of ['Increase: Quantity', 'Increase: Quantity', 'PVC', 'Double glazing']) {
      fireEvent.press(screen.getByLabelText(name));
    }
    fireEvent.press(screen.getByRole('radio', { name: 'Not tested' }));

    await screen.findByRole('radio', { name: 'Not tested', checked: true });
    expect(await readRecord(workspace, 'item', itemIds.Window)).toMatchObject({
      quantity: 3,
      materials: ['pvc', 'double_glazing'],
      workingOrder: 'not_tested',
      condition: null,
    });
  });

  it('does not ask whether a wall works', async () => {
    await renderRoom([{ name: 'Walls' }]);

    fireEvent.press(screen.getByText('Walls'));

    expect(screen.getByRole('checkbox', { name: 'Wallpaper' })).toBeOnTheScreen();
    expect(screen.queryByText('Working order')).toBeNull();
  });

  it('deletes an item with Undo', async () => {
    await renderRoom([{ name: 'Oven' }, { name: 'Sink' }]);
    fireEvent.press(screen.getByText('Oven'));

    fireEvent.press(await findButton('Delete'));
    await screen.findByText('0 of 1 items');
    fireEvent.press(await findButton('Undo'));

    expect(await screen.findByText('Oven')).toBeOnTheScreen();
  });
});

describe('adding an item', () => {
  async function searchItem(query) {
    const room = await renderRoom(createSurfaces());
    fireEvent.press(await findButton('Add an item'));
    fireEvent.changeText(screen.getByLabelText('Item name'), query);
    return room;
  }

  it('completes a catalog name typed without accents', async () => {
    const { workspace } = await searchItem('evie');
    await act(() => i18n.changeLanguage('fr'));

    fireEvent.press(await findButton('Évier'));

    await screen.findByText('0 élément sur 4');
    expect((await readTable(workspace, items)).at(-1)).toMatchObject({ catalogKey: 'sink' });
  });

  it('accepts any name', async () => {
    const { workspace } = await searchItem(' Aquarium <b> ');

    fireEvent.press(await findButton('Add “Aquarium <b>”'));

    await screen.findByText('0 of 4 items');
    expect((await readTable(workspace, items)).at(-1).name).toBe('Aquarium <b>');
  });
});

it('offers the surfaces that an indoor room lacks', async () => {
  const { workspace } = await renderRoom([{ name: 'Floor' }]);

  fireEvent.press(await findButton('Add: Walls, Ceiling'));

  await screen.findByText('0 of 3 items');
  const categories = (await readTable(workspace, items)).map((item) => item.category);
  expect(categories).toEqual(['floor', 'walls', 'ceiling']);
});

it("reuses the previous room's materials without replacing entered ones", async () => {
  const draft = await createDraft();
  const previousItems = [
    { name: 'Floor', materials: ['parquet'] },
    { name: 'Walls', materials: ['paint'] },
  ];
  await insertRoomWithItems(draft, previousItems, { name: 'Entrance', order: 0 });
  const { roomId, itemIds } = await insertRoomWithItems(
    draft,
    [{ name: 'Floor', materials: ['tiles'] }, { name: 'Walls' }],
    { order: 1 },
  );
  const { workspace, reportId } = draft;
  renderScreen(RoomScreen, { workspace, params: { reportId, roomId } });

  fireEvent.press(await findButton('Same materials as: Entrance'));

  await screen.findByText('Paint');
  expect((await readRecord(workspace, 'item', itemIds.Floor)).materials).toEqual(['tiles']);
});

it('is read-only once the report is signed', async () => {
  await renderRoom(createSurfaces({ condition: 'good' }), { status: 'signed' });

  expect(screen.getAllByText('Good')).toHaveLength(3);
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Add an item' })).toBeNull();
});
