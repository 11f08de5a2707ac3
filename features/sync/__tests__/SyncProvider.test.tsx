import { screen } from '@testing-library/react-native';

import { api } from '@/services/api';
import { useSessionStore } from '@/services/session';
import { createWorkspace } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { SyncBadge, SyncProvider } from '..';

jest.mock('../engine/hintSocket', () => ({ openHintSocket: () => () => undefined }));

test('the app opens after the first page, while the others still download', async () => {
  const workspace = await createWorkspace();
  useSessionStore.setState({ session: workspace, token: 'token', access: 'active' });
  const data = { changes: [], cursor: 1, hasMore: true, remainingCount: 9, syncEpoch: 'epoch' };
  api.defaults.adapter = (config) =>
    new Promise((resolve) => config.params.since === 0 && resolve({ status: 200, data, config }));

  renderScreen(SyncBadge, { workspace, wrapper: SyncProvider });

  expect(await screen.findByRole('button', { name: 'Sync: Downloading · 0%' })).toBeVisible();
});
