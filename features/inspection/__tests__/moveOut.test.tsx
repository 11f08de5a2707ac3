import { fireEvent, screen } from '@testing-library/react-native';

import { insertRecord, readRecord } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { ChangesScreen } from '../screens/stepScreens';
import {
  createDraft,
  createMoveInState,
  findButton,
  getContainer,
  insertRoomWithItems,
  renderRoom,
} from './support';

const wallsAtMoveIn = createMoveInState({
  condition: 'fair',
  description: 'Beige',
  defects: ['marks'],
});

function renderMoveOutRoom(items) {
  return renderRoom(items, { type: 'move_out' });
}

it("shows an item's move-in state", async () => {
  await renderMoveOutRoom([{ name: 'Walls', moveIn: wallsAtMoveIn }]);

  expect(screen.getByText('Move-in: Fair · Marks · Beige')).toBeOnTheScreen();
});

it('copies the move-in state when its condition is tapped', async () => {
  const { workspace, itemIds } = await renderMoveOutRoom([
    { name: 'Walls', moveIn: wallsAtMoveIn },
  ]);

  fireEvent.press(screen.getByRole('radio', { name: 'Fair' }));

  await screen.findByText('Same');
  expect(await readRecord(workspace, 'item', itemIds.Walls)).toMatchObject({
    description: 'Beige',
    defects: ['marks'],
  });
});

it('flags a condition that is worse than at move-in', async () => {
  await renderMoveOutRoom([{ name: 'Walls', moveIn: wallsAtMoveIn }]);

  fireEvent.press(screen.getByRole('radio', { name: 'Poor' }));

  expect(await screen.findByText('Worse than at move-in')).toBeOnTheScreen();
});

it('keeps typed text when the remaining items are set as at move-in', async () => {
  const { workspace, itemIds } = await renderMoveOutRoom([
    { name: 'Walls', moveIn: wallsAtMoveIn, description: 'Repainted green' },
    { name: 'Floor', moveIn: createMoveInState() },
  ]);

  fireEvent.press(await findButton('2 remaining same as move-in'));

  await screen.findByText('2 of 2 items · 1 change');
  expect(await readRecord(workspace, 'item', itemIds.Walls)).toMatchObject({
    condition: 'fair',
    description: 'Repainted green',
  });
});

it('asks separately about an item that the move-in lacks', async () => {
  await renderMoveOutRoom([{ name: 'Walls', moveIn: wallsAtMoveIn }, { name: 'Mirror' }]);

  fireEvent.press(await findButton('Last item same as move-in'));

  expect(await findButton('Last item is good')).toBeOnTheScreen();
  expect(getContainer('group', 'Mirror').getByText('Added')).toBeOnTheScreen();
});

it('undoes "same as move-in" for one item', async () => {
  const { workspace, itemIds } = await renderMoveOutRoom([
    { name: 'Walls', moveIn: wallsAtMoveIn, condition: 'poor', description: 'Hole' },
  ]);
  fireEvent.press(screen.getByText('Walls'));
  fireEvent.press(await findButton('Same as move-in'));
  await screen.findByDisplayValue('Beige');

  fireEvent.press(await findButton('Undo'));

  await screen.findByDisplayValue('Hole');
  expect((await readRecord(workspace, 'item', itemIds.Walls)).condition).toBe('poor');
});

it('counts a missing item as answered', async () => {
  await renderMoveOutRoom([{ name: 'Mirror', moveIn: createMoveInState() }]);
  fireEvent.press(screen.getByText('Mirror'));

  fireEvent.press(screen.getByRole('checkbox', { name: 'Missing' }));
  fireEvent.press(await findButton('Done'));

  expect(await screen.findByText('1 of 1 items · 1 change')).toBeOnTheScreen();
});

it('marks nothing as added when there was no move-in report', async () => {
  await renderMoveOutRoom([{ name: 'Walls' }]);

  expect(screen.queryByText('Added')).toBeNull();
});

it('summarises changed items, missing keys and consumption', async () => {
  const draft = await createDraft({ type: 'move_out' });
  const { workspace, reportId } = draft;
  await insertRoomWithItems(draft, [
    { name: 'Floor', condition: 'good', moveIn: createMoveInState() },
    { name: 'Walls', condition: 'poor', moveIn: wallsAtMoveIn },
  ]);
  await insertRecord(workspace, 'key_entry', { reportId, label: 'Fob', previousCount: 3 });
  await insertRecord(workspace, 'meter_reading', {
    reportId,
    kind: 'gas',
    unit: 'm³',
    status: 'read',
    previousValue: 100.1,
    value: 112.3,
  });

  renderScreen(ChangesScreen, { workspace, params: { reportId } });

  expect(await screen.findByText('Walls')).toBeOnTheScreen();
  expect(screen.queryByText('Floor')).toBeNull();
  expect(screen.getByText('2 missing')).toBeOnTheScreen();
  expect(screen.getByText('12.2 m³')).toBeOnTheScreen();
});
