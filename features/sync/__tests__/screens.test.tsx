import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { insertRecord } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { ConflictResolverScreen } from '../screens/ConflictResolverScreen';
import { SyncDetailScreen } from '../screens/SyncDetailScreen';
import { createFieldConflict, createSharedDraft, syncInOrder } from './devices';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('the resolver shows both values and keeps the chosen one', async () => {
  const { second, itemId } = await createFieldConflict('Two holes', 'Grease marks');
  renderScreen(ConflictResolverScreen, { workspace: second });
  expect(await screen.findByText('Cuisine · Murs')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /This device/ })).toHaveTextContent(/Two holes/);

  await userEvent.press(screen.getByRole('radio', { name: /Grease marks/ }));
  await pressButton('Keep this version');

  expect(await second.read('item', itemId)).toMatchObject({ description: 'Grease marks' });
});

test('the resolver names option values in the words of the user', async () => {
  const { first, second, itemId } = await createSharedDraft();
  await first.update('item', itemId, { workingOrder: 'not_working' });
  await second.update('item', itemId, { workingOrder: 'not_testable' });
  await syncInOrder(first, second);

  renderScreen(ConflictResolverScreen, { workspace: second });

  expect(await screen.findByRole('radio', { name: /Cannot be tested/ })).toBeChecked();
});

test('reopening a signed report from the resolver needs a confirmation', async () => {
  const { first, second, reportId, itemId } = await createSharedDraft();
  await first.sign(await first.finalise(reportId));
  await second.update('item', itemId, { description: 'Rayé' });
  await syncInOrder(first, second);
  renderScreen(ConflictResolverScreen, { workspace: second });
  await userEvent.press(await screen.findByRole('radio', { name: /Reopen/ }));
  await pressButton('Reopen with the changes');
  expect(await second.read('report', reportId)).toMatchObject({ status: 'signed' });

  await pressButton('Clear signature');

  await waitFor(async () =>
    expect(await second.read('report', reportId)).toMatchObject({ status: 'draft' }),
  );
});

test('the detail screen lists a waiting edit with its address and field', async () => {
  const { first, itemId } = await createSharedDraft();
  await first.update('item', itemId, { condition: 'good' });

  renderScreen(SyncDetailScreen, { workspace: first });

  expect(await screen.findByText('Condition · 14 rue des Lilas')).toBeOnTheScreen();
});

test('the detail screen shows a refused edit with its content and reason', async () => {
  const { second } = await createSharedDraft({ secondRole: 'member' });
  await insertRecord(second, 'room_template', { name: 'Atelier', defaultItems: ['Établi'] });
  await second.sync();

  renderScreen(SyncDetailScreen, { workspace: second });

  expect(await screen.findByText('Only the team owner can make this change.')).toBeOnTheScreen();
  expect(screen.getByText(/Items: Établi/)).toBeOnTheScreen();
});
