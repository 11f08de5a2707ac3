import { fireEvent, screen } from '@testing-library/react-native';
import { range, uniq } from 'es-toolkit';

import { createRecords } from '@/services/database';
import { renderScreen } from '@/testing/renderScreen';

import { RoomScreen } from '../screens/stepScreens';
import { createDraft, getContainer, insertRoomWithItems } from './support';

const ITEM_COUNT = 200;
const mockRenderedItemNames = [];

// Every render of a row renders its picker, which is not memoised.
jest.mock('@/features/catalog/components/ConditionPicker', () => {
  const actual = jest.requireActual('@/features/catalog/components/ConditionPicker');
  return {
    ...actual,
    ConditionPicker: (props) => {
      mockRenderedItemNames.push(props.label);
      return actual.ConditionPicker(props);
    },
  };
});

async function renderLargeRoom() {
  const draft = await createDraft();
  const { workspace, reportId } = draft;
  const items = range(ITEM_COUNT).map((index) => ({ name: `Item ${index}` }));
  const { roomId, itemIds } = await insertRoomWithItems(draft, items);
  const photos = Object.values(itemIds).map((itemId) => ({
    reportId,
    roomId,
    itemId,
    kind: 'photo',
    capturedAt: '2027-01-10T10:00:00.000Z',
  }));
  await workspace.database.write((transaction) => createRecords(transaction, 'media', photos));
  renderScreen(RoomScreen, { workspace, params: { reportId, roomId } });
  await screen.findByLabelText('Photos: Item 5');
}

it('re-renders only the tapped row in a room of 200 items and 200 photos', async () => {
  await renderLargeRoom();
  mockRenderedItemNames.length = 0;

  fireEvent.press(getContainer('group', 'Item 3').getByRole('radio', { name: 'Good' }));

  await screen.findByText('1 of 200 items');
  expect(uniq(mockRenderedItemNames)).toEqual(['Item 3']);
});

it('mounts only the rows near the viewport', async () => {
  await renderLargeRoom();

  expect(screen.getAllByLabelText(/^Photos: Item/).length).toBeLessThan(ITEM_COUNT / 4);
});
