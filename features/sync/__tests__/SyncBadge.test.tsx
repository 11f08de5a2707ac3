import { screen, userEvent } from '@testing-library/react-native';

import { createWorkspace, insertContact, insertProperty } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { SyncBadge } from '..';

test('the badge counts waiting records and opens the detail screen', async () => {
  const workspace = await createWorkspace();
  await insertProperty(workspace);
  await insertContact(workspace);
  const { navigationActions } = renderScreen(SyncBadge, { workspace });

  await userEvent.press(await screen.findByRole('button', { name: 'Sync: 2 pending' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'SyncDetail' } }]);
});
