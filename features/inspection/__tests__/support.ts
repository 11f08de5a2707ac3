import { screen, within } from '@testing-library/react-native';

import { createWorkspace, insertItem, insertReport, insertRoom } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { RoomScreen } from '../screens/stepScreens';

export function createMoveInState(fields = {}) {
  return {
    condition: 'good',
    quantity: 1,
    description: '',
    materials: [],
    defects: [],
    cleanliness: null,
    workingOrder: null,
    mediaIds: [],
    ...fields,
  };
}

export async function createDraft(reportFields = {}) {
  const workspace = await createWorkspace();
  return { workspace, reportId: await insertReport(workspace, reportFields) };
}

/** Returns the room's id, and its items' ids by name. */
export async function insertRoomWithItems({ workspace, reportId }, items, roomFields = {}) {
  const roomId = await insertRoom(workspace, reportId, { name: 'Kitchen', ...roomFields });
  const itemIds = {};
  for (const [order, item] of items.entries()) {
    itemIds[item.name] = await insertItem(workspace, roomId, { order, ...item });
  }
  return { roomId, itemIds };
}

export function createSurfaces(fields = {}) {
  return ['Floor', 'Walls', 'Ceiling'].map((name) => ({ name, ...fields }));
}

export async function renderRoom(items, reportFields = {}) {
  const draft = await createDraft(reportFields);
  const room = await insertRoomWithItems(draft, items);
  const params = { reportId: draft.reportId, roomId: room.roomId };
  const rendering = renderScreen(RoomScreen, { workspace: draft.workspace, params });
  await screen.findByText(items[0].name);
  return { ...draft, ...room, ...rendering };
}

/** Scopes queries to the card or sheet with that label. */
export function getContainer(role, label) {
  return within(screen.getAllByLabelText(label).find((element) => element.props.role === role));
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}
