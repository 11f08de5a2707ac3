import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';

import { items, syncOps } from '@/services/database';
import { readRecord, readTable } from '@/testing/factories';

import { findButton, renderRoom } from './support';

async function focusDescription() {
  const { workspace, itemIds } = await renderRoom([{ name: 'Walls', description: 'White' }]);
  fireEvent.press(screen.getByText('Walls'));
  const field = screen.getByLabelText('Description');
  fireEvent(field, 'focus');
  return { workspace, itemId: itemIds.Walls, field };
}

/** Writes the row without an op, as a pull does. */
async function receiveRemoteDescription(workspace, itemId, description) {
  await act(() =>
    workspace.database.write((transaction) =>
      transaction.update(items).set({ description }).where(eq(items.id, itemId)),
    ),
  );
  await screen.findByText(description, { includeHiddenElements: true });
}

it('commits each keystroke, so that killing the app loses no text', async () => {
  const { workspace, itemId, field } = await focusDescription();

  fireEvent.changeText(field, 'White, one cra');

  const item = await act(() => readRecord(workspace, 'item', itemId));
  expect(item.description).toBe('White, one cra');
});

it('saves keystrokes that outrun the database in one op', async () => {
  const { workspace, field } = await focusDescription();
  const opCount = (await readTable(workspace, syncOps)).length;

  for (const text of ['White ', 'White p', 'White pa']) fireEvent.changeText(field, text);

  const ops = await act(() => readTable(workspace, syncOps));
  expect(ops.slice(opCount)).toMatchObject([{ payload: { description: 'White pa' } }]);
});

it('keeps the text of a focused field when a remote change arrives', async () => {
  const { workspace, itemId, field } = await focusDescription();

  await receiveRemoteDescription(workspace, itemId, 'Beige');

  expect(field).toHaveDisplayValue('White');
});

it('shows the remote change once the field loses the focus', async () => {
  const { workspace, itemId, field } = await focusDescription();
  await receiveRemoteDescription(workspace, itemId, 'Beige');

  fireEvent(field, 'blur');

  expect(field).toHaveDisplayValue('Beige');
});

it('bases the edit on the text that the user saw, so that the server reports a conflict', async () => {
  const { workspace, itemId, field } = await focusDescription();
  await receiveRemoteDescription(workspace, itemId, 'Beige');

  fireEvent.changeText(field, 'White!');

  const ops = await act(() => readTable(workspace, syncOps));
  expect(ops.at(-1)).toMatchObject({
    payload: { description: 'White!' },
    basePayload: { description: 'White' },
  });
});

it('queues no op for a field that was only focused', async () => {
  const { workspace, field } = await focusDescription();
  const opsBefore = await readTable(workspace, syncOps);

  fireEvent(field, 'blur');

  expect(await readTable(workspace, syncOps)).toEqual(opsBefore);
});

it('keeps the text after a failed write, and saves it on blur', async () => {
  const { workspace, itemId, field } = await focusDescription();
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(workspace.database, 'write').mockRejectedValueOnce(new Error('disk is full'));
  fireEvent.changeText(field, 'White paint');
  await screen.findByText(/Saving failed/);

  fireEvent(field, 'blur');

  const item = await act(() => readRecord(workspace, 'item', itemId));
  expect(item.description).toBe('White paint');
});

it('restores the name of a room when its field is emptied', async () => {
  const { workspace, roomId } = await renderRoom([{ name: 'Walls' }]);
  fireEvent.press(await findButton('Actions: Kitchen'));
  fireEvent.press(await findButton('Rename'));
  const field = screen.getByLabelText('Room name');
  fireEvent(field, 'focus');

  fireEvent.changeText(field, 'K');
  fireEvent.changeText(field, '');

  await waitFor(async () => {
    expect((await readRecord(workspace, 'room', roomId)).name).toBe('Kitchen');
  });
});
