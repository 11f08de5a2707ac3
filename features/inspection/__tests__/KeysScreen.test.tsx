import { fireEvent, screen } from '@testing-library/react-native';

import { keyEntries } from '@/services/database';
import { insertRecord, readTable } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { KeysScreen } from '../screens/stepScreens';
import { createDraft, findButton } from './support';

const keyAtMoveOut = { label: 'Cellar', purpose: 'Cellar', count: 0, previousCount: 3 };

async function renderKeys(type, keys = []) {
  const { workspace, reportId } = await createDraft({ type });
  for (const key of keys) await insertRecord(workspace, 'key_entry', { reportId, ...key });
  renderScreen(KeysScreen, { workspace, params: { reportId } });
  return workspace;
}

it('adds a usual key with its purpose in one tap', async () => {
  const workspace = await renderKeys('move_in');

  fireEvent.press(await findButton('Letterbox'));

  await screen.findByText('1 handed over');
  expect(await readTable(workspace, keyEntries)).toMatchObject([
    { label: 'Letterbox', purpose: 'Opens the letterbox', count: 1 },
  ]);
});

it('asks what another key opens', async () => {
  await renderKeys('move_in');

  fireEvent.press(await findButton('Other'));
  fireEvent.changeText(await screen.findByLabelText('Purpose'), 'Bicycle room');
  fireEvent.press(await findButton('Done'));

  expect(await screen.findByText('Bicycle room')).toBeOnTheScreen();
});

it('returns every key in one tap', async () => {
  await renderKeys('move_out', [keyAtMoveOut]);

  fireEvent.press(await findButton('All 3 keys are returned'));

  expect(await screen.findByText('3 returned')).toBeOnTheScreen();
});

it('shows how many keys are missing', async () => {
  await renderKeys('move_out', [keyAtMoveOut]);
  const increaseButton = await findButton('Increase: Cellar');

  fireEvent.press(increaseButton);
  fireEvent.press(increaseButton);

  expect(await screen.findByText('1 missing')).toBeOnTheScreen();
});

it('adds one key on a double tap', async () => {
  const workspace = await renderKeys('move_in');
  const chip = await findButton('Letterbox');

  fireEvent.press(chip);
  fireEvent.press(chip);

  await screen.findByText('1 handed over');
  expect(await readTable(workspace, keyEntries)).toHaveLength(1);
});
